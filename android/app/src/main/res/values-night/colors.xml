<resources>
    <color name="accent">#45C492</color>
    <color name="background">#121618</color>
</resources>
