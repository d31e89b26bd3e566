<?xml version="1.0" encoding="utf-8"?>
<!-- A background that clips to its outline stops launchers from imposing their own corner radius. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFill"
    android:clipToOutline="true">

    <FrameLayout
        android:id="@+id/widget_fixed_theme"
        style="@style/WidgetFill" />

    <FrameLayout
        android:id="@+id/widget_light_theme"
        style="@style/WidgetLightTheme" />

    <FrameLayout
        android:id="@+id/widget_dark_theme"
        style="@style/WidgetDarkTheme" />
</FrameLayout>
