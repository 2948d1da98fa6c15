<resources>
    <color name="accent">#14B8A6</color>
    <color name="canvas">#0F172A</color>
</resources>
