<resources>
    <string name="app_name">Zidar</string>
</resources>
