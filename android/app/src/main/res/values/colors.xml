<resources>
    <color name="accent">#047857</color>
    <color name="bootsplash_background">#064E3B</color>
    <color name="logo_background">#34D399</color>
    <color name="logo_stick">#04231A</color>
    <color name="window_background">#F5F7F9</color>
</resources>
