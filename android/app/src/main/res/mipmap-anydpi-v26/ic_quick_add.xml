<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_dark" />
    <foreground>
        <inset
            android:drawable="@drawable/ic_plus"
            android:inset="30%" />
    </foreground>
    <monochrome>
        <inset
            android:drawable="@drawable/ic_plus"
            android:inset="30%" />
    </monochrome>
</adaptive-icon>
