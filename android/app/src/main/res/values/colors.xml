<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="brand">#006E5E</color>
  <color name="accent">#006E5E</color>
  <color name="background">#F4F6F5</color>
</resources>
