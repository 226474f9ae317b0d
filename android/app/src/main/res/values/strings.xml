<resources>
    <string name="app_name">Sunstep</string>
    <string name="channel_name">Alarm notifications</string>
    <string name="channel_description">Alarms cannot ring while this is off</string>
    <string name="ring_title">Time to get up</string>
    <string name="ring_title_test">Test alarm</string>
    <string name="ring_text">Tap, then walk to stop the alarm</string>
    <string name="ring_text_locked">Unlock your phone, then walk to stop the alarm</string>
</resources>
