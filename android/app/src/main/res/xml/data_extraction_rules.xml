<?xml version="1.0" encoding="utf-8"?>
<!-- Alarms and settings only: the sign-in token's key and scheduled triggers belong to one device. -->
<data-extraction-rules>
    <cloud-backup>
        <include
            domain="file"
            path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <include
            domain="file"
            path="mmkv" />
    </device-transfer>
</data-extraction-rules>
