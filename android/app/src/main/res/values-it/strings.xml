<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">Mercati aperti</string>
    <string name="shortcut_new_alarm">Nuova sveglia</string>
    <string name="shortcut_trading_day">Seduta</string>
    <string name="shortcut_calendar">Calendario</string>
    <string name="widget_name">Countdown del mercato</string>
    <string name="widget_description">Il conto alla rovescia del mercato fissato. Allargalo per vedere i preferiti.</string>
    <string name="widget_expired">Apri Bellhour per aggiornare</string>
    <string name="widget_preview_status">Aperto</string>
    <string name="widget_preview_title">Chiude tra</string>
</resources>
