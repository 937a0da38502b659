<resources>
    <color name="primary">#FFB59B</color>
    <color name="ground">#191412</color>
</resources>
