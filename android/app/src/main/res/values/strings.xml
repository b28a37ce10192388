<resources>
    <string name="app_name">Jotbell</string>
    <string name="add_todo">Add to-do</string>
    <string name="speak_todo">Speak a to-do</string>
    <string name="save_failed">Jotbell couldn’t save that. Free up some storage and try again.</string>

    <string name="reminder_channel_name">Reminders</string>
    <string name="reminder_channel_description">An alert when a to-do is due</string>
    <string name="reminder_got_it">Got it</string>
    <string name="reminder_snooze">Remind in 10 minutes</string>
    <plurals name="reminder_count">
        <item quantity="one">%d reminder</item>
        <item quantity="other">%d reminders</item>
    </plurals>

    <string name="voice_prompt">What’s the to-do?</string>
    <string name="voice_saving">Adding…</string>
    <string name="voice_queued">This is taking a while. Open Jotbell to finish adding it.</string>

    <string name="widget_list_name">Up next</string>
    <string name="widget_list_description">See what’s coming up and add a to-do</string>
    <string name="widget_next_name">Next to-do</string>
    <string name="widget_next_description">See your next to-do at a glance</string>
    <string name="widget_empty">Nothing due</string>
    <string name="widget_open_app">Open Jotbell to see your to\u2011dos</string>
    <string name="widget_overdue_time">Overdue, %s</string>
    <plurals name="overdue_count">
        <item quantity="one">%d overdue</item>
        <item quantity="other">%d overdue</item>
    </plurals>

    <!-- Shown only in the widget picker. -->
    <string name="preview_overdue_count">2 overdue</string>
    <string name="preview_first_text">Buy milk</string>
    <string name="preview_first_time">Today 6:00 PM</string>
    <string name="preview_second_text">Take the bins out</string>
    <string name="preview_second_time">Wed 9:00 AM</string>
    <string name="preview_third_text">Renew passport</string>
    <string name="preview_third_time">Mar 19</string>
</resources>
