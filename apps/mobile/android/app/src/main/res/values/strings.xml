<resources>
    <string name="app_name">Proof &amp; Press</string>
</resources>
