<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:windowLightStatusBar">@bool/light_canvas</item>
        <!-- Fields draw their own outline, and AppCompat's underline can crash React Native. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/canvas</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/brand</item>
        <item name="android:windowLightStatusBar">@bool/light_canvas</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>
</resources>
