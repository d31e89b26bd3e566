<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launcher_background">#0B0C0B</color>

    <!-- The light tokens of src/theme/theme.ts. -->
    <color name="theme_background">#F3F5F2</color>
    <color name="theme_primary">#0B7A43</color>
</resources>
