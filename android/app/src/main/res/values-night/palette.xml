<resources>
    <bool name="is_light_theme">false</bool>
    <color name="background">#12112B</color>
    <color name="primary">#FFB454</color>
</resources>
