<resources>
    <string name="app_name">Tomoni</string>
</resources>
