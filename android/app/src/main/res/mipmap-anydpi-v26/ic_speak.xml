<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_dark" />
    <foreground>
        <inset
            android:drawable="@drawable/ic_mic"
            android:inset="32%" />
    </foreground>
    <monochrome>
        <inset
            android:drawable="@drawable/ic_mic"
            android:inset="32%" />
    </monochrome>
</adaptive-icon>
