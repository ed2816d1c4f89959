<resources>
    <color name="accent">#60A5FA</color>
    <color name="background">#0F172A</color>
</resources>
