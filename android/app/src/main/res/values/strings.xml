<resources>
    <string name="app_name">Renovasi</string>
</resources>
