<?xml version="1.0" encoding="utf-8"?>
<!-- The bell of src/assets/brand/mark.svg. The status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group
        android:translateX="-28"
        android:translateY="-28">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M60,33 C50,33 43.5,40.5 43.5,50 C43.5,60.5 40.8,64.8 37.2,69.2 C35.2,71.7 36.8,75 40,75 L80,75 C83.2,75 84.8,71.7 82.8,69.2 C79.2,64.8 76.5,60.5 76.5,50 C76.5,40.5 70,33 60,33 Z" />
        <path
            android:pathData="M55.5,82 A5.5,5.5 0 0 0 64.5,82"
            android:strokeLineCap="round"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
    </group>
</vector>
