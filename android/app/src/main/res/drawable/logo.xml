<!-- The vector form of src/assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:rotation="-10">
        <path
            android:pathData="M40,78a8,8 0 1 0 16,0a8,8 0 1 0 -16,0z"
            android:fillColor="@color/brand_dark" />
        <path
            android:pathData="M42.5,14a5.5,5.5 0 1 0 11,0a5.5,5.5 0 1 0 -11,0z"
            android:fillColor="@color/brand" />
        <path
            android:pathData="M48 15c-15 0-25 11-25 26v10c0 5-2 9-7 14-3 3-1 8 3 8h58c4 0 6-5 3-8-5-5-7-9-7-14V41c0-15-10-26-25-26z"
            android:fillColor="@color/brand" />
        <path
            android:pathData="M37 46l8 8 15-17"
            android:strokeColor="@android:color/white"
            android:strokeWidth="6.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
