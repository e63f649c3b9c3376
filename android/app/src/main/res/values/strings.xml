<resources>
    <string name="app_name">Tuskline</string>
</resources>
