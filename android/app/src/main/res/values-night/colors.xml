<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#4ADEBB</color>
  <color name="background">#080B0B</color>
</resources>
