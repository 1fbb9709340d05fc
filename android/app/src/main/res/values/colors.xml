<resources>
    <color name="brand">#233E55</color>
    <color name="accent">#F06000</color>
    <color name="accent_soft">#F6A066</color>
    <color name="on_brand">#FFFFFF</color>
</resources>
