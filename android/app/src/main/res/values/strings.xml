<resources>
    <string name="app_name">Osteaxis</string>
</resources>
