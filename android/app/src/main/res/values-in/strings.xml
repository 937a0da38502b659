<resources>
    <string name="notification_channel_name">Pesanan dan pesan</string>
    <string name="notification_channel_description">Perubahan pesanan, hasil pemeriksaan pembayaran, dan pesan baru</string>
</resources>
