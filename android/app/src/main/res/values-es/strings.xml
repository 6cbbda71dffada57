<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">Mercados abiertos</string>
    <string name="shortcut_new_alarm">Nueva alarma</string>
    <string name="shortcut_trading_day">Jornada</string>
    <string name="shortcut_calendar">Calendario</string>
    <string name="widget_name">Cuenta atrás del mercado</string>
    <string name="widget_description">Cuenta atrás de tu mercado fijado. Ensánchalo para ver tus favoritos.</string>
    <string name="widget_expired">Abre Bellhour para actualizar</string>
    <string name="widget_preview_status">Abierto</string>
    <string name="widget_preview_title">Cierra en</string>
</resources>
