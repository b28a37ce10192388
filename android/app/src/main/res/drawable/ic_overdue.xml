<!-- From Lucide (ISC license). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="12dp"
    android:height="12dp"
    android:viewportWidth="24"
    android:viewportHeight="24"
    android:tint="@color/danger">
    <path
        android:pathData="M2,12a10,10 0 1 0 20,0a10,10 0 1 0 -20,0zM12,7v5M12,16.5h0.01"
        android:strokeColor="@android:color/white"
        android:strokeWidth="2.5"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
