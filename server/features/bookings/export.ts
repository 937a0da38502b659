import { pipeline, Readable } from 'node:stream';

import { stringify } from 'csv-stringify';
import { sql } from 'kysely';

import { addDays, dateIn, inLanguage, midnightOf, type Language } from '#contract';

import { invalidInput } from '../../basics/refusal';
import { readPages, type Database } from '../../database';
import type { Services } from '../../services';
import type { Call, CsvFile } from '../../services/handlers';
import { headers, words } from './exportTexts';
import { listColumns, refundDueIdr, type BookingRow } from './rows';

type Line = Partial<Record<keyof typeof headers, string | number | null>> & { date: string };

interface Scope {
  db: Database;
  language: Language;
  /** Wide enough for all three zones. Each line is then judged by the date in its own. */
  from: number;
  before: number;
}

const rowsPerRead = 500;
const bookingColumns = ['code', 'customerName', 'customerPhone', 'timeZone'] as const;

/** One line for each booking submitted, proof sent and refund paid on these days. */
export function exportBookings(
  { db, log }: Services,
  { user, query }: Call<'exportBookings'>,
): CsvFile {
  const { from, to, separator } = query;
  if (to < from) throw invalidInput({ path: 'to', issue: 'INVALID' });
  const scope = {
    db,
    language: user.language,
    from: midnightOf(from, 'Asia/Jayapura'),
    before: midnightOf(addDays(to, 1), 'Asia/Jakarta'),
  };

  async function* lines(): AsyncGenerator<Line> {
    for (const linesOf of [bookingLines, paymentLines, refundLines]) {
      for await (const page of linesOf(scope))
        yield* page.filter(({ date }) => date >= from && date <= to);
    }
  }
  const csv = stringify({
    bom: true,
    header: true,
    columns: Object.entries(headers).map(([key, names]) => ({ key, header: names[user.language] })),
    delimiter: separator === 'comma' ? ',' : ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n,;]/,
    escape_formulas: true,
  });
  const content = pipeline(Readable.from(lines()), csv, (err) => {
    if (err) log.warn({ err }, 'An export was cut short');
  });
  return { fileName: `renovasi-${from}-${to}.csv`, content };
}

async function* bookingLines({ db, language, from, before }: Scope): AsyncGenerator<Line[]> {
  const bookings = db
    .selectFrom('bookings')
    .select([...listColumns, 'customerPhone'])
    .where('submittedAt', '>=', from)
    .where('submittedAt', '<', before);
  for await (const rows of readPages(
    bookings,
    { submittedAt: 'integer', id: 'text' },
    rowsPerRead,
  )) {
    yield rows.map((row) => ({
      ...aboutBooking(row, row.submittedAt ?? row.createdAt),
      workerCount: row.workerCount,
      days: row.days,
      laborIdr: row.laborIdr,
      materialsIdr: row.materialsIdr,
      premiumIdr: row.premiumIdr,
      serviceFeeIdr: row.serviceFeeIdr,
      totalIdr: row.totalIdr,
      record: words.booking[language],
      status: words[row.status][language],
      city: row.city,
      trade: inLanguage(row.trade.name, row.trade.nameEn, language),
      startDate: row.startDate,
      refundDueIdr: refundDueIdr(row) || null,
      note: row.cancelReason,
    }));
  }
}

async function* paymentLines({ db, language, from, before }: Scope): AsyncGenerator<Line[]> {
  const payments = db
    .selectFrom('payments')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .leftJoin('users', 'users.id', 'reviewedBy')
    .select(['payments.id', 'payments.createdAt', 'payments.status', 'payments.receivedIdr'])
    .select([...bookingColumns, 'note', 'users.name as staff'])
    .where('payments.createdAt', '>=', from)
    .where('payments.createdAt', '<', before);
  const by = { 'payments.createdAt': 'integer', 'payments.id': 'text' } as const;
  for await (const rows of readPages(payments, by, rowsPerRead)) {
    yield rows.map((row) => ({
      ...aboutBooking(row, row.createdAt),
      record: words.payment[language],
      status: words[row.status][language],
      receivedIdr: row.receivedIdr,
      staff: row.staff,
      note: row.note,
    }));
  }
}

async function* refundLines({ db, language, from, before }: Scope): AsyncGenerator<Line[]> {
  const refunds = db
    .selectFrom('timelineEntries as entry')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .select([
      ...bookingColumns,
      'at',
      'bookingId',
      'entry.version',
      'amountIdr',
      'staffName',
      'note',
    ])
    .where('action', '=', sql.lit('recordRefund'))
    .where('at', '>=', from)
    .where('at', '<', before);
  const by = { at: 'integer', bookingId: 'text', 'entry.version': 'integer' } as const;
  for await (const rows of readPages(refunds, by, rowsPerRead)) {
    yield rows.map((row) => ({
      ...aboutBooking(row, row.at),
      record: words.refund[language],
      status: words.sent[language],
      refundedIdr: row.amountIdr,
      staff: row.staffName,
      // A bare reference would be read as a number, and lose its leading zeros.
      note: `Ref. ${row.note}`,
    }));
  }
}

function aboutBooking(
  booking: Pick<BookingRow, (typeof bookingColumns)[number]>,
  at: number,
): Line {
  return {
    date: dateIn(booking.timeZone, at),
    code: booking.code,
    customer: booking.customerName,
    // `0812-3456-7890` stays text in a spreadsheet, where `+62812…` becomes a number.
    phone: booking.customerPhone?.replace(/^\+62(\d{3})(\d{4})/, '0$1-$2-'),
  };
}
