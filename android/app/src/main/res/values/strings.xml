<resources>
    <string name="app_name">Giedra</string>
</resources>
