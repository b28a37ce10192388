<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame.Compact">

    <LinearLayout style="@style/WidgetNextContent">
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="horizontal"
            android:gravity="center_vertical">

            <ImageView style="@style/WidgetBell" />

            <FrameLayout
                android:layout_width="0dp"
                android:layout_height="wrap_content"
                android:layout_weight="1">

                <TextView
                    style="@style/WidgetTime"
                    android:text="@string/preview_first_time" />
            </FrameLayout>

            <TextView
                style="@style/WidgetOverdueBadge"
                android:text="@string/preview_overdue_count" />
        </LinearLayout>
        <TextView
            style="@style/WidgetTitle"
            android:text="@string/preview_first_text" />
    </LinearLayout>
</LinearLayout>
