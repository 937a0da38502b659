import { defineMessages } from '../defineMessages';

export const jobs = defineMessages({
  en: {
    count_one: '{{count}}\u00a0job',
    count_other: '{{count}}\u00a0jobs',
    state: { planned: 'Not started', started: 'Under way', finished: 'Finished' },
    alongside: 'At the same time as the job above',
    wait_one: 'After a wait of {{count}} day',
    wait_other: 'After a wait of {{count}} days',
    workDays: 'Work days: {{days}}',
    worksToday: 'Today is a work day',
    offToday: 'No work today',
    closed: 'Closed {{dates}}: {{name}}',
    hours: 'Working hours {{hours}}',
    labour: 'Labour: {{trade}}',
  },
  id: {
    count_one: '{{count}}\u00a0pekerjaan',
    count_other: '{{count}}\u00a0pekerjaan',
    state: { planned: 'Belum dimulai', started: 'Sedang dikerjakan', finished: 'Selesai' },
    alongside: 'Bersamaan dengan pekerjaan di atas',
    wait_one: 'Setelah jeda {{count}} hari',
    wait_other: 'Setelah jeda {{count}} hari',
    workDays: 'Hari kerja: {{days}}',
    worksToday: 'Hari ini hari kerja',
    offToday: 'Hari ini libur',
    closed: 'Libur {{dates}}: {{name}}',
    hours: 'Jam kerja {{hours}}',
    labour: 'Upah: {{trade}}',
  },
});
