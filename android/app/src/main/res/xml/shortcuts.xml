<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_quick_add"
        android:shortcutId="add"
        android:shortcutShortLabel="@string/add_todo">

        <intent
            android:action="android.intent.action.VIEW"
            android:data="jotbell://add"
            android:targetClass="com.jotbell.app.launch.LaunchActivity"
            android:targetPackage="com.jotbell.app" />
    </shortcut>
    <shortcut
        android:icon="@mipmap/ic_speak"
        android:shortcutId="speak"
        android:shortcutShortLabel="@string/speak_todo">

        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="com.jotbell.app.voice.VoiceActivity"
            android:targetPackage="com.jotbell.app" />
    </shortcut>
</shortcuts>
