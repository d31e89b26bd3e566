<?xml version="1.0" encoding="utf-8"?>
<!-- A background that clips to its outline stops launchers from imposing their own corner radius. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:clipToOutline="true" />
