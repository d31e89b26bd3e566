<?xml version="1.0" encoding="utf-8"?>
<!-- Mid grey shows on light and dark bars alike. -->
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="#66808080">
    <item android:id="@android:id/mask">
        <inset
            android:drawable="@drawable/widget_fill_22"
            android:inset="@dimen/widget_container_inset" />
    </item>
</ripple>
