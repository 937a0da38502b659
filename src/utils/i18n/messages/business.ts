import { defineMessages } from '../defineMessages';

export const business = defineMessages({
  en: {
    review: {
      title: 'This has just been changed',
      unsaved: 'Your change has not been saved.',
      change: '{{label}}: {{before}} → {{after}}',
      nothing: 'none',
      continue: 'Review and continue',
    },
    money: 'Money',
    service: 'Service',
    noCity: 'None yet. Customers cannot book.',
    bank: {
      title: 'Bank account',
      missing: 'Not set. Bookings cannot be confirmed without it.',
      changed: 'Set by {{who}}, {{when}}',
      message:
        'Customers transfer their payments here, so check every digit. Every operator is notified when it changes.',
    },
    support: {
      title: 'Support contact',
      missing: 'Not set. Customers have no number to call.',
      message: 'Customers reach this number from every order. Use one that has WhatsApp.',
    },
    export: {
      title: 'Export for bookkeeping',
      purpose: 'Bookings and payments, as a CSV file for Excel',
      message: 'The bookings and payments in this period, as a CSV file that opens in Excel.',
      period: 'Period',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      from: 'First day',
      to: 'Last day',
      submit: 'Save CSV',
      saved: 'The file was saved',
    },
  },
  id: {
    review: {
      title: 'Data ini baru saja diubah',
      unsaved: 'Perubahan Anda belum disimpan.',
      change: '{{label}}: {{before}} → {{after}}',
      nothing: 'kosong',
      continue: 'Periksa dan lanjutkan',
    },
    money: 'Keuangan',
    service: 'Layanan',
    noCity: 'Belum ada. Pelanggan belum bisa memesan.',
    bank: {
      title: 'Rekening bank',
      missing: 'Belum diisi. Tanpa ini pesanan tidak bisa dikonfirmasi.',
      changed: 'Diisi oleh {{who}}, {{when}}',
      message:
        'Pelanggan mentransfer pembayaran ke sini, jadi periksa tiap angkanya. Semua operator diberi tahu jika ada perubahan.',
    },
    support: {
      title: 'Kontak bantuan',
      missing: 'Belum diisi. Pelanggan tidak tahu harus menghubungi siapa.',
      message:
        'Pelanggan menghubungi nomor ini dari halaman pesanan. Gunakan nomor yang punya WhatsApp.',
    },
    export: {
      title: 'Ekspor untuk pembukuan',
      purpose: 'Pesanan dan pembayaran, sebagai CSV untuk Excel',
      message:
        'Pesanan dan pembayaran pada rentang ini, sebagai berkas CSV yang bisa dibuka di Excel.',
      period: 'Periode',
      thisMonth: 'Bulan ini',
      lastMonth: 'Bulan lalu',
      from: 'Dari tanggal',
      to: 'Sampai tanggal',
      submit: 'Simpan CSV',
      saved: 'Berkas tersimpan',
    },
  },
});
