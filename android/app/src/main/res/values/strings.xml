<resources>
    <string name="app_name" translatable="false">Cellvane</string>
</resources>
