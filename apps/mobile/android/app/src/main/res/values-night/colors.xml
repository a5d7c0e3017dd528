<resources>
    <color name="page">#111114</color>
</resources>
