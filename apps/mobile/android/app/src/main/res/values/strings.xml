<resources>
    <string name="app_name">Quotepin</string>
</resources>
