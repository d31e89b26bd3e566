<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_message"
    style="@style/WidgetText"
    android:layout_height="@dimen/widget_row_height"
    android:gravity="center"
    android:textAlignment="center"
    android:textSize="@dimen/widget_title_text_size" />
