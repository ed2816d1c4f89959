<resources>
    <string name="app_name">Kosmark</string>
</resources>
