<resources>
    <string name="app_name">Daybinder</string>
</resources>
