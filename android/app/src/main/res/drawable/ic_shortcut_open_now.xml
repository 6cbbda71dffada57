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
        android:pathData="M14,29 L21,22 L26,27 L34,18 M28,18 L34,18 L34,24"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeColor="@color/brand"
        android:strokeWidth="2" />
</vector>
