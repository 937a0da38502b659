import { defineMessages } from '../defineMessages';

export const business = defineMessages({
  en: {
    review: {
      title: 'This has just been changed',
      check: 'Check the new values before you save.',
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
    deposit: {
      title: 'Deposit',
      off: 'Off. Customers pay in full before work starts.',
      terms: '{{percent}}% on orders from {{from}}',
      message:
        'The customer pays the deposit before work starts, and the rest when it is finished. Orders already submitted keep their terms.',
      ask: 'Take a deposit',
      percent: 'Share of the total',
      from: 'On orders from',
      fromHint: 'Smaller orders are paid in full. Enter 0 for every order.',
    },
    support: {
      title: 'Support contact',
      missing: 'Not set. Customers have no number to call.',
      message: 'Customers reach this number from every order. Use one that has WhatsApp.',
    },
    export: {
      title: 'Export for bookkeeping',
      purpose: 'Bookings and the ledger, for Excel or as CSV',
      message: 'The bookings of this period, and every movement of money in it.',
      period: 'Period',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      from: 'First day',
      to: 'Last day',
      format: 'File type',
      as: { xlsx: 'Excel', csv: 'CSV' },
      submit: 'Save file',
      saved: 'The file was saved',
    },
  },
  id: {
    review: {
      title: 'Data ini baru saja diubah',
      check: 'Periksa data barunya sebelum menyimpan.',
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
    deposit: {
      title: 'Uang muka (DP)',
      off: 'Tidak aktif. Pelanggan melunasi sebelum pekerjaan dimulai.',
      terms: '{{percent}}% untuk pesanan mulai {{from}}',
      message:
        'Pelanggan membayar DP sebelum pekerjaan dimulai, dan sisanya setelah selesai. Pesanan yang sudah masuk tidak berubah.',
      ask: 'Pakai uang muka',
      percent: 'Persentase dari total',
      from: 'Untuk pesanan mulai',
      fromHint: 'Pesanan yang lebih kecil dibayar penuh. Isi 0 untuk semua pesanan.',
    },
    support: {
      title: 'Kontak bantuan',
      missing: 'Belum diisi. Pelanggan tidak tahu harus menghubungi siapa.',
      message:
        'Pelanggan menghubungi nomor ini dari halaman pesanan. Gunakan nomor yang punya WhatsApp.',
    },
    export: {
      title: 'Ekspor untuk pembukuan',
      purpose: 'Pesanan dan catatan keuangan, untuk Excel atau CSV',
      message: 'Pesanan pada rentang ini, beserta semua transaksinya.',
      period: 'Periode',
      thisMonth: 'Bulan ini',
      lastMonth: 'Bulan lalu',
      from: 'Dari tanggal',
      to: 'Sampai tanggal',
      format: 'Jenis berkas',
      as: { xlsx: 'Excel', csv: 'CSV' },
      submit: 'Simpan berkas',
      saved: 'Berkas tersimpan',
    },
  },
});
