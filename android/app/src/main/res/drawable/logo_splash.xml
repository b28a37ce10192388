<!-- The splash screen masks its 288 dp icon to a 192 dp circle. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo"
    android:inset="72dp" />
