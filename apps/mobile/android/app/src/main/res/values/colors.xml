<resources>
    <color name="brand">#0F766E</color>
    <color name="accent">@color/brand</color>
    <color name="canvas">#F8FAFC</color>
</resources>
