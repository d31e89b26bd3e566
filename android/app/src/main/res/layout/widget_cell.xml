<?xml version="1.0" encoding="utf-8"?>
<!-- The weight widens a cell only in a full row, since the other parents wrap their content. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_cell"
    android:layout_width="@dimen/widget_slot_width"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:foreground="@drawable/widget_ripple">

    <ImageView
        android:id="@+id/widget_cell_container"
        style="@style/WidgetContainer" />

    <ImageView
        android:id="@+id/widget_highlight"
        style="@style/WidgetIcon"
        android:layout_width="@dimen/widget_highlight_size"
        android:layout_height="@dimen/widget_highlight_size" />

    <ImageView
        android:id="@+id/widget_icon"
        style="@style/WidgetIcon" />

    <ImageView
        android:id="@+id/widget_button_app_icon"
        style="@style/WidgetIcon"
        android:layout_width="@dimen/widget_button_app_icon_size"
        android:layout_height="@dimen/widget_button_app_icon_size" />

    <ImageView
        android:id="@+id/widget_app_icon"
        style="@style/WidgetIcon"
        android:layout_width="@dimen/widget_app_icon_size"
        android:layout_height="@dimen/widget_app_icon_size" />

    <ImageView
        android:id="@+id/widget_warning"
        style="@style/WidgetIcon"
        android:layout_width="@dimen/widget_warning_size"
        android:layout_height="@dimen/widget_warning_size"
        android:layout_marginStart="@dimen/widget_warning_offset"
        android:layout_marginBottom="@dimen/widget_warning_offset"
        android:src="@drawable/widget_warning"
        android:visibility="gone" />
</FrameLayout>
