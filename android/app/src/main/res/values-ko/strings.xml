<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">개장 중인 시장</string>
    <string name="shortcut_new_alarm">새 알람</string>
    <string name="shortcut_trading_day">거래일</string>
    <string name="shortcut_calendar">캘린더</string>
    <string name="widget_name">시장 카운트다운</string>
    <string name="widget_description">고정한 시장의 남은 시간을 표시합니다. 옆으로 넓히면 즐겨찾기도 표시됩니다.</string>
    <string name="widget_expired">Bellhour를 열어 업데이트하세요</string>
    <string name="widget_preview_status">장중</string>
    <string name="widget_preview_title">마감까지</string>
</resources>
