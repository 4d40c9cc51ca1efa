<resources>
    <string name="app_name">Tidykin</string>
</resources>
