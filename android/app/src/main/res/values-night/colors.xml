<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="dialog_accent">@color/brand</color>
</resources>
