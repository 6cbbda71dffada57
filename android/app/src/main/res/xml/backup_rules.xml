<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Keep it equal to data_extraction_rules.xml. -->
<full-backup-content>
    <include
        domain="file"
        path="mmkv" />
</full-backup-content>
