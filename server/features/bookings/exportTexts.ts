import type { Language } from '#contract';

/** The export's columns, in order. */
export const headers = {
  record: { id: 'Jenis', en: 'Type' },
  date: { id: 'Tanggal', en: 'Date' },
  code: { id: 'Kode pesanan', en: 'Order code' },
  status: { id: 'Status', en: 'Status' },
  customer: { id: 'Pelanggan', en: 'Customer' },
  phone: { id: 'Telepon', en: 'Phone' },
  city: { id: 'Kota', en: 'City' },
  trade: { id: 'Jenis tukang', en: 'Trade' },
  startDate: { id: 'Tanggal mulai', en: 'Start date' },
  workerCount: { id: 'Jumlah tukang', en: 'Workers' },
  days: { id: 'Hari kerja', en: 'Days' },
  laborIdr: { id: 'Upah (Rp)', en: 'Labour (Rp)' },
  materialsIdr: { id: 'Material (Rp)', en: 'Materials (Rp)' },
  premiumIdr: { id: 'Premium (Rp)', en: 'Premium (Rp)' },
  serviceFeeIdr: { id: 'Biaya layanan (Rp)', en: 'Service fee (Rp)' },
  totalIdr: { id: 'Total (Rp)', en: 'Total (Rp)' },
  receivedIdr: { id: 'Uang masuk (Rp)', en: 'Received (Rp)' },
  refundedIdr: { id: 'Dikembalikan (Rp)', en: 'Refunded (Rp)' },
  refundDueIdr: { id: 'Belum dikembalikan (Rp)', en: 'Refund due (Rp)' },
  staff: { id: 'Petugas', en: 'Handled by' },
  note: { id: 'Catatan', en: 'Note' },
} satisfies Record<string, Record<Language, string>>;

export const words = {
  booking: { id: 'Pesanan', en: 'Booking' },
  payment: { id: 'Pembayaran', en: 'Payment' },
  refund: { id: 'Pengembalian dana', en: 'Refund' },
  draft: { id: 'Draf', en: 'Draft' },
  submitted: { id: 'Diajukan', en: 'Submitted' },
  confirmed: { id: 'Dikonfirmasi', en: 'Confirmed' },
  paid: { id: 'Lunas', en: 'Paid' },
  in_progress: { id: 'Dikerjakan', en: 'In progress' },
  completed: { id: 'Selesai', en: 'Completed' },
  cancelled: { id: 'Dibatalkan', en: 'Cancelled' },
  pending: { id: 'Belum diperiksa', en: 'Pending' },
  verified: { id: 'Terverifikasi', en: 'Verified' },
  rejected: { id: 'Ditolak', en: 'Rejected' },
  sent: { id: 'Terkirim', en: 'Sent' },
} satisfies Record<string, Record<Language, string>>;
