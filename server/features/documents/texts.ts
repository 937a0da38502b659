import type { Language } from '#contract';

const count = (number: number, word: string): string =>
  `${number} ${word}${number === 1 ? '' : 's'}`;

const en = {
  kinds: { quote: 'Quote', invoice: 'Invoice', receipt: 'Receipt' },
  addressee: { quote: 'Prepared for', invoice: 'Billed to', receipt: 'Received from' },
  number: 'No.',
  date: 'Date',
  work: 'Work and site',
  deletedCustomer: 'Deleted account',
  inWords: 'In words',
  asOf: (date: string) => `Issued electronically, as things stood on ${date}.`,
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,

  stamps: {
    draft: 'Draft',
    unconfirmed: 'Not confirmed yet',
    cancelled: 'Order cancelled',
    replaced: 'Replaced by a revision',
    withdrawn: 'Withdrawn',
    depositPaid: 'Deposit paid',
    partlyPaid: 'Partly paid',
    paid: 'Paid in full',
    noCharge: 'No charge',
  },

  item: 'Description',
  quantity: 'Quantity',
  unitPrice: 'Unit price',
  amount: 'Amount',
  labour: 'Labour',
  materials: 'Materials',
  premium: 'Premium service',
  crew: (workers: number, days: number) => `${count(workers, 'worker')} × ${count(days, 'day')}`,
  extraDays: (days: number) => `includes ${count(days, 'extra day')} at no charge`,
  alongside: 'Alongside the job before',
  afterWaiting: (days: number) => `After a wait of ${count(days, 'day')}`,

  fee: 'Service fee',
  total: 'Total',
  estimate: 'Estimated total',
  credit: 'Credit',
  adjustment: 'Adjustment',
  billed: 'Amount billed',
  received: 'Received',
  refunded: 'Refunded',
  balance: 'Balance to pay',
  dueNow: 'Due now',
  dueLater: 'Due when the work is finished',
  refundDue: 'Refund due to you',
  amountReceived: 'Amount received',
  amountKept: 'Amount received, less refunds',
  stillToRefund: (amount: string) => `Of this, ${amount} is still to be refunded to you.`,
  thenLater: (amount: string) => `Another ${amount} is due when the work is finished.`,

  payments: 'Payments',
  movements: { transfer: 'Transfer received', cash: 'Cash received', refund: 'Refund sent' },
  reversal: (label: string) => `Reversed: ${label}`,
  reference: (reference: string) => `Reference ${reference}`,

  howToPay: 'How to pay',
  transfer: (bank: string, number: string, holder: string, code: string) =>
    `Transfer to ${bank} ${number}, held by ${holder}.\nWrite ${code} in the transfer note, then upload the proof in the app.`,
  terms: 'Payment terms',
  payAtOnce: 'Nothing is due until the order is confirmed. It is then paid before work starts.',
  payDeposit: (percent: number, deposit: string, rest: string) =>
    `Nothing is due until the order is confirmed. A ${percent}% deposit of ${deposit} is then due before work starts, and ${rest} when it is finished.`,
  warranty: 'Warranty',
  warrantyFromEnd: (days: number) => `${count(days, 'day')} from when the order is completed.`,
  warrantyUntil: (days: number, date: string) => `${count(days, 'day')}, until ${date}.`,
  notes: 'Notes',
  wasCancelled: 'This order was cancelled. The lines above are what had been ordered.',
  proofWaits: 'A proof of payment is being checked, and is not counted here.',
  changeWaits: 'A proposed change is waiting for an answer, and is not included here.',
  revisit: (code: string) => `A revisit at no charge, for order ${code}.`,
  duration: 'Duration',
  workDays: (days: number, waitDays: number) =>
    `${count(days, 'work day')}${waitDays > 0 ? `, plus ${count(waitDays, 'day')} of waiting` : ''}.`,
  sizes: 'Measurements',
  prices: 'Prices',
  planPrices:
    'These are the prices of the date above. An order takes those of the day it is placed.',
  planBooked: 'This plan has an order, whose own document says what is due.',
  planVoid: 'This plan can no longer be booked.',
};

export type Texts = typeof en;

