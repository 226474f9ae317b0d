<resources>
    <string name="app_name">Sunstep</string>
</resources>
