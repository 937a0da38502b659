import { defineMessages } from '../defineMessages';

export const room = defineMessages({
  en: {
    label: 'Room or work',
    sides: { length: 'Length', width: 'Width', height: 'Height' },
    usualHeight: 'An empty height counts as {{height}}.',
    roughly: 'Rough sizes are fine. Leave out any that you do not know.',
  },
  id: {
    label: 'Ruangan atau pekerjaan',
    sides: { length: 'Panjang', width: 'Lebar', height: 'Tinggi' },
    usualHeight: 'Jika dikosongkan, tinggi dianggap {{height}}.',
    roughly: 'Ukuran kira-kira saja. Kosongkan jika belum tahu.',
  },
});
