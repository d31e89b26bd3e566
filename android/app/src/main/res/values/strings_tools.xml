<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="tools_timer_alarm_channel">Timer alarm</string>
    <string name="tools_timer_status_channel">Timer countdown</string>
    <string name="tools_timer_running">Timer running</string>
    <string name="tools_timer_finished">Time’s up</string>
    <string name="tools_timer_duration">%1$s timer</string>
    <string name="tools_timer_cancel">Cancel timer</string>
    <string name="tools_timer_stop">Stop</string>
    <string name="tools_recorder_channel">Voice recording</string>
    <string name="tools_recorder_title">Recording audio</string>
    <string name="tools_recorder_stop">Stop and save</string>
</resources>
