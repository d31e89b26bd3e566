<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <LinearLayout style="@style/WidgetPickerBar">

        <LinearLayout style="@style/WidgetRow">

            <TextView
                style="@style/WidgetPickerField" />

            <ImageView
                style="@style/WidgetPickerButton"
                android:src="@drawable/lucide_mic" />

            <ImageView
                style="@style/WidgetPickerButton"
                android:src="@drawable/lucide_scan_search" />

            <ImageView
                style="@style/WidgetPickerButton"
                android:src="@drawable/lucide_flashlight" />
        </LinearLayout>
    </LinearLayout>
</FrameLayout>
