<resources>
    <string name="app_name">Duskline</string>
</resources>
