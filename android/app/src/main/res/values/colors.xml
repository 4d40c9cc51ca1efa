<!-- Written by `npm run icons` from src/theme. -->
<resources>
    <color name="accent">#007A3D</color>
    <color name="background">#FFFFFF</color>
</resources>
