<resources>
    <color name="icon_background">#0A2029</color>
    <color name="screen_background">#ECFEFF</color>
    <color name="primary">#0E7490</color>
</resources>
