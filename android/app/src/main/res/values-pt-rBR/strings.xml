<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">Mercados abertos</string>
    <string name="shortcut_new_alarm">Novo alarme</string>
    <string name="shortcut_trading_day">Pregão</string>
    <string name="shortcut_calendar">Calendário</string>
    <string name="widget_name">Contagem do mercado</string>
    <string name="widget_description">Contagem regressiva do mercado fixado. Aumente a largura para ver seus favoritos.</string>
    <string name="widget_expired">Abra o Bellhour para atualizar</string>
    <string name="widget_preview_status">Aberto</string>
    <string name="widget_preview_title">Fecha em</string>
</resources>
