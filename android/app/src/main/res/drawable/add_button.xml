<!-- A 32 dp circle in a 48 dp touch target. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="8dp">
    <ripple android:color="@color/ripple">
        <item>
            <shape android:shape="oval">
                <solid android:color="@color/accent_strong" />
            </shape>
        </item>
    </ripple>
</inset>
