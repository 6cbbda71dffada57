<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">取引中の市場</string>
    <string name="shortcut_new_alarm">新規アラーム</string>
    <string name="shortcut_trading_day">取引日</string>
    <string name="shortcut_calendar">カレンダー</string>
    <string name="widget_name">市場カウントダウン</string>
    <string name="widget_description">ピン留めした市場のカウントダウンを表示します。横に広げるとお気に入りも表示されます。</string>
    <string name="widget_expired">Bellhourを開いて更新</string>
    <string name="widget_preview_status">取引中</string>
    <string name="widget_preview_title">大引けまで</string>
</resources>
