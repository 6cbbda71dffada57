<?xml version="1.0" encoding="utf-8"?>
<!-- RemoteViews cannot tint a background before Android 12, so an image lies behind the text. -->
<RelativeLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content">

    <ImageView
        android:id="@+id/status_tint"
        android:layout_width="0dp"
        android:layout_height="0dp"
        android:layout_alignBottom="@+id/status_content"
        android:layout_alignEnd="@id/status_content"
        android:layout_alignStart="@id/status_content"
        android:layout_alignTop="@id/status_content"
        android:alpha="0.14"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_status_fill" />

    <LinearLayout
        android:id="@id/status_content"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal"
        android:paddingBottom="4dp"
        android:paddingEnd="7dp"
        android:paddingStart="7dp"
        android:paddingTop="4dp">

        <ImageView
            android:id="@+id/status_dot"
            android:layout_width="6dp"
            android:layout_height="6dp"
            android:layout_marginEnd="4dp"
            android:importantForAccessibility="no"
            android:src="@drawable/widget_status_fill" />

        <TextView
            android:id="@+id/status_label"
            style="@style/WidgetText.Strong"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:textSize="12sp" />
    </LinearLayout>
</RelativeLayout>
