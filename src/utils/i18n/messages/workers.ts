import { defineMessages } from '../defineMessages';

export const workers = defineMessages({
  en: {
    title: 'Worker',
    inactive: 'Not active',
    unrated: 'No rating yet',
    rating_one: '{{average}} of 5 · {{count}} rating',
    rating_other: '{{average}} of 5 · {{count}} ratings',
    coming: { title: 'Coming jobs', none: 'No job is planned for this worker.' },
    recent: { all: 'All workers', none: 'No day worked in this period.' },
    ratings: {
      title: 'Ratings',
      about: 'The latest, of orders that he worked on. A rating is for the whole order.',
    },
    problems: { title: 'Problems', none: 'None was reported on an order that he worked on.' },
    days: {
      title: 'Days worked',
      hint: 'Choose a day to strike it out, or to put it back.',
      earlier: 'Earlier days',
      later: 'Later days',
      period: 'Period',
      limit: 'Up to {{days}} days at a time.',
      show: 'Show',
      thisWeek: 'This week',
      revisit: 'Free revisit',
      struck: '{{date}}, struck out',
      excel: 'Save as Excel',
      csv: 'CSV',
      empty: {
        title: 'No days worked in this period',
        message: 'A day counts once it has come, on a job that was started.',
      },
      doubts: 'Check before you pay',
      notStarted:
        'Was to start on {{date}} and has not been started. If the crew came, start it as planned.',
      runningOver:
        'Was to end on {{date}} and is not finished. If the crew worked on, finish the job or add those days.',
      endedLate:
        'Was to end on {{date}} and was closed later. Later days count once you confirm the last day worked.',
      moreDoubts: 'Show {{more}} more',
    },
    strike: {
      title: 'Strike out {{date}}?',
      message:
        '{{name}} did not come to {{code}} that day. It is then not counted for him, nor as labour supplied.',
      confirm: 'Strike out',
      done: 'The day is struck out',
    },
    putBack: {
      title: 'Put back {{date}}?',
      message: '{{name}} did work on {{code}} that day. It then counts again.',
      covered: 'Someone stood in for him that day, and would lose it.',
      confirm: 'Put back',
      done: 'The day counts again',
    },
  },
  id: {
    title: 'Tukang',
    inactive: 'Tidak aktif',
    unrated: 'Belum ada penilaian',
    rating_one: '{{average}} dari 5 · {{count}} penilaian',
    rating_other: '{{average}} dari 5 · {{count}} penilaian',
    coming: { title: 'Tugas mendatang', none: 'Belum ada tugas untuk tukang ini.' },
    recent: { all: 'Semua tukang', none: 'Tidak ada hari kerja pada periode ini.' },
    ratings: {
      title: 'Penilaian',
      about: 'Yang terbaru, dari pesanan yang ia kerjakan. Nilainya berlaku untuk seluruh pesanan.',
    },
    problems: { title: 'Keluhan', none: 'Tidak ada keluhan pada pesanan yang ia kerjakan.' },
    days: {
      title: 'Hari kerja',
      hint: 'Pilih satu hari untuk mencoretnya, atau membatalkan coretan.',
      earlier: 'Periode sebelumnya',
      later: 'Periode berikutnya',
      period: 'Periode',
      limit: 'Paling lama {{days}} hari.',
      show: 'Tampilkan',
      thisWeek: 'Minggu ini',
      revisit: 'Kunjungan ulang gratis',
      struck: '{{date}}, dicoret',
      excel: 'Simpan Excel',
      csv: 'CSV',
      empty: {
        title: 'Belum ada hari kerja pada periode ini',
        message: 'Hari kerja dihitung setelah harinya tiba dan pekerjaannya sudah dimulai.',
      },
      doubts: 'Periksa sebelum membayar',
      notStarted:
        'Dijadwalkan mulai {{date}}, tetapi belum dimulai. Jika tukang sudah bekerja, mulai sesuai jadwal.',
      runningOver:
        'Seharusnya berakhir {{date}} dan belum rampung. Jika tukang masih bekerja, tandai rampung atau tambahkan harinya.',
      endedLate:
        'Seharusnya berakhir {{date}}, tetapi ditutup lebih lambat. Hari sesudahnya dihitung setelah Anda memastikan hari kerja terakhirnya.',
      moreDoubts: 'Lihat {{more}} lagi',
    },
    strike: {
      title: 'Coret {{date}}?',
      message:
        '{{name}} tidak masuk di {{code}} pada hari itu. Harinya tidak masuk hitungan upah, dan mengurangi hari kerja pesanan ini.',
      confirm: 'Coret',
      done: 'Hari kerja dicoret',
    },
    putBack: {
      title: 'Hitung lagi {{date}}?',
      message: '{{name}} memang bekerja di {{code}} pada hari itu. Harinya dihitung kembali.',
      covered: 'Hari itu ia digantikan tukang lain. Hari kerja penggantinya akan terhapus.',
      confirm: 'Hitung lagi',
      done: 'Hari kerja dihitung kembali',
    },
  },
});
