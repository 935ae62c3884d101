<?xml version="1.0" encoding="utf-8"?>
<!-- LIGHT_PALETTE in src/assets/palette.js. brand is its header color, used in both themes. -->
<resources>
    <color name="brand">#B83F22</color>
    <color name="background">#F8F4F0</color>
    <color name="primary">#B83F22</color>
</resources>
