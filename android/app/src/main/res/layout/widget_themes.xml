<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetFill">

    <FrameLayout
        android:id="@+id/widget_light_theme"
        style="@style/WidgetLightTheme" />

    <FrameLayout
        android:id="@+id/widget_dark_theme"
        style="@style/WidgetDarkTheme" />
</FrameLayout>
