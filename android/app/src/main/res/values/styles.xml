<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the date and time dialogs and the text cursor. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Text fields draw their own background. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <!-- Visible between the launch screen and React's first frame. -->
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- Stops vendor systems from inverting the light theme. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on windowSplashScreenBackground. Earlier versions draw windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/canvas</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/canvas</item>
    </style>
</resources>
