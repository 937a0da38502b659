import { defineMessages } from '../defineMessages';

export const pickers = defineMessages({
  en: {
    chooseDate: 'Choose a date',
    chosenDate: '{{date}}, chosen',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    map: 'Map. Move it until the pin is on the address.',
    mapFailed: 'The map could not be loaded. You can still type the address.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  id: {
    chooseDate: 'Pilih tanggal',
    chosenDate: '{{date}}, dipilih',
    previousMonth: 'Bulan sebelumnya',
    nextMonth: 'Bulan berikutnya',
    map: 'Peta. Geser sampai pin berada tepat di alamat.',
    mapFailed: 'Peta tidak dapat dimuat. Anda tetap bisa mengetik alamatnya.',
    zoomIn: 'Perbesar',
    zoomOut: 'Perkecil',
  },
});
