<resources>
    <color name="bootsplash_background">#F6EEDF</color>
    <color name="ic_launcher_background">#F3D9B4</color>
</resources>
