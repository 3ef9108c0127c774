<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="ground">#171311</color>
</resources>
