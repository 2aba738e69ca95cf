<resources>
    <string name="app_name">Kyytitori</string>
</resources>
