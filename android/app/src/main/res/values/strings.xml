<resources>
    <string name="app_name" translatable="false">Wend</string>
</resources>
