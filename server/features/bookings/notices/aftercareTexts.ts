import { shorten } from '../../../basics/shorten';
import { because, type NoticeText } from './words';

/** A push shows no more than this, and the order has the rest. */
const quotedLength = 200;

export const aftercareTexts = {
  reportPosted: {
    kind: 'booking',
    id: (it) => [`Laporan pekerjaan ${it.code}${it.job}`, shorten(it.note, quotedLength)],
    en: (it) => [`Progress report on ${it.code}${it.job}`, shorten(it.note, quotedLength)],
  },
  problemAnswered: {
    kind: 'booking',
    id: (it) => ['Keluhan Anda sudah dijawab', because(`Pesanan ${it.code}`, it.note)],
    en: (it) => ['We have answered your problem', because(`Order ${it.code}`, it.note)],
  },
  revisitBooked: {
    kind: 'booking',
    id: (it) => [
      'Kunjungan ulang gratis',
      `Kami akan datang lagi pada ${it.start} tanpa biaya, dengan nomor pesanan ${it.code}.`,
      it.note,
    ],
    en: (it) => [
      'A free revisit',
      `We will come back on ${it.start} at no charge, as order ${it.code}.`,
      it.note,
    ],
  },
  problemReported: {
    kind: 'booking',
    id: (it) => ['Keluhan baru', `Pelanggan menyampaikan keluhan atas pesanan ${it.code}.`],
    en: (it) => ['Problem reported', `The customer reported a problem with order ${it.code}.`],
  },
  ratedLow: {
    kind: 'booking',
    id: (it) => [
      'Penilaian rendah',
      `Pesanan ${it.code} dinilai ${it.rating} dari 5. Mohon ditanggapi.`,
    ],
    en: (it) => ['A low rating', `Order ${it.code} was rated ${it.rating} of 5. Please answer it.`],
  },
  problemReopened: {
    kind: 'booking',
    id: (it) => [
      'Keluhan dibuka lagi',
      `Menurut pelanggan, masalah pada pesanan ${it.code} belum beres.`,
    ],
    en: (it) => ['Problem reopened', `The customer says that order ${it.code} is still not right.`],
  },
} satisfies Record<string, NoticeText>;
