<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_label_4x1">Search bar</string>
    <string name="widget_label_5x1">Wide search bar</string>
    <string name="widget_label_4x2">Tall search bar</string>
    <string name="widget_label_5x2">Large search bar</string>
    <string name="widget_description_one_row">Search the web, apps and contacts, with your buttons beside it</string>
    <string name="widget_description_two_rows">Search, with room for more buttons, recent apps and now playing</string>
    <string name="widget_picker_hint">Search</string>
    <string name="widget_app_unavailable">That app isn’t available any more</string>
</resources>
