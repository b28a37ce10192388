<resources>
    <color name="background">#F9FAF9</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#111827</color>
    <color name="text_muted">#5B6472</color>
    <color name="accent">#10B981</color>
    <color name="accent_strong">#047857</color>
    <color name="on_accent_strong">#FFFFFF</color>
    <color name="danger">#B91C1C</color>
    <color name="danger_tint">#FEE2E2</color>
    <color name="ripple">#33111827</color>

    <!-- These are the same in dark mode. -->
    <color name="brand">#10B981</color>
    <color name="brand_dark">#047857</color>
    <color name="brand_tint">#D1FAE5</color>
    <color name="scrim">#66000000</color>
</resources>
