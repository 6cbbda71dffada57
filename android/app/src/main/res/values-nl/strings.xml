<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">Open beurzen</string>
    <string name="shortcut_new_alarm">Nieuw alarm</string>
    <string name="shortcut_trading_day">Handelsdag</string>
    <string name="shortcut_calendar">Kalender</string>
    <string name="widget_name">Beursaftelklok</string>
    <string name="widget_description">Telt af voor je vastgezette beurs. Maak de widget breder om je favorieten te zien.</string>
    <string name="widget_expired">Open Bellhour om bij te werken</string>
    <string name="widget_preview_status">Open</string>
    <string name="widget_preview_title">Sluit over</string>
</resources>
