<resources>
    <!-- The first two match lightTheme in src/theme/Theme.ts. -->
    <color name="app_background">#F5F7FA</color>
    <color name="app_primary">#2350B5</color>
    <color name="ic_launcher_background">#2350B5</color>
</resources>
