<!-- These values mirror src/theme/colors.ts. -->
<resources>
    <color name="accent">#0A7D56</color>
    <color name="background">#EEF2F0</color>
    <color name="ic_launcher_background">#0A7D56</color>
</resources>
