<resources>
    <color name="accent">#7DBDFF</color>
    <color name="canvas">#110F24</color>
    <bool name="is_light_theme">false</bool>
</resources>
