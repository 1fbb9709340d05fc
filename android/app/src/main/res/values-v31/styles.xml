<resources>

    <!-- From Android 12 the system draws the splash itself. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/brand</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/brand_mark</item>
    </style>

</resources>
