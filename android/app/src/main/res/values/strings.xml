<resources>
    <string name="app_name">Bellhour</string>
</resources>
