<resources>
    <color name="brand_navy">#002682</color>
    <color name="accent">#002682</color>
</resources>
