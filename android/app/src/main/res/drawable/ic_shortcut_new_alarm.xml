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
        android:pathData="M24,17 A8,8 0 1 1 24,33 A8,8 0 1 1 24,17 Z M24,22 L24,28 M21,25 L27,25 M14,18 L17,15 M34,18 L31,15"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeColor="@color/brand"
        android:strokeWidth="2" />
</vector>
