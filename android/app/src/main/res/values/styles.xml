<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- Light whatever the phone is set to. The window's background is the splash. -->
    <style name="BaseTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/brand</item>
        <item name="colorAccent">@color/brand</item>
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:windowBackground">@drawable/splash</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />

</resources>
