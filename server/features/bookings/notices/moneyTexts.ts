import { because, whatIsDue, type NoticeText } from './words';

export const moneyTexts = {
  paymentVerified: {
    kind: 'payment',
    id: (it) => [
      'Pembayaran terverifikasi',
      `Terima kasih, kami menerima ${it.amount} untuk pesanan ${it.code}${it.status === 'cancelled' ? ', yang sudah dibatalkan' : ''}.`,
      it.status === 'paid' ? 'Nomor telepon tukang kini bisa dilihat di pesanan.' : '',
      whatIsDue.id(it),
    ],
    en: (it) => [
      'Payment verified',
      `Thank you, we received ${it.amount} for order ${it.code}${it.status === 'cancelled' ? ', which has been cancelled' : ''}.`,
      it.status === 'paid' ? "You can now see your workers' phone numbers in the order." : '',
      whatIsDue.en(it),
    ],
  },
  partReceived: {
    kind: 'payment',
    id: (it) => [
      'Sebagian pembayaran diterima',
      `Terima kasih, kami menerima ${it.amount} untuk pesanan ${it.code}.`,
      whatIsDue.id(it),
      because('Catatan', it.note),
    ],
    en: (it) => [
      'Part payment received',
      `Thank you, we received ${it.amount} for order ${it.code}.`,
      whatIsDue.en(it),
      because('Note', it.note),
    ],
  },
  paymentRejected: {
    kind: 'payment',
    id: (it) => [
      'Bukti pembayaran ditolak',
      `Bukti untuk pesanan ${it.code} belum bisa kami terima.`,
      because('Catatan', it.note),
    ],
    en: (it) => [
      'Proof of payment rejected',
      `We could not accept the proof for order ${it.code}.`,
      because('Note', it.note),
    ],
  },
  paymentCorrected: {
    kind: 'payment',
    id: (it) => [
      'Jumlah pembayaran dikoreksi',
      `Satu pembayaran untuk pesanan ${it.code} kini tercatat ${it.amount}.`,
      whatIsDue.id(it),
      because('Alasan', it.note),
    ],
    en: (it) => [
      'Payment corrected',
      `A payment for order ${it.code} is now recorded as ${it.amount}.`,
      whatIsDue.en(it),
      because('Reason', it.note),
    ],
  },
  credited: {
    kind: 'payment',
    id: (it) => [
      'Anda mendapat potongan',
      `Tagihan pesanan ${it.code} kami kurangi ${it.amount}.`,
      whatIsDue.id(it),
      because('Alasan', it.note),
    ],
    en: (it) => [
      'You have been given a credit',
      `We have taken ${it.amount} off order ${it.code}.`,
      whatIsDue.en(it),
      because('Reason', it.note),
    ],
  },
  entryCorrected: {
    kind: 'payment',
    id: (it) => [
      'Rincian pembayaran dikoreksi',
      `Satu catatan pada pesanan ${it.code} kami koreksi menjadi ${it.amount}.`,
      whatIsDue.id(it),
      because('Alasan', it.note),
    ],
    en: (it) => [
      'Statement corrected',
      `We have corrected an entry on order ${it.code} to ${it.amount}.`,
      whatIsDue.en(it),
      because('Reason', it.note),
    ],
  },
  startsTomorrowUnpaid: {
    kind: 'payment',
    id: (it) => [
      'Pesanan Anda dimulai besok',
      `Tukang untuk pesanan ${it.code} siap mulai ${it.start} setelah pembayaran masuk.`,
      whatIsDue.id(it),
    ],
    en: (it) => [
      'Your order starts tomorrow',
      `The workers for order ${it.code} can start on ${it.start} once it is paid.`,
      whatIsDue.en(it),
    ],
  },
  startPassedUnpaid: {
    kind: 'booking',
    id: (it) => ['Pilih tanggal baru', `Pesanan ${it.code} belum dibayar.`, whatIsDue.id(it)],
    en: (it) => ['Choose a new date', `Order ${it.code} has not been paid.`, whatIsDue.en(it)],
  },
  bankAccountChanged: {
    kind: 'payment',
    id: (it) => [
      'Rekening pembayaran berubah',
      `Sebelum transfer untuk pesanan ${it.code}, lihat rekening yang baru di pesanan. Jangan transfer ke rekening lama.`,
    ],
    en: (it) => [
      'Our bank account has changed',
      `Before you transfer for order ${it.code}, open it for the new account. Do not use the old one.`,
    ],
  },
  refundDue: {
    kind: 'payment',
    id: (it) => [
      'Dana akan dikembalikan',
      `Kami akan mengembalikan ${it.refund} untuk pesanan ${it.code}.`,
      it.hasRefundAccount ? '' : 'Isi rekening tujuannya di pesanan.',
    ],
    en: (it) => [
      'A refund is due to you',
      `We will refund ${it.refund} for order ${it.code}.`,
      it.hasRefundAccount ? '' : 'Open the order to give us your bank account.',
    ],
  },
  refundAccountEntered: {
    kind: 'payment',
    id: (it) => [
      'Rekening pengembalian dicatat',
      `Kami mencatat rekening untuk pengembalian dana pesanan ${it.code}. Mohon periksa di pesanan.`,
    ],
    en: (it) => [
      'Refund account entered',
      `We have entered an account for the refund of order ${it.code}. Please check it in the order.`,
    ],
  },
  refundSent: {
    kind: 'payment',
    id: (it) => [
      'Dana sudah dikembalikan',
      `Kami sudah mentransfer ${it.amount} untuk pesanan ${it.code}.`,
      it.refund && `Sisa ${it.refund} akan menyusul.`,
      because('Referensi bank', it.note),
    ],
    en: (it) => [
      'Refund sent',
      `We have transferred ${it.amount} for order ${it.code}.`,
      it.refund && `The remaining ${it.refund} will follow.`,
      because('Bank reference', it.note),
    ],
  },
  proofArrived: {
    kind: 'payment',
    id: (it) => [
      'Bukti perlu diperiksa',
      `Ada bukti transfer untuk pesanan ${it.code}.`,
      it.dueNow && `Tagihannya ${it.dueNow}.`,
    ],
    en: (it) => [
      'Proof to check',
      `A proof came in for order ${it.code}.`,
      it.dueNow && `${it.dueNow} is due.`,
    ],
  },
  refundAccountGiven: {
    kind: 'payment',
    id: (it) => [
      'Rekening pengembalian diisi',
      `Pelanggan mengisi rekening pengembalian dana untuk pesanan ${it.code}.`,
    ],
    en: (it) => [
      'Refund account given',
      `The customer gave an account for the refund of order ${it.code}.`,
    ],
  },
} satisfies Record<string, NoticeText>;
