<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/WidgetRow">

    <FrameLayout
        android:id="@+id/widget_now_playing"
        style="@style/WidgetTextTarget">

        <FrameLayout
            android:layout_width="@dimen/widget_leading_width"
            android:layout_height="match_parent">

            <ImageView
                android:id="@+id/widget_now_playing_icon"
                style="@style/WidgetLeadingIcon" />
        </FrameLayout>

        <LinearLayout
            style="@style/WidgetFill"
            android:layout_marginStart="@dimen/widget_leading_width"
            android:gravity="center_vertical"
            android:orientation="vertical">

            <TextView
                android:id="@+id/widget_title"
                style="@style/WidgetText"
                android:textSize="@dimen/widget_title_text_size"
                android:textStyle="bold" />

            <TextView
                android:id="@+id/widget_caption"
                style="@style/WidgetText"
                android:textSize="@dimen/widget_caption_text_size" />
        </LinearLayout>
    </FrameLayout>

    <LinearLayout
        android:id="@+id/widget_cells"
        android:layout_width="wrap_content"
        android:layout_height="match_parent"
        android:orientation="horizontal" />
</LinearLayout>
