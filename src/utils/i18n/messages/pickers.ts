import { defineMessages } from '../defineMessages';

export const pickers = defineMessages({
  en: {
    chooseDate: 'Choose a date',
    chosen: 'chosen',
    closedFor: 'closed: {{name}}',
    closedKey: 'Closed {{dates}}: {{name}}',
    restDay: 'rest day',
    restKey: 'Rest day. Work skips it, but can start on it.',
    goToDate: 'Go to a date',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    map: 'Map. Move it until the pin is on the address.',
    mapFailed: 'The map could not be loaded. You can still type the address.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    isPdf: '“{{name}}” is a PDF, not a photo. Open it, take a screenshot and choose that.',
    isHeic:
      '“{{name}}” is a HEIC photo, which cannot be opened here. Take a screenshot of it, or save it as a JPEG, and choose that.',
  },
  id: {
    chooseDate: 'Pilih tanggal',
    chosen: 'dipilih',
    closedFor: 'tutup: {{name}}',
    closedKey: 'Tutup {{dates}}: {{name}}',
    restDay: 'libur mingguan',
    restKey: 'Libur mingguan. Dilewati, tetapi boleh jadi hari mulai.',
    goToDate: 'Langsung ke tanggal',
    previousMonth: 'Bulan sebelumnya',
    nextMonth: 'Bulan berikutnya',
    map: 'Peta. Geser sampai pin berada tepat di alamat.',
    mapFailed: 'Peta tidak dapat dimuat. Anda tetap bisa mengetik alamatnya.',
    zoomIn: 'Perbesar',
    zoomOut: 'Perkecil',
    isPdf:
      '“{{name}}” adalah PDF, bukan foto. Buka berkasnya, ambil tangkapan layar, lalu pilih hasilnya.',
    isHeic:
      '“{{name}}” adalah foto HEIC dan tidak bisa dibuka di sini. Ambil tangkapan layarnya atau simpan sebagai JPEG, lalu pilih hasilnya.',
  },
});
