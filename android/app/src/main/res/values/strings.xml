<resources>
    <string name="app_name" translatable="false">Renovasi</string>
    <string name="notification_channel_name">Orders and messages</string>
    <string name="notification_channel_description">Changes to your orders, payment decisions and new chat messages</string>
</resources>
