<!-- AppCompat's text field background without its unfocused state, which can throw a
     NullPointerException in React Native: https://github.com/facebook/react-native/pull/29452 -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:insetBottom="@dimen/abc_edit_text_inset_bottom_material"
    android:insetLeft="@dimen/abc_edit_text_inset_horizontal_material"
    android:insetRight="@dimen/abc_edit_text_inset_horizontal_material"
    android:insetTop="@dimen/abc_edit_text_inset_top_material">

    <selector>
        <item android:drawable="@drawable/abc_textfield_default_mtrl_alpha" android:state_enabled="false" />
        <item android:drawable="@drawable/abc_textfield_activated_mtrl_alpha" />
    </selector>
</inset>
