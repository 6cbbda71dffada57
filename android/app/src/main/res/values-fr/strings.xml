<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">Marchés ouverts</string>
    <string name="shortcut_new_alarm">Nouvelle alarme</string>
    <string name="shortcut_trading_day">Séance</string>
    <string name="shortcut_calendar">Calendrier</string>
    <string name="widget_name">Compte à rebours du marché</string>
    <string name="widget_description">Le compte à rebours de votre marché épinglé. Élargissez-le pour voir vos favoris.</string>
    <string name="widget_expired">Ouvrez Bellhour pour actualiser</string>
    <string name="widget_preview_status">Ouvert</string>
    <string name="widget_preview_title">Clôture dans</string>
</resources>
