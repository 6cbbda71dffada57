<?xml version="1.0" encoding="utf-8"?>
<!-- The periodic update moves the progress bar, and restores a redraw alarm that was cancelled. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialKeyguardLayout="@layout/widget_frame"
    android:initialLayout="@layout/widget_frame"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewLayout="@layout/widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen|keyguard" />
