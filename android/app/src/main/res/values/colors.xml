<resources>
    <color name="accent">#1565C0</color>
    <color name="canvas">#F7F6FB</color>
    <bool name="is_light_theme">true</bool>
</resources>
