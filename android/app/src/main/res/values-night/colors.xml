<resources>
    <color name="app_background">#0F1113</color>
    <color name="app_primary">#89C6CD</color>
    <color name="app_primary_soft">#3A8494</color>
</resources>
