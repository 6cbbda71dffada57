<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/brand/mark.svg. Its track is translucent, so it is also the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="240"
    android:viewportHeight="240">
    <group
        android:translateX="60"
        android:translateY="60">
        <path
            android:pathData="M5,60 A55,55 0 0 1 60,5"
            android:strokeAlpha="0.25"
            android:strokeColor="@color/text_secondary"
            android:strokeWidth="9.5" />
        <path
            android:pathData="M60,5 A55,55 0 1 1 5,60"
            android:strokeLineCap="round"
            android:strokeColor="@color/brand"
            android:strokeWidth="9.5" />
        <path
            android:fillColor="@color/brand"
            android:pathData="M60,33 C50,33 43.5,40.5 43.5,50 C43.5,60.5 40.8,64.8 37.2,69.2 C35.2,71.7 36.8,75 40,75 L80,75 C83.2,75 84.8,71.7 82.8,69.2 C79.2,64.8 76.5,60.5 76.5,50 C76.5,40.5 70,33 60,33 Z" />
        <path
            android:pathData="M55.5,82 A5.5,5.5 0 0 0 64.5,82"
            android:strokeLineCap="round"
            android:strokeColor="@color/brand"
            android:strokeWidth="5" />
    </group>
</vector>
