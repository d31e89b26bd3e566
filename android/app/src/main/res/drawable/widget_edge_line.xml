<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="0"
        android:centerColor="@color/widget_edge_center"
        android:endColor="@color/widget_edge_end"
        android:startColor="@color/widget_edge_start" />
</shape>
