<!-- Nothing goes to a cloud backup. A direct transfer to a new phone may carry the alarms. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="device_sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- The new phone must show its own permission prompt. -->
        <exclude domain="device_sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
