<resources>
    <string name="app_name">Fever Dose Tracker</string>
    <string name="launcher_name">Fever Dose</string>
</resources>
