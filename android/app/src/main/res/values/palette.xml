<resources>
    <bool name="is_light_theme">true</bool>
    <color name="background">#FBF6F0</color>
    <color name="primary">#5A53A8</color>
</resources>
