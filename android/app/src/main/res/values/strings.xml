<resources>
    <string name="app_name" translatable="false">Giedra</string>
    <string name="widget_name">Weather now</string>
    <string name="widget_description">The temperature and sky at your place</string>
</resources>
