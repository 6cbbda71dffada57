<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">交易中的市场</string>
    <string name="shortcut_new_alarm">新建闹钟</string>
    <string name="shortcut_trading_day">交易日</string>
    <string name="shortcut_calendar">日历</string>
    <string name="widget_name">市场倒计时</string>
    <string name="widget_description">显示置顶市场的倒计时。拉宽即可查看自选市场。</string>
    <string name="widget_expired">打开 Bellhour 以更新</string>
    <string name="widget_preview_status">交易中</string>
    <string name="widget_preview_title">距收盘</string>
</resources>
