<resources>
    <string name="app_name" translatable="false">Zidar</string>
</resources>
