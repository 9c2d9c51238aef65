<resources>
    <string name="widget_name">Orai dabar</string>
    <string name="widget_description">Temperatūra ir orai jūsų vietovėje</string>
</resources>
