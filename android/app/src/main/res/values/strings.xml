<resources>
    <string name="app_name">Hotar</string>
</resources>
