<resources>
    <!-- These match darkTheme in src/theme/Theme.ts. -->
    <color name="app_background">#0F141D</color>
    <color name="app_primary">#8FB2FF</color>
</resources>
