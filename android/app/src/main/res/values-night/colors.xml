<resources>
    <color name="accent">#60A5FA</color>
    <color name="background">#0B1320</color>
</resources>
