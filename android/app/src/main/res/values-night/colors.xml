<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The dark tokens of src/theme/theme.ts. -->
    <color name="theme_background">#0B0C0B</color>
    <color name="theme_primary">#3DDC84</color>
</resources>
