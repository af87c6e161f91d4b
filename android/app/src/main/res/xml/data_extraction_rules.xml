<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" no longer covers transfers to another phone. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" />
    <exclude domain="file" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="root" />
    <exclude domain="file" />
  </device-transfer>
</data-extraction-rules>
