<resources>
    <string name="app_name">Stickside</string>
</resources>
