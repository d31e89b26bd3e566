<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Perch</string>
    <string name="search_external_label">Search with Perch</string>
</resources>
