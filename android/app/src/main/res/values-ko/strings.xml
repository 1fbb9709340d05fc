<resources>
    <string name="app_name">달구지</string>
</resources>
