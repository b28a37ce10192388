<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_tint" />
    <foreground>
        <inset
            android:drawable="@drawable/logo"
            android:inset="24%" />
    </foreground>
    <monochrome>
        <inset
            android:drawable="@drawable/logo_monochrome"
            android:inset="24%" />
    </monochrome>
</adaptive-icon>
