import { isLowRating } from '#contract';

import { because, whatIsDue, type NoticeText } from './words';

export const orderTexts = {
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
      it.nextStep === 'chooseNewDate'
        ? `Tukang untuk pesanan ${it.code} sudah ada.`
        : `Pesanan ${it.code} dijadwalkan mulai ${it.start}.`,
      whatIsDue.id(it),
    ],
    en: (it) => [
      'Order confirmed',
      it.nextStep === 'chooseNewDate'
        ? `We have found workers for order ${it.code}.`
        : `Order ${it.code} is set to start on ${it.start}.`,
      whatIsDue.en(it),
    ],
  },
  rescheduled: {
    kind: 'booking',
    id: (it) => [
      'Jadwal berubah',
      `Pesanan ${it.code}${it.job} kini dimulai ${it.start}.`,
      it.dueNow && whatIsDue.id(it),
      because('Alasan', it.note),
    ],
    en: (it) => [
      'New start date',
      `Order ${it.code}${it.job} now starts on ${it.start}.`,
      it.dueNow && whatIsDue.en(it),
      because('Reason', it.note),
    ],
  },
  started: {
    kind: 'booking',
    id: (it) => [
      'Pekerjaan dimulai',
      `Pesanan ${it.code}${it.job} mulai dikerjakan hari ini, dan dijadwalkan selesai ${it.end}.`,
    ],
    en: (it) => [
      'Work has started',
      `Work on order ${it.code}${it.job} began today, and is planned until ${it.end}.`,
    ],
  },
  crewChanged: {
    kind: 'booking',
    id: (it) => [
      'Tukang Anda berubah',
      it.crew
        ? `Pesanan ${it.code}${it.job} kini dikerjakan oleh ${it.crew}.`
        : `Kami sedang mencarikan tukang lain untuk pesanan ${it.code}${it.job}.`,
    ],
    en: (it) => [
      'Your workers have changed',
      it.crew
        ? `Order ${it.code}${it.job} is now with ${it.crew}.`
        : `We are finding other workers for order ${it.code}${it.job}.`,
    ],
  },
  daysRestaffed: {
    kind: 'booking',
    id: (it) => [
      'Tukang Anda berubah',
      it.start === it.end ? `Pada ${it.start},` : `Pada ${it.start} sampai ${it.end},`,
      it.crew
        ? `pesanan ${it.code}${it.job} dikerjakan oleh ${it.crew}.`
        : `tukang untuk pesanan ${it.code}${it.job} berhalangan, dan belum ada penggantinya.`,
    ],
    en: (it) => [
      'Your workers have changed',
      it.start === it.end ? `On ${it.start},` : `From ${it.start} to ${it.end},`,
      it.crew
        ? `order ${it.code}${it.job} is with ${it.crew}.`
        : `the worker for order ${it.code}${it.job} cannot come, and there is no stand-in yet.`,
    ],
  },
  jobExtended: {
    kind: 'booking',
    id: (it) => [
      'Tambahan hari tanpa biaya',
      `Pesanan ${it.code}${it.job} kini dikerjakan sampai ${it.end}, tanpa biaya tambahan.`,
      because('Alasan', it.note),
    ],
    en: (it) => [
      'Extra days at no charge',
      `Order ${it.code}${it.job} now runs until ${it.end}, at no extra charge.`,
      because('Reason', it.note),
    ],
  },
  jobFinished: {
    kind: 'booking',
    id: (it) => [
      'Tukang sudah selesai bekerja',
      `Pekerjaan pesanan ${it.code}${it.job} sudah rampung. Silakan periksa hasilnya.`,
      it.dueNow && whatIsDue.id(it),
    ],
    en: (it) => [
      'A job is finished',
      `The work on order ${it.code}${it.job} is finished. Please check it.`,
      it.dueNow && whatIsDue.en(it),
    ],
  },
  labourExplained: {
    kind: 'booking',
    id: (it) => [
      'Tentang hari kerja pesanan Anda',
      `Pesanan ${it.code} dikerjakan dengan hari kerja lebih sedikit dari yang dipesan.`,
      because('Alasan', it.note),
    ],
    en: (it) => [
      'About the days worked',
      `Order ${it.code} took fewer days of labour than were ordered.`,
      because('Reason', it.note),
    ],
  },
  completed: {
    kind: 'booking',
    id: (it) => [
      'Pekerjaan selesai',
      `Pesanan ${it.code} sudah selesai.`,
      whatIsDue.id(it),
      it.rating === null
        ? 'Bagaimana hasilnya? Beri nilai, ya.'
        : isLowRating(it.rating)
          ? 'Maaf, hasilnya belum memuaskan. Kami akan menindaklanjutinya.'
          : 'Terima kasih atas penilaian Anda.',
    ],
    en: (it) => [
      'Job completed',
      `Order ${it.code} is complete.`,
      whatIsDue.en(it),
      it.rating === null
        ? 'How did it go? Please rate the work.'
        : isLowRating(it.rating)
          ? 'We are sorry that it fell short, and will get back to you.'
          : 'Thank you for your rating.',
    ],
  },
  cancelled: {
    kind: 'booking',
    id: (it) => [
      'Pesanan dibatalkan',
      `Pesanan ${it.code} telah dibatalkan.`,
      it.dueNow && `Masih ada tagihan ${it.dueNow} untuk pekerjaan yang sudah dilakukan.`,
      because('Alasan', it.note),
    ],
    en: (it) => [
      'Order cancelled',
      `Order ${it.code} has been cancelled.`,
      it.dueNow && `${it.dueNow} is still due for the work that was done.`,
      because('Reason', it.note),
    ],
  },
  newOrder: {
    kind: 'booking',
    id: (it) => [`Pesanan baru ${it.code}`, `${it.trade}, mulai ${it.start}, ${it.total}.`],
    en: (it) => [`New order ${it.code}`, `${it.trade}, from ${it.start}, ${it.total}.`],
  },
  customerRescheduled: {
    kind: 'booking',
    id: (it) => [
      'Pelanggan memilih tanggal baru',
      `Pesanan ${it.code} (${it.trade}) kini dimulai ${it.start}.`,
    ],
    en: (it) => [
      'The customer chose a new date',
      `Order ${it.code} (${it.trade}) now starts on ${it.start}.`,
    ],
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
} satisfies Record<string, NoticeText>;
