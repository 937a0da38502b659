import { defineMessages } from '../defineMessages';

export const navigation = defineMessages({
  en: {
    Home: 'Home',
    Orders: 'Orders',
    Consult: 'Consult',
    Queue: 'Queue',
    Mine: 'Mine',
    Board: 'Bookings',
    Schedule: 'Schedule',
    Catalogue: 'Catalogue',
    Business: 'Business',
    Profile: 'Profile',
    bell: { withUnread: 'Notifications, {{unread}} new', markAllRead: 'Mark all as read' },
    needsUpdate: 'Needs an app update',
    broken: {
      title: 'This screen could not be shown',
      message:
        'Your orders and messages are safe. Try again, and update the app if this keeps happening.',
    },
  },
  id: {
    Home: 'Beranda',
    Orders: 'Pesanan',
    Consult: 'Konsultasi',
    Queue: 'Antrean',
    Mine: 'Chat saya',
    Board: 'Pesanan',
    Schedule: 'Jadwal',
    Catalogue: 'Katalog',
    Business: 'Usaha',
    Profile: 'Profil',
    bell: { withUnread: 'Notifikasi, {{unread}} baru', markAllRead: 'Tandai semua sudah dibaca' },
    needsUpdate: 'Perlu aplikasi terbaru',
    broken: {
      title: 'Layar ini tidak bisa ditampilkan',
      message: 'Pesanan dan chat Anda aman. Coba lagi, dan perbarui aplikasi jika masih terjadi.',
    },
  },
});
