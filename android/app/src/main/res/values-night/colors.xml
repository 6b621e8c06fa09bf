<resources>
    <color name="accent">#34D399</color>
    <color name="window_background">#0F172A</color>
</resources>
