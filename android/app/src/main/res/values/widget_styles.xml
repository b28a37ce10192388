<!-- The launcher inflates widgets, so they can use neither the app's fonts nor its theme. -->
<resources>
    <style name="WidgetFrame">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/card</item>
        <item name="android:orientation">vertical</item>
        <item name="android:paddingBottom">8dp</item>
        <item name="android:paddingEnd">8dp</item>
        <item name="android:paddingStart">8dp</item>
        <item name="android:paddingTop">4dp</item>
    </style>

    <style name="WidgetFrame.Compact">
        <item name="android:paddingBottom">0dp</item>
        <item name="android:paddingEnd">0dp</item>
        <item name="android:paddingStart">0dp</item>
        <item name="android:paddingTop">0dp</item>
    </style>

    <style name="WidgetNextContent">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/item_ripple</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">vertical</item>
        <item name="android:paddingEnd">14dp</item>
        <item name="android:paddingStart">14dp</item>
    </style>

    <style name="WidgetRow">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/item_ripple</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">horizontal</item>
        <item name="android:paddingEnd">8dp</item>
        <item name="android:paddingStart">8dp</item>
    </style>

    <style name="WidgetAddButton">
        <item name="android:layout_width">48dp</item>
        <item name="android:layout_height">48dp</item>
        <item name="android:background">@drawable/add_button</item>
        <item name="android:contentDescription">@string/add_todo</item>
        <item name="android:padding">15dp</item>
        <item name="android:scaleType">fitCenter</item>
        <item name="android:src">@drawable/ic_plus</item>
        <item name="android:tint">@color/on_accent_strong</item>
    </style>

    <style name="WidgetMarker">
        <item name="android:layout_width">4dp</item>
        <item name="android:layout_height">20dp</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:src">@drawable/marker</item>
    </style>

    <style name="WidgetBell">
        <item name="android:layout_width">14dp</item>
        <item name="android:layout_height">14dp</item>
        <item name="android:layout_marginEnd">5dp</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:src">@drawable/ic_bell</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
    </style>

    <style name="WidgetHeading" parent="WidgetText">
        <item name="android:text">@string/widget_list_name</item>
        <item name="android:textColor">@color/accent_strong</item>
        <item name="android:textSize">15sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetTitle" parent="WidgetText">
        <item name="android:textSize">16sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetRowText" parent="WidgetText">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_marginEnd">8dp</item>
        <item name="android:layout_marginStart">10dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="WidgetTime" parent="WidgetText">
        <item name="android:textColor">@color/text_muted</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetTime.Overdue">
        <item name="android:drawablePadding">4dp</item>
        <item name="android:drawableStart">@drawable/ic_overdue</item>
        <item name="android:textColor">@color/danger</item>
    </style>

    <style name="WidgetOverdueBadge" parent="WidgetText">
        <item name="android:background">@drawable/overdue_badge</item>
        <item name="android:paddingBottom">1dp</item>
        <item name="android:paddingEnd">6dp</item>
        <item name="android:paddingStart">6dp</item>
        <item name="android:paddingTop">1dp</item>
        <item name="android:textColor">@color/danger</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="WidgetMessage" parent="WidgetText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:gravity">bottom</item>
        <item name="android:maxLines">3</item>
        <item name="android:paddingBottom">6dp</item>
        <item name="android:paddingEnd">8dp</item>
        <item name="android:paddingStart">8dp</item>
        <item name="android:text">@string/widget_open_app</item>
        <item name="android:textColor">@color/text_muted</item>
        <item name="android:textSize">16sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetMessage.Compact">
        <item name="android:drawablePadding">8dp</item>
        <item name="android:drawableStart">@drawable/ic_bell</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:maxLines">2</item>
        <item name="android:paddingBottom">0dp</item>
        <item name="android:paddingEnd">14dp</item>
        <item name="android:paddingStart">14dp</item>
        <item name="android:textSize">15sp</item>
    </style>
</resources>
