<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Bellhour" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/dialog_accent</item>
        <item name="android:editTextBackground">@drawable/edit_text_background</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="Theme.Bellhour.Launch" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Bellhour</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>
