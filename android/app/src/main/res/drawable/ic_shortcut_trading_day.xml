<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/background_gradient_start"
        android:pathData="M24,2 A22,22 0 1 1 24,46 A22,22 0 1 1 24,2 Z" />
    <path
        android:pathData="M15,17 L25,17 M19,24 L30,24 M24,31 L33,31"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeColor="@color/brand"
        android:strokeWidth="2" />
</vector>
