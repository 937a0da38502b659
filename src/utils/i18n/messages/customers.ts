import { defineMessages } from '../defineMessages';

export const customers = defineMessages({
  en: {
    title: 'Customers',
    purpose: 'Move an account to a new number, or block it.',
    search: 'Search by name or number',
    empty: 'No customers yet',
    nameless: 'No name yet',
    blocked: 'Blocked',
    history: 'Changes',
    changes: {
      moved: 'Moved from {{phone}} by {{who}}',
      movedBySelf: 'Changed from {{phone}} by the customer',
      blocked: 'Blocked by {{who}}',
      unblocked: 'Unblocked by {{who}}',
    },
    move: {
      title: 'Move to a new number',
      message:
        'Whoever holds the new number gets the account of {{name}}, so first make sure who is asking. Every device is signed out, and all operators are told.',
      confirm: 'Move account',
      done: 'The account has been moved',
    },
    block: {
      title: 'Block',
      question: 'Block {{name}}?',
      message:
        'Unpaid orders are cancelled, and no new order or consultation can be made. Paid work and refunds go on.',
      done: 'The customer is blocked',
    },
    unblock: {
      title: 'Unblock',
      question: 'Unblock {{name}}?',
      message: 'Ordering and consulting open again. Cancelled orders stay cancelled.',
      done: 'The customer is unblocked',
    },
  },
  id: {
    title: 'Pelanggan',
    purpose: 'Pindahkan akun pelanggan ke nomor baru, atau blokir.',
    search: 'Cari nama atau nomor HP',
    empty: 'Belum ada pelanggan',
    nameless: 'Belum ada nama',
    blocked: 'Diblokir',
    history: 'Riwayat perubahan',
    changes: {
      moved: 'Dipindahkan dari {{phone}} oleh {{who}}',
      movedBySelf: 'Diganti sendiri dari {{phone}}',
      blocked: 'Diblokir oleh {{who}}',
      unblocked: 'Blokir dibuka oleh {{who}}',
    },
    move: {
      title: 'Pindahkan ke nomor baru',
      message:
        'Pemegang nomor baru akan menguasai akun {{name}}, jadi pastikan dulu siapa yang meminta. Akun keluar dari semua perangkat, dan semua operator diberi tahu.',
      confirm: 'Pindahkan akun',
      done: 'Akun sudah dipindahkan',
    },
    block: {
      title: 'Blokir',
      question: 'Blokir {{name}}?',
      message:
        'Pesanan yang belum dibayar dibatalkan, dan ia tidak bisa memesan atau memulai konsultasi lagi. Pekerjaan yang sudah dibayar dan pengembalian dana tetap berjalan.',
      done: 'Pelanggan sudah diblokir',
    },
    unblock: {
      title: 'Buka blokir',
      question: 'Buka blokir {{name}}?',
      message: 'Ia bisa memesan dan berkonsultasi lagi. Pesanan yang sudah batal tetap batal.',
      done: 'Blokir sudah dibuka',
    },
  },
});
