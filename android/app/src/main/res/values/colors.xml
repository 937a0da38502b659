<resources>
    <color name="brand">#B0431F</color>
    <color name="primary">#B0431F</color>
    <color name="ground">#FBF6F0</color>
</resources>