const id: Texts = {
  kinds: { quote: 'Penawaran', invoice: 'Faktur', receipt: 'Kuitansi' },
  addressee: { quote: 'Kepada', invoice: 'Ditagihkan kepada', receipt: 'Telah diterima dari' },
  number: 'No.',
  date: 'Tanggal',
  work: 'Pekerjaan dan lokasi',
  deletedCustomer: 'Akun dihapus',
  inWords: 'Terbilang',
  asOf: (date) => `Diterbitkan secara elektronik, sesuai keadaan pada ${date}.`,
  page: (page, pages) => `Halaman ${page} dari ${pages}`,

  stamps: {
    draft: 'Draf',
    unconfirmed: 'Belum dikonfirmasi',
    cancelled: 'Pesanan dibatalkan',
    replaced: 'Diganti dengan revisi',
    withdrawn: 'Ditarik',
    depositPaid: 'Uang muka lunas',
    partlyPaid: 'Dibayar sebagian',
    paid: 'Lunas',
    noCharge: 'Tanpa biaya',
  },

  item: 'Uraian',
  quantity: 'Volume',
  unitPrice: 'Harga satuan',
  amount: 'Jumlah',
  labour: 'Upah tukang',
  materials: 'Material',
  premium: 'Layanan premium',
  crew: (workers, days) => `${workers} tukang × ${days} hari`,
  extraDays: (days) => `termasuk ${days} hari tambahan tanpa biaya`,
  alongside: 'Bersamaan dengan pekerjaan sebelumnya',
  afterWaiting: (days) => `Setelah jeda ${days} hari`,

  fee: 'Biaya layanan',
  total: 'Total',
  estimate: 'Perkiraan total',
  credit: 'Potongan',
  adjustment: 'Penyesuaian',
  billed: 'Jumlah tagihan',
  received: 'Sudah diterima',
  refunded: 'Sudah dikembalikan',
  balance: 'Sisa tagihan',
  dueNow: 'Dibayar sekarang',
  dueLater: 'Dibayar setelah pekerjaan selesai',
  refundDue: 'Akan dikembalikan kepada Anda',
  amountReceived: 'Uang sejumlah',
  amountKept: 'Uang sejumlah (setelah pengembalian)',
  stillToRefund: (amount) => `Dari jumlah ini, ${amount} masih akan dikembalikan kepada Anda.`,
  thenLater: (amount) => `Sisanya, ${amount}, dibayar setelah pekerjaan selesai.`,

  payments: 'Riwayat pembayaran',
  movements: { transfer: 'Transfer diterima', cash: 'Tunai diterima', refund: 'Dana dikembalikan' },
  reversal: (label) => `Koreksi: ${label}`,
  reference: (reference) => `Referensi ${reference}`,

  howToPay: 'Cara membayar',
  transfer: (bank, number, holder, code) =>
    `Transfer ke ${bank} ${number} a.n. ${holder}.\nTulis ${code} di berita transfer, lalu unggah buktinya di aplikasi.`,
  terms: 'Ketentuan pembayaran',
  payAtOnce:
    'Belum ada tagihan sampai pesanan dikonfirmasi. Setelah itu, lunasi sebelum pekerjaan dimulai.',
  payDeposit: (percent, deposit, rest) =>
    `Belum ada tagihan sampai pesanan dikonfirmasi. Uang muka ${percent}% sebesar ${deposit} dibayar sebelum pekerjaan dimulai, dan ${rest} setelah selesai.`,
  warranty: 'Garansi',
  warrantyFromEnd: (days) => `${days} hari sejak pesanan selesai.`,
  warrantyUntil: (days, date) => `${days} hari, berlaku sampai ${date}.`,
  notes: 'Catatan',
  wasCancelled: 'Pesanan ini dibatalkan. Rincian di atas adalah yang semula dipesan.',
  proofWaits: 'Ada bukti pembayaran yang sedang diperiksa dan belum dihitung di sini.',
  changeWaits: 'Ada usulan perubahan yang menunggu jawaban dan belum termasuk di sini.',
  revisit: (code) => `Kunjungan ulang tanpa biaya untuk pesanan ${code}.`,
  duration: 'Lama pengerjaan',
  workDays: (days, waitDays) =>
    `${days} hari kerja${waitDays > 0 ? `, ditambah jeda ${waitDays} hari` : ''}.`,
  sizes: 'Ukuran',
  prices: 'Harga',
  planPrices: 'Harga berlaku pada tanggal di atas. Pesanan memakai harga pada hari pemesanan.',
  planBooked: 'Rencana ini sudah dipesan. Tagihannya ada pada dokumen pesanan.',
  planVoid: 'Rencana ini tidak bisa dipesan lagi.',
};

export const texts: Record<Language, Texts> = { en, id };
