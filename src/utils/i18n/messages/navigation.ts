import { defineMessages } from '../defineMessages';

export const navigation = defineMessages({
  en: {
    Home: 'Home',
    Orders: 'Orders',
    Consult: 'Consult',
    Queue: 'Queue',
    Mine: 'Mine',
    Board: 'Bookings',
    Catalogue: 'Catalogue',
    Business: 'Business',
    Profile: 'Profile',
  },
  id: {
    Home: 'Beranda',
    Orders: 'Pesanan',
    Consult: 'Konsultasi',
    Queue: 'Antrean',
    Mine: 'Chat saya',
    Board: 'Pesanan',
    Catalogue: 'Katalog',
    Business: 'Usaha',
    Profile: 'Profil',
  },
});
