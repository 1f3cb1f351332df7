<resources>
    <color name="app_background">#FAF7F3</color>
    <color name="app_primary">#0E5F72</color>
    <color name="app_primary_soft">#89C6CD</color>
    <color name="icon_background">#FAF7F3</color>
</resources>
