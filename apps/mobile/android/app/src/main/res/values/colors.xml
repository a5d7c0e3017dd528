<resources>
    <color name="page">#F7F6F3</color>
    <color name="ink">#16161A</color>
</resources>
