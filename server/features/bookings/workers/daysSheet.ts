import {
  formatShortDate,
  inLanguage,
  type CalendarDate,
  type DoubtfulJob,
  type Language,
} from '#contract';

import type { Services } from '../../../services';
import type { Range } from '../export/lines';
import { phoneAsText, type Sheet } from '../export/sheet';
import { headers as bookHeaders } from '../export/texts';
import { readDaysWorked } from './daysWorked';

const headers = {
  worker: { id: 'Tukang', en: 'Worker' },
  phone: bookHeaders.phone,
  trade: bookHeaders.trade,
  total: { id: 'Total hari', en: 'Total days' },
  code: bookHeaders.code,
  customer: bookHeaders.customer,
  days: { id: 'Hari di pesanan ini', en: 'Days on this order' },
  dates: { id: 'Tanggal', en: 'Dates' },
  struck: { id: 'Tidak masuk', en: 'Struck out' },
  note: bookHeaders.note,
} satisfies Record<string, Record<Language, string>>;

const revisit = { id: 'Kunjungan ulang gratis', en: 'Free revisit' };

const warning = { id: 'PERIKSA SEBELUM MEMBAYAR', en: 'CHECK BEFORE YOU PAY' };

const doubts: Record<DoubtfulJob['kind'], Record<Language, (date: string) => string>> = {
  notStarted: {
    id: (date) => `Dijadwalkan mulai ${date}, tetapi belum dimulai. Harinya belum dihitung`,
    en: (date) => `Was to start on ${date} and has not been started. Its days are not counted`,
  },
  runningOver: {
    id: (date) => `Seharusnya berakhir ${date} dan belum rampung. Hari sesudahnya belum dihitung`,
    en: (date) => `Was to end on ${date} and is not finished. Later days are not counted`,
  },
  endedLate: {
    id: (date) =>
      `Seharusnya berakhir ${date}, tetapi ditutup lebih lambat. Hari sesudahnya belum dihitung`,
    en: (date) => `Was to end on ${date} and was closed later. Later days are not counted`,
  },
};

/**
 * A warning for each job that may be short of days, then a line for each of a worker's jobs. His total
 * is on the first alone, so either column can be summed.
 */
export async function daysSheet(
  services: Services,
  language: Language,
  { from, to }: Range,
): Promise<Sheet<keyof typeof headers>> {
  const { workers, doubtfulJobs } = await readDaysWorked(services, { from, to });
  const listed = (days: CalendarDate[]): string =>
    days.map((day) => formatShortDate(day, language)).join('; ');
  const warnings = doubtfulJobs.map(({ order, kind, date, workerNames }) => ({
    worker: warning[language],
    code: order.code,
    customer: order.customerName,
    note: [doubts[kind][language](listed([date])), workerNames.join(', ')]
      .filter(Boolean)
      .join(': '),
  }));
  const worked = workers.flatMap(({ name, phone, trade, total, jobs }) =>
    jobs.map(({ order, days, struckDays, isRevisit }, index) => ({
      worker: name,
      phone: phoneAsText(phone),
      trade: inLanguage(trade.name, trade.nameEn, language),
      total: index === 0 ? total : null,
      code: order.code,
      customer: order.customerName,
      days: days.length,
      dates: listed(days),
      struck: listed(struckDays),
      note: isRevisit ? revisit[language] : null,
    })),
  );
  const lines = [...warnings, ...worked];
  return { name: `renovasi-hari-kerja-${from}-${to}`, language, headers, dateColumns: [], lines };
}
