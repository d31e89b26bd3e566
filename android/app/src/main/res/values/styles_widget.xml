<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetFill">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
    </style>

    <!-- values-night swaps these two, so the launcher changes theme with Perch not running. -->
    <style name="WidgetLightTheme" parent="WidgetFill">
        <item name="android:visibility">visible</item>
    </style>

    <style name="WidgetDarkTheme" parent="WidgetFill">
        <item name="android:visibility">gone</item>
    </style>

    <!-- Below 56 dp the row stays centred and overlaps the padding. -->
    <style name="WidgetRows">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:clipToPadding">false</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">@dimen/widget_bar_padding</item>
    </style>

    <style name="WidgetRow">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">@dimen/widget_row_height</item>
        <item name="android:baselineAligned">false</item>
        <item name="android:orientation">horizontal</item>
    </style>

    <style name="WidgetShape" parent="WidgetFill">
        <item name="android:importantForAccessibility">no</item>
        <item name="android:scaleType">fitXY</item>
    </style>

    <style name="WidgetContainer" parent="WidgetShape">
        <item name="android:layout_margin">@dimen/widget_container_inset</item>
    </style>

    <style name="WidgetEdgeLine" parent="WidgetShape">
        <item name="android:layout_height">@dimen/widget_edge_width</item>
        <item name="android:src">@drawable/widget_edge_line</item>
    </style>

    <style name="WidgetIcon">
        <item name="android:layout_width">@dimen/widget_icon_size</item>
        <item name="android:layout_height">@dimen/widget_icon_size</item>
        <item name="android:layout_gravity">center</item>
        <item name="android:importantForAccessibility">no</item>
    </style>

    <style name="WidgetLeadingIcon" parent="WidgetIcon">
        <item name="android:layout_width">@dimen/widget_badge_size</item>
        <item name="android:layout_height">@dimen/widget_badge_size</item>
    </style>

    <style name="WidgetTextTarget">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:layout_weight">1</item>
        <item name="android:foreground">@drawable/widget_ripple</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textAlignment">viewStart</item>
    </style>

    <style name="WidgetHint" parent="WidgetText">
        <item name="android:layout_height">match_parent</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:paddingEnd">@dimen/widget_bar_padding</item>
        <item name="android:textSize">@dimen/widget_hint_text_size</item>
    </style>

    <style name="WidgetPickerBar" parent="WidgetRows">
        <item name="android:layout_gravity">center_vertical</item>
        <item name="android:background">@drawable/widget_picker_background</item>
    </style>

    <style name="WidgetPickerField" parent="WidgetHint">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:drawablePadding">12dp</item>
        <item name="android:drawableStart">@drawable/lucide_search</item>
        <item name="android:drawableTint">@color/widget_content</item>
        <item name="android:paddingStart">12dp</item>
        <item name="android:text">@string/widget_picker_hint</item>
        <item name="android:textColor">@color/widget_secondary_content</item>
    </style>

    <style name="WidgetPickerButton">
        <item name="android:layout_width">@dimen/widget_slot_width</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:scaleType">center</item>
        <item name="android:tint">@color/widget_content</item>
    </style>

    <style name="WidgetPickerTile" parent="WidgetPickerButton">
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/widget_picker_container</item>
    </style>
</resources>
