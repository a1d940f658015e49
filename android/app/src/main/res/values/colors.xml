<resources>
    <color name="primary">#2563EB</color>
</resources>
