<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen. -->
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- Colors the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/app_primary</item>
        <!-- Text fields draw their own border. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
