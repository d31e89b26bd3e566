<?xml version="1.0" encoding="utf-8"?>
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="@dimen/widget_container_inset">
    <shape>
        <corners android:radius="22dp" />
        <solid android:color="@color/widget_container" />
    </shape>
</inset>
