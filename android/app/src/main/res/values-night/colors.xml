<resources>
    <color name="accent">#9DB1FF</color>
</resources>
