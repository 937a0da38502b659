import { defineMessages } from '../defineMessages';

/** Dealing with a customer by phone and WhatsApp. `text` is written to her, in her language. */
export const phoneOrders = defineMessages({
  en: {
    answer: {
      acceptChange: 'Agreed by phone',
      declineChange: 'Declined by phone',
      title: { acceptChange: 'Record her agreement', declineChange: 'Record her refusal' },
      message:
        'Only if the customer has told you so herself. The timeline will show your name, and she is notified.',
      submit: 'Record',
    },
    problem: {
      report: 'Record a problem reported by phone',
      message: 'Write it down as the customer told it. She can read it on her order.',
      sent: 'Problem recorded',
      recordedBy: 'By phone, recorded by {{name}}',
    },
    send: {
      quote: 'Send the quote by WhatsApp',
      payment: 'Send payment details by WhatsApp',
      change: 'Send by WhatsApp',
    },
    text: {
      greeting: 'Hello {{name}},',
      quote: 'Here are the details of your Renovasi order {{code}}.',
      unconfirmed: 'There is nothing to pay until we have confirmed the order.',
      address: 'Address',
      jobs: 'Work',
      dueNow: 'Due now for order {{code}}: {{amount}}',
      dates: 'Dates',
      dueOnCompletion: 'Due for order {{code}} when the work is done: {{amount}}',
      dueLater: 'The remaining {{amount}} is due when the work is done.',
      transferTo: 'Please transfer to',
      holder: 'in the name of {{holder}}',
      note: 'Put {{code}} in the transfer note, then send us the proof.',
      change: 'We propose a change to order {{code}}.',
      reason: 'Reason: {{reason}}',
      answer: 'Nothing changes unless you agree. Please reply here or call us.',
    },
  },
  id: {
    answer: {
      acceptChange: 'Setuju lewat telepon',
      declineChange: 'Menolak lewat telepon',
      title: { acceptChange: 'Catat persetujuan', declineChange: 'Catat penolakan' },
      message:
        'Hanya jika pelanggan sendiri yang menyampaikannya. Nama Anda tercantum di riwayat, dan pelanggan diberi tahu.',
      submit: 'Catat',
    },
    problem: {
      report: 'Catat keluhan lewat telepon',
      message: 'Tulis sesuai yang disampaikan pelanggan. Ia bisa membacanya di pesanannya.',
      sent: 'Keluhan dicatat',
      recordedBy: 'Lewat telepon, dicatat oleh {{name}}',
    },
    send: {
      quote: 'Kirim penawaran lewat WhatsApp',
      payment: 'Kirim info pembayaran lewat WhatsApp',
      change: 'Kirim lewat WhatsApp',
    },
    text: {
      greeting: 'Halo {{name}},',
      quote: 'Berikut rincian pesanan Renovasi Anda, {{code}}.',
      unconfirmed: 'Belum ada yang perlu dibayar sebelum pesanan kami konfirmasi.',
      address: 'Alamat',
      jobs: 'Pekerjaan',
      dueNow: 'Yang perlu dibayar sekarang untuk pesanan {{code}}: {{amount}}',
      dates: 'Jadwal',
      dueOnCompletion: 'Sisa pesanan {{code}}, dibayar setelah pekerjaan selesai: {{amount}}',
      dueLater: 'Sisanya, {{amount}}, dibayar setelah pekerjaan selesai.',
      transferTo: 'Silakan transfer ke',
      holder: 'a.n. {{holder}}',
      note: 'Tulis {{code}} di berita transfer, lalu kirimkan buktinya kepada kami.',
      change: 'Kami mengusulkan perubahan untuk pesanan {{code}}.',
      reason: 'Alasan: {{reason}}',
      answer:
        'Tidak ada yang berubah sebelum Anda setuju. Silakan balas di sini atau telepon kami.',
    },
  },
});
