<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetRow">

    <FrameLayout
        android:id="@+id/widget_field"
        style="@style/WidgetTextTarget">

        <ImageView
            android:id="@+id/widget_field_container"
            style="@style/WidgetContainer" />

        <FrameLayout
            android:layout_width="@dimen/widget_leading_width"
            android:layout_height="match_parent">

            <ImageView
                android:id="@+id/widget_badge"
                style="@style/WidgetLeadingIcon"
                android:src="@drawable/widget_fill_32" />

            <TextView
                android:id="@+id/widget_badge_letter"
                style="@style/WidgetFill"
                android:gravity="center"
                android:importantForAccessibility="no"
                android:includeFontPadding="false"
                android:textColor="@android:color/white"
                android:textSize="@dimen/widget_badge_text_size"
                android:textStyle="bold" />
        </FrameLayout>

        <TextView
            android:id="@+id/widget_hint"
            style="@style/WidgetHint"
            android:layout_marginStart="@dimen/widget_leading_width"
            android:autoSizeMaxTextSize="@dimen/widget_hint_text_size"
            android:autoSizeMinTextSize="8sp"
            android:autoSizeTextType="uniform" />

        <TextView
            android:id="@+id/widget_title_hint"
            style="@style/WidgetHint"
            android:layout_marginStart="@dimen/widget_leading_width"
            android:maxLines="2"
            android:textSize="@dimen/widget_title_text_size" />
    </FrameLayout>

    <LinearLayout
        android:id="@+id/widget_cells"
        android:layout_width="wrap_content"
        android:layout_height="match_parent"
        android:orientation="horizontal" />
</LinearLayout>
