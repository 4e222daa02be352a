<resources>
    <string name="app_name">Pipkeep</string>
</resources>
