<resources>
    <color name="background">#0B110D</color>
    <color name="surface">#15201A</color>
    <color name="text">#F9FAFB</color>
    <color name="text_muted">#9CA3AF</color>
    <color name="accent">#34D399</color>
    <color name="accent_strong">#34D399</color>
    <color name="on_accent_strong">#0B110D</color>
    <color name="danger">#F87171</color>
    <color name="danger_tint">#3B1414</color>
    <color name="ripple">#33F9FAFB</color>
</resources>
