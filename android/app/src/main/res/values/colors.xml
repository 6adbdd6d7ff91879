<!-- The colours of the same names in src/components/theme.ts. -->
<resources>
    <color name="page">#F5F3F0</color>
    <color name="action">#C2410C</color>
</resources>
