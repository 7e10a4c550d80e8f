<resources>
    <string name="app_name">FeverDoseTracker</string>
</resources>
