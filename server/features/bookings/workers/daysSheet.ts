import { formatShortDate, inLanguage, type CalendarDate, type Language } from '#contract';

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

/** A line for each of a worker's jobs. His total is on the first alone, so either column can be summed. */
export async function daysSheet(
  services: Services,
  language: Language,
  { from, to }: Range,
): Promise<Sheet<keyof typeof headers>> {
  const { workers } = await readDaysWorked(services, { from, to });
  const listed = (days: CalendarDate[]): string =>
    days.map((day) => formatShortDate(day, language)).join('; ');
  const lines = workers.flatMap(({ name, phone, trade, total, jobs }) =>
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
  return { name: `renovasi-hari-kerja-${from}-${to}`, language, headers, dateColumns: [], lines };
}
