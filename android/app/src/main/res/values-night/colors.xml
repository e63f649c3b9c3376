<resources>
    <color name="bootsplash_background">#1B1611</color>
</resources>
