<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="shortcut_open_now">खुले बाज़ार</string>
    <string name="shortcut_new_alarm">नया अलार्म</string>
    <string name="shortcut_trading_day">कारोबारी दिन</string>
    <string name="shortcut_calendar">कैलेंडर</string>
    <string name="widget_name">बाज़ार काउंटडाउन</string>
    <string name="widget_description">पिन किए गए बाज़ार का काउंटडाउन। पसंदीदा बाज़ार देखने के लिए इसे चौड़ा करें।</string>
    <string name="widget_expired">अपडेट करने के लिए Bellhour खोलें</string>
    <string name="widget_preview_status">खुला</string>
    <string name="widget_preview_title">बंद होने में</string>
</resources>
