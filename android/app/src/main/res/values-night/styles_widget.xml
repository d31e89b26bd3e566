<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetLightTheme" parent="WidgetFill">
        <item name="android:visibility">gone</item>
    </style>

    <style name="WidgetDarkTheme" parent="WidgetFill">
        <item name="android:visibility">visible</item>
    </style>
</resources>
