<?xml version="1.0" encoding="utf-8"?>
<!-- It fades to transparent, so one color filter recolors it for any theme. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="@color/background_gradient_end"
        android:startColor="@color/background_gradient_start" />
    <corners android:radius="@dimen/widget_corner_radius" />
</shape>
