<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text_primary</item>
    </style>

    <style name="WidgetText.Strong">
        <item name="android:textSize">15sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetText.Strong.Countdown">
        <item name="android:autoSizeMaxTextSize">36sp</item>
        <item name="android:autoSizeMinTextSize">12sp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:textSize">24sp</item>
    </style>

    <style name="WidgetText.Caption">
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Flag">
        <item name="android:paddingEnd">8dp</item>
        <item name="android:textSize">18sp</item>
    </style>
</resources>
