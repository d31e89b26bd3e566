<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_gravity="center_vertical"
    android:layoutDirection="ltr"
    tools:ignore="UseAppTint">

    <ImageView
        android:id="@+id/widget_bar_background"
        style="@style/WidgetShape" />

    <!-- A shape cannot have a gradient stroke, so two clipped outlines are joined by gradient lines. -->
    <LinearLayout
        android:id="@+id/widget_edge"
        style="@style/WidgetFill"
        android:baselineAligned="false"
        android:orientation="horizontal"
        android:visibility="gone">

        <FrameLayout
            android:layout_width="@dimen/widget_edge_cap_width"
            android:layout_height="match_parent">

            <ImageView
                android:id="@+id/widget_edge_start"
                style="@style/WidgetShape"
                android:layout_width="@dimen/widget_edge_outline_width"
                android:layout_gravity="start"
                android:tint="@color/widget_edge_start"
                android:tintMode="src_in" />
        </FrameLayout>

        <FrameLayout
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1">

            <ImageView
                style="@style/WidgetEdgeLine"
                android:layout_gravity="top" />

            <ImageView
                style="@style/WidgetEdgeLine"
                android:layout_gravity="bottom" />
        </FrameLayout>

        <FrameLayout
            android:layout_width="@dimen/widget_edge_cap_width"
            android:layout_height="match_parent">

            <ImageView
                android:id="@+id/widget_edge_end"
                style="@style/WidgetShape"
                android:layout_width="@dimen/widget_edge_outline_width"
                android:layout_gravity="end"
                android:tint="@color/widget_edge_end"
                android:tintMode="src_in" />
        </FrameLayout>
    </LinearLayout>

    <LinearLayout
        android:id="@+id/widget_rows"
        style="@style/WidgetRows" />
</FrameLayout>
