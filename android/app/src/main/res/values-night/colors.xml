<!-- Written by `npm run icons` from src/theme. -->
<resources>
    <color name="accent">#00C75F</color>
    <color name="background">#111827</color>
</resources>
