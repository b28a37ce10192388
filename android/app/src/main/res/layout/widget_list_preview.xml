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
            android:orientation="horizontal"
            android:gravity="center_vertical">

            <TextView style="@style/WidgetHeading" />

            <TextView
                style="@style/WidgetOverdueBadge"
                android:layout_marginStart="8dp"
                android:text="@string/preview_overdue_count" />
        </LinearLayout>

        <ImageButton style="@style/WidgetAddButton" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="vertical"
        android:weightSum="3">

        <LinearLayout style="@style/WidgetRow">
            <ImageView style="@style/WidgetMarker" />
            <TextView
                style="@style/WidgetRowText"
                android:text="@string/preview_first_text" />
            <TextView
                style="@style/WidgetTime"
                android:text="@string/preview_first_time" />
        </LinearLayout>

        <LinearLayout style="@style/WidgetRow">
            <ImageView style="@style/WidgetMarker" />
            <TextView
                style="@style/WidgetRowText"
                android:text="@string/preview_second_text" />
            <TextView
                style="@style/WidgetTime"
                android:text="@string/preview_second_time" />
        </LinearLayout>

        <LinearLayout style="@style/WidgetRow">
            <ImageView style="@style/WidgetMarker" />
            <TextView
                style="@style/WidgetRowText"
                android:text="@string/preview_third_text" />
            <TextView
                style="@style/WidgetTime"
                android:text="@string/preview_third_time" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
