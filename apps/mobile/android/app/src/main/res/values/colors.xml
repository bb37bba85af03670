<resources>
    <color name="brand_accent">#7DD3FC</color>
    <color name="brand_background">#101418</color>
</resources>
