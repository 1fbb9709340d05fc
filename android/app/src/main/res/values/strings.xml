<resources>
    <string name="app_name">Dalguji</string>
</resources>
