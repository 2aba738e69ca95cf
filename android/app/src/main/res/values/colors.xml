<resources>
    <color name="bootsplash_background">#152d5e</color>
    <color name="brand">#152D5E</color>
    <color name="accent">#2563EB</color>
    <color name="background">#FFFFFF</color>
</resources>
