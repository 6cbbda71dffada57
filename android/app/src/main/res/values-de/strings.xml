<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">Offene Börsen</string>
    <string name="shortcut_new_alarm">Neuer Alarm</string>
    <string name="shortcut_trading_day">Handelstag</string>
    <string name="shortcut_calendar">Kalender</string>
    <string name="widget_name">Börsen-Countdown</string>
    <string name="widget_description">Countdown für die angeheftete Börse. Breiter ziehen, um die Favoriten zu sehen.</string>
    <string name="widget_expired">Zum Aktualisieren Bellhour öffnen</string>
    <string name="widget_preview_status">Geöffnet</string>
    <string name="widget_preview_title">Schließt in</string>
</resources>
