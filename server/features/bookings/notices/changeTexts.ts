import { because, whatIsDue, type NoticeText } from './words';

export const changeTexts = {
  changeProposed: {
    kind: 'booking',
    id: (it) => [
      'Ada usulan perubahan',
      `Total pesanan ${it.code} akan menjadi ${it.amount}, selesai ${it.end}. Tidak ada yang berubah sebelum Anda setuju.`,
      because('Alasan', it.note),
    ],
    en: (it) => [
      'A change is proposed',
      `Order ${it.code} would come to ${it.amount} and end on ${it.end}. Nothing changes unless you agree.`,
      because('Reason', it.note),
    ],
  },
  changeAccepted: {
    kind: 'booking',
    id: (it) => [
      'Permintaan Anda disetujui',
      `Total pesanan ${it.code} kini ${it.total}, selesai ${it.end}.`,
      whatIsDue.id(it),
    ],
    en: (it) => [
      'Your request is accepted',
      `Order ${it.code} now comes to ${it.total} and ends on ${it.end}.`,
      whatIsDue.en(it),
    ],
  },
  changeDeclined: {
    kind: 'booking',
    id: (it) => [
      'Permintaan belum bisa dipenuhi',
      `Pesanan ${it.code} tetap seperti semula.`,
      because('Alasan', it.note),
    ],
    en: (it) => [
      'We cannot make that change',
      `Order ${it.code} stays as it was.`,
      because('Reason', it.note),
    ],
  },
  agreedByPhone: {
    kind: 'booking',
    id: (it) => [
      'Persetujuan Anda dicatat',
      `Anda menyetujui perubahan lewat telepon. Total pesanan ${it.code} kini ${it.total}, selesai ${it.end}.`,
      whatIsDue.id(it),
      'Jika ini keliru, hubungi tim kami.',
    ],
    en: (it) => [
      'Your agreement is recorded',
      `You agreed to a change by phone. Order ${it.code} now comes to ${it.total} and ends on ${it.end}.`,
      whatIsDue.en(it),
      'If that is wrong, contact support.',
    ],
  },
  declinedByPhone: {
    kind: 'booking',
    id: (it) => [
      'Jawaban Anda dicatat',
      `Anda menolak perubahan lewat telepon. Pesanan ${it.code} tetap seperti semula.`,
    ],
    en: (it) => [
      'Your answer is recorded',
      `You declined a change by phone. Order ${it.code} stays as it was.`,
    ],
  },
  changeWithdrawn: {
    kind: 'booking',
    id: (it) => ['Usulan perubahan ditarik', `Pesanan ${it.code} tetap seperti semula.`],
    en: (it) => ['A proposal was withdrawn', `Order ${it.code} stays as it was.`],
  },
  customerProposed: {
    kind: 'booking',
    id: (it) => [
      'Pelanggan meminta perubahan',
      `Total pesanan ${it.code} akan menjadi ${it.amount}, selesai ${it.end}.`,
    ],
    en: (it) => [
      'The customer asks for a change',
      `Order ${it.code} would come to ${it.amount} and end on ${it.end}.`,
    ],
  },
  customerAccepted: {
    kind: 'booking',
    id: (it) => [
      'Perubahan disetujui',
      `Total pesanan ${it.code} kini ${it.total}, selesai ${it.end}.`,
    ],
    en: (it) => [
      'A change was accepted',
      `Order ${it.code} now comes to ${it.total} and ends on ${it.end}.`,
    ],
  },
  customerDeclined: {
    kind: 'booking',
    id: (it) => ['Perubahan ditolak', `Pelanggan menolak usulan untuk pesanan ${it.code}.`],
    en: (it) => [
      'A change was declined',
      `The customer declined the proposal for order ${it.code}.`,
    ],
  },
  customerWithdrew: {
    kind: 'booking',
    id: (it) => ['Permintaan ditarik', `Pelanggan menarik permintaannya untuk pesanan ${it.code}.`],
    en: (it) => [
      'A request was withdrawn',
      `The customer withdrew her request for order ${it.code}.`,
    ],
  },
  changeOvertaken: {
    kind: 'booking',
    id: (it) => [
      'Usulan perubahan tidak berlaku lagi',
      `Keadaan pesanan ${it.code} sudah berubah, jadi usulan yang menunggu gugur.`,
    ],
    en: (it) => [
      'A proposal has lapsed',
      `Order ${it.code} has moved on, so the proposal that was waiting no longer applies.`,
    ],
  },
} satisfies Record<string, NoticeText>;
