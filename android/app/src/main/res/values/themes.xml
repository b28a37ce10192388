<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colors the text selection and the date and time dialogs. -->
        <item name="colorAccent">@color/accent_strong</item>
        <item name="android:editTextBackground">@drawable/edit_text_background</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/logo_splash</item>
        <item name="windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
