<resources>
    <string name="app_name">Hrms</string>
</resources>
