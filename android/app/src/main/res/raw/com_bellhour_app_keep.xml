<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript names these resources at run time, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@raw/bell,@raw/chime,@raw/gong,@raw/pulse" />
