<resources>
    <color name="brand">#0B63D6</color>
</resources>
