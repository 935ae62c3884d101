<?xml version="1.0" encoding="utf-8"?>
<!-- DARK_PALETTE in src/assets/palette.js. -->
<resources>
    <color name="background">#171210</color>
    <color name="primary">#FF9470</color>
</resources>
