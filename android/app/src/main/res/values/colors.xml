<?xml version="1.0" encoding="utf-8"?>
<!-- The Gold theme. The widget replaces these with the snapshot's colors. -->
<resources>
    <color name="background">#050505</color>
    <color name="background_gradient_start">#201A0B</color>
    <color name="background_gradient_end">#00201A0B</color>
    <color name="border">#2A2D33</color>
    <color name="brand">#D6A832</color>
    <color name="dialog_accent">#775600</color>
    <color name="status_open">#19C37D</color>
    <color name="text_primary">#F4F7F8</color>
    <color name="text_secondary">#9AA7AC</color>
</resources>
