<resources>
    <color name="brand">#f88400</color>
</resources>
