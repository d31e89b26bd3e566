<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="@dimen/widget_warning_size"
    android:height="@dimen/widget_warning_size"
    android:viewportWidth="14"
    android:viewportHeight="14">
    <path
        android:fillColor="@color/widget_warning_background"
        android:pathData="M0 7 a7 7 0 1 0 14 0 a7 7 0 1 0 -14 0 Z" />
    <path
        android:pathData="M7 4 v3 M7 10 h0.01"
        android:strokeWidth="2"
        android:strokeColor="@color/widget_warning_content"
        android:strokeLineCap="round" />
</vector>
