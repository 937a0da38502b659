import type { NoticeText } from '../notices/words';

export const deliveryTexts = {
  deliveryDated: {
    kind: 'booking',
    id: (it) => [
      'Jadwal pengiriman material',
      `Material pesanan ${it.code} dikirim pada ${it.delivery}.`,
    ],
    en: (it) => [
      'Delivery date',
      `Materials for order ${it.code} will be delivered on ${it.delivery}.`,
    ],
  },
  delivered: {
    kind: 'booking',
    id: (it) => [
      'Material sudah diantar',
      `Material pesanan ${it.code} sudah diantar ke alamat Anda.`,
    ],
    en: (it) => [
      'Materials delivered',
      `Materials for order ${it.code} have been delivered to your address.`,
    ],
  },
  deliveryUndone: {
    kind: 'booking',
    id: (it) => [
      'Ralat pengiriman',
      `Maaf, kami keliru menandai material pesanan ${it.code} sudah diantar.`,
    ],
    en: (it) => [
      'A correction',
      `Sorry, we marked materials for order ${it.code} as delivered by mistake.`,
    ],
  },
} satisfies Record<string, NoticeText>;
