<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame.Compact">

    <LinearLayout
        android:id="@+id/widget_content"
        style="@style/WidgetNextContent"
        android:visibility="gone">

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
                    android:id="@+id/widget_time"
                    style="@style/WidgetTime" />

                <TextView
                    android:id="@+id/widget_overdue_time"
                    style="@style/WidgetTime.Overdue"
                    android:visibility="gone" />
            </FrameLayout>

            <TextView
                android:id="@+id/widget_overdue_count"
                style="@style/WidgetOverdueBadge"
                android:visibility="gone" />
        </LinearLayout>

        <TextView
            android:id="@+id/widget_text"
            style="@style/WidgetTitle" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_message"
        style="@style/WidgetMessage.Compact" />
</LinearLayout>
