<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow">

    <ImageView
        android:id="@+id/widget_marker"
        style="@style/WidgetMarker" />

    <TextView
        android:id="@+id/widget_text"
        style="@style/WidgetRowText" />

    <TextView
        android:id="@+id/widget_time"
        style="@style/WidgetTime" />

    <TextView
        android:id="@+id/widget_overdue_time"
        style="@style/WidgetTime.Overdue"
        android:visibility="gone" />
</LinearLayout>
