<!-- Android uses only the alpha channel, so the check mark is a hole. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="-10">
        <path
            android:pathData="M40,78a8,8 0 1 0 16,0a8,8 0 1 0 -16,0z"
            android:fillColor="@android:color/white" />
        <path
            android:pathData="M42.5,14a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0z"
            android:fillColor="@android:color/white" />
        <path
            android:pathData="M48 15c-15 0-25 11-25 26v10c0 5-2 9-7 14-3 3-1 8 3 8h58c4 0 6-5 3-8-5-5-7-9-7-14V41c0-15-10-26-25-26zM39.3,43.7L44.85,49.26L57.56,34.85A3.25,3.25 0 0 1 62.44,39.15L47.44,56.15A3.25,3.25 0 0 1 42.7,56.3L34.7,48.3A3.25,3.25 0 0 1 39.3,43.7z"
            android:fillColor="@android:color/white"
            android:fillType="evenOdd" />
    </group>
</vector>
