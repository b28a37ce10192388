<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal"
        android:gravity="center_vertical"
        android:paddingStart="8dp">

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:orientation="vertical">

            <TextView style="@style/WidgetHeading" />

            <TextView
                android:id="@+id/widget_overdue_count"
                style="@style/WidgetOverdueBadge"
                android:visibility="gone" />
        </LinearLayout>

        <ImageButton
            android:id="@+id/widget_add"
            style="@style/WidgetAddButton" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/widget_content"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="vertical"
        android:background="@drawable/item_ripple"
        android:gravity="bottom"
        android:paddingBottom="6dp"
        android:paddingEnd="8dp"
        android:paddingStart="8dp"
        android:visibility="gone">

        <TextView
            android:id="@+id/widget_text"
            style="@style/WidgetTitle" />

        <TextView
            android:id="@+id/widget_time"
            style="@style/WidgetTime" />

        <TextView
            android:id="@+id/widget_overdue_time"
            style="@style/WidgetTime.Overdue"
            android:visibility="gone" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_message"
        style="@style/WidgetMessage" />
</LinearLayout>
