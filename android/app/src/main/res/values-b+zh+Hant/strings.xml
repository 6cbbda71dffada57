<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">交易中的市場</string>
    <string name="shortcut_new_alarm">新增鬧鐘</string>
    <string name="shortcut_trading_day">交易日</string>
    <string name="shortcut_calendar">行事曆</string>
    <string name="widget_name">市場倒數計時</string>
    <string name="widget_description">顯示釘選市場的倒數計時。拉寬即可查看自選市場。</string>
    <string name="widget_expired">開啟 Bellhour 以更新</string>
    <string name="widget_preview_status">交易中</string>
    <string name="widget_preview_title">距收盤</string>
</resources>
