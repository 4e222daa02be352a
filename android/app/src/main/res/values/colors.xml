<resources>
    <color name="accent">#D23C17</color>
    <color name="ground">#F3F4F6</color>
</resources>
