import type { Language, Notification } from '#contract';

/** All that a notification may say, already in its language. Nothing about the crew is here. */
export interface Figures {
  code: string;
  trade: string;
  start: string;
  total: string;
  amount: string;
  refund: string;
  note: string;
  isRated: boolean;
  hasRefundAccount: boolean;
}

type NoticeText = { kind: Notification['kind'] } & Record<
  Language,
  (figures: Figures) => [title: string, body: string]
>;

const because = (label: string, note: string): string => (note ? ` ${label}: ${note}` : '');

export const noticeTexts = {
  submitted: {
    kind: 'booking',
    id: (it) => [
      'Pesanan diterima',
      `Kami sedang mencarikan tukang untuk pesanan ${it.code}. Belum ada yang perlu dibayar.`,
    ],
    en: (it) => [
      'Order received',
      `We are finding workers for order ${it.code}. There is nothing to pay yet.`,
    ],
  },
  confirmed: {
    kind: 'booking',
    id: (it) => [
      'Pesanan dikonfirmasi',
      `Pesanan ${it.code} dijadwalkan mulai ${it.start}. Silakan transfer ${it.total}, lalu unggah buktinya.`,
    ],
    en: (it) => [
      'Order confirmed',
      `Order ${it.code} is set to start on ${it.start}. Please transfer ${it.total} and upload the proof.`,
    ],
  },
  paymentVerified: {
    kind: 'payment',
    id: (it) => [
      'Pembayaran terverifikasi',
      `Pesanan ${it.code} sudah dibayar. Nomor telepon tukang kini bisa dilihat di pesanan.`,
    ],
    en: (it) => [
      'Payment verified',
      `Order ${it.code} is paid. You can now see your workers' phone numbers in the order.`,
    ],
  },
  latePaymentVerified: {
    kind: 'payment',
    id: (it) => [
      'Pembayaran terverifikasi',
      `Kami menerima ${it.amount} untuk pesanan ${it.code}, yang sudah dibatalkan.`,
    ],
    en: (it) => [
      'Payment verified',
      `We received ${it.amount} for order ${it.code}, which has been cancelled.`,
    ],
  },
  paymentRejected: {
    kind: 'payment',
    id: (it) => [
      'Bukti pembayaran ditolak',
      `Bukti untuk pesanan ${it.code} belum bisa kami terima.${because('Catatan', it.note)}`,
    ],
    en: (it) => [
      'Proof of payment rejected',
      `We could not accept the proof for order ${it.code}.${because('Note', it.note)}`,
    ],
  },
  rescheduled: {
    kind: 'booking',
    id: (it) => [
      'Jadwal berubah',
      `Pesanan ${it.code} kini dimulai ${it.start}.${because('Alasan', it.note)}`,
    ],
    en: (it) => [
      'New start date',
      `Order ${it.code} now starts on ${it.start}.${because('Reason', it.note)}`,
    ],
  },
  started: {
    kind: 'booking',
    id: (it) => [
      'Pekerjaan dimulai',
      `Pesanan ${it.code} mulai dikerjakan ${it.start}. Tandai selesai setelah Anda puas dengan hasilnya.`,
    ],
    en: (it) => [
      'Work has started',
      `Work on order ${it.code} began on ${it.start}. Mark it complete once you are happy with it.`,
    ],
  },
  completed: {
    kind: 'booking',
    id: (it) => [
      'Pekerjaan selesai',
      `Pesanan ${it.code} sudah selesai. ${it.isRated ? 'Terima kasih atas penilaian Anda.' : 'Bagaimana hasilnya? Beri nilai, ya.'}`,
    ],
    en: (it) => [
      'Job completed',
      `Order ${it.code} is complete. ${it.isRated ? 'Thank you for your rating.' : 'How did it go? Please rate the work.'}`,
    ],
  },
  cancelled: {
    kind: 'booking',
    id: (it) => [
      'Pesanan dibatalkan',
      `Pesanan ${it.code} telah dibatalkan.${because('Alasan', it.note)}`,
    ],
    en: (it) => [
      'Order cancelled',
      `Order ${it.code} has been cancelled.${because('Reason', it.note)}`,
    ],
  },
  refundDue: {
    kind: 'payment',
    id: (it) => [
      'Dana akan dikembalikan',
      `Kami akan mengembalikan ${it.refund} untuk pesanan ${it.code}.${it.hasRefundAccount ? '' : ' Isi rekening tujuannya di pesanan.'}`,
    ],
    en: (it) => [
      'A refund is due to you',
      `We will refund ${it.refund} for order ${it.code}.${it.hasRefundAccount ? '' : ' Open the order to give us your bank account.'}`,
    ],
  },
  refundSent: {
    kind: 'payment',
    id: (it) => [
      'Dana sudah dikembalikan',
      `Kami sudah mentransfer ${it.amount} untuk pesanan ${it.code}.${because('Referensi bank', it.note)}`,
    ],
    en: (it) => [
      'Refund sent',
      `We have transferred ${it.amount} for order ${it.code}.${because('Bank reference', it.note)}`,
    ],
  },
  newOrder: {
    kind: 'booking',
    id: (it) => [`Pesanan baru ${it.code}`, `${it.trade}, mulai ${it.start}, ${it.total}.`],
    en: (it) => [`New order ${it.code}`, `${it.trade}, from ${it.start}, ${it.total}.`],
  },
  proofArrived: {
    kind: 'payment',
    id: (it) => [
      'Bukti perlu diperiksa',
      `Ada bukti transfer ${it.amount} untuk pesanan ${it.code}.`,
    ],
    en: (it) => ['Proof to check', `A proof of ${it.amount} came in for order ${it.code}.`],
  },
  customerCancelled: {
    kind: 'booking',
    id: (it) => [
      'Dibatalkan pelanggan',
      `Pesanan ${it.code} (${it.trade}, ${it.start}) dibatalkan.`,
    ],
    en: (it) => [
      'Cancelled by the customer',
      `Order ${it.code} (${it.trade}, ${it.start}) is cancelled.`,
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

export type NoticeName = keyof typeof noticeTexts;
