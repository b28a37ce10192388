<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/brand_dark" />
            <size
                android:width="48dp"
                android:height="48dp" />
        </shape>
    </item>
    <item
        android:drawable="@drawable/ic_plus"
        android:width="26dp"
        android:height="26dp"
        android:gravity="center" />
</layer-list>
