<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <LinearLayout style="@style/WidgetPickerBar">

        <LinearLayout style="@style/WidgetRow">

            <TextView
                style="@style/WidgetPickerField"
                android:background="@drawable/widget_picker_container" />

            <ImageView
                style="@style/WidgetPickerButton"
                android:src="@drawable/lucide_mic" />

            <ImageView
                style="@style/WidgetPickerButton"
                android:src="@drawable/lucide_scan_search" />
        </LinearLayout>

        <LinearLayout style="@style/WidgetRow">

            <ImageView
                style="@style/WidgetPickerTile"
                android:src="@drawable/lucide_languages" />

            <ImageView
                style="@style/WidgetPickerTile"
                android:src="@drawable/lucide_calculator" />

            <ImageView
                style="@style/WidgetPickerTile"
                android:src="@drawable/lucide_scan_qr_code" />

            <ImageView
                style="@style/WidgetPickerTile"
                android:src="@drawable/lucide_camera" />

            <ImageView
                style="@style/WidgetPickerTile"
                android:src="@drawable/lucide_flashlight" />
        </LinearLayout>
    </LinearLayout>
</FrameLayout>
