<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Bellhour</string>
    <string name="widget_preview_market" translatable="false">🇺🇸 NYSE</string>
    <string name="widget_preview_countdown" translatable="false">6:12:42</string>

    <string name="shortcut_open_now">Open markets</string>
    <string name="shortcut_new_alarm">New alarm</string>
    <string name="shortcut_trading_day">Trading Day</string>
    <string name="shortcut_calendar">Calendar</string>
    <string name="widget_name">Market countdown</string>
    <string name="widget_description">Counts down for your pinned market. Widen it to see your favorites.</string>
    <string name="widget_expired">Open Bellhour to update</string>
    <string name="widget_preview_status">Open</string>
    <string name="widget_preview_title">Closes in</string>
</resources>
