<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Google Assistant opens the shortcut whose label was spoken, or else the app. -->
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="com.bellhour.app.MainActivity"
            android:targetPackage="com.bellhour.app">
            <parameter
                android:name="feature"
                android:key="feature" />
        </intent>
    </capability>

    <shortcut
        android:icon="@drawable/ic_shortcut_open_now"
        android:shortcutId="open_now"
        android:shortcutShortLabel="@string/shortcut_open_now">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="bellhour://markets?openNow=true"
            android:targetClass="com.bellhour.app.MainActivity"
            android:targetPackage="com.bellhour.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@string/shortcut_open_now" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_new_alarm"
        android:shortcutId="new_alarm"
        android:shortcutShortLabel="@string/shortcut_new_alarm">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="bellhour://alarms/new"
            android:targetClass="com.bellhour.app.MainActivity"
            android:targetPackage="com.bellhour.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@string/shortcut_new_alarm" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_trading_day"
        android:shortcutId="trading_day"
        android:shortcutShortLabel="@string/shortcut_trading_day">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="bellhour://trading-day"
            android:targetClass="com.bellhour.app.MainActivity"
            android:targetPackage="com.bellhour.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@string/shortcut_trading_day" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_calendar"
        android:shortcutId="calendar"
        android:shortcutShortLabel="@string/shortcut_calendar">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="bellhour://calendar"
            android:targetClass="com.bellhour.app.MainActivity"
            android:targetPackage="com.bellhour.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@string/shortcut_calendar" />
        </capability-binding>
    </shortcut>
</shortcuts>
