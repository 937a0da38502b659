import { pipeline, Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { stringify } from 'csv-stringify';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';

import { addDays, dateIn, midnightOf, type Language } from '#contract';

import { readPage, type Database } from '../database';
import type { Call, CsvFile } from '../handlers';
import { invalidInput } from '../refusal';
import type { Services } from '../services';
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
      for await (const line of linesOf(scope)) if (line.date >= from && line.date <= to) yield line;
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

async function* bookingLines({ db, language, from, before }: Scope): AsyncGenerator<Line> {
  const bookings = db
    .selectFrom('bookings')
    .select([...listColumns, 'customerPhone'])
    .where('submittedAt', '>=', from)
    .where('submittedAt', '<', before);
  for await (const row of inPages(bookings, { submittedAt: 'integer', id: 'text' })) {
    const { workerCount, days, laborIdr, materialsIdr, premiumIdr, serviceFeeIdr, totalIdr } = row;
    yield {
      ...aboutBooking(row, row.submittedAt ?? row.createdAt),
      ...{ workerCount, days, laborIdr, materialsIdr, premiumIdr, serviceFeeIdr, totalIdr },
      record: words.booking[language],
      status: words[row.status][language],
      city: row.city,
      trade: (language === 'en' && row.trade.nameEn) || row.trade.name,
      startDate: row.startDate,
      refundDueIdr: refundDueIdr(row) || null,
      note: row.cancelReason,
    };
  }
}

async function* paymentLines({ db, language, from, before }: Scope): AsyncGenerator<Line> {
  const payments = db
    .selectFrom('payments')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .leftJoin('users', 'users.id', 'reviewedBy')
    .select(['payments.id', 'payments.createdAt', 'payments.status', 'payments.receivedIdr'])
    .select([...bookingColumns, 'note', 'users.name as staff'])
    .where('payments.createdAt', '>=', from)
    .where('payments.createdAt', '<', before);
  const by = { 'payments.createdAt': 'integer', 'payments.id': 'text' } as const;
  for await (const row of inPages(payments, by)) {
    yield {
      ...aboutBooking(row, row.createdAt),
      record: words.payment[language],
      status: words[row.status][language],
      receivedIdr: row.receivedIdr,
      staff: row.staff,
      note: row.note,
    };
  }
}

async function* refundLines({ db, language, from, before }: Scope): AsyncGenerator<Line> {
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
  for await (const row of inPages(refunds, by)) {
    yield {
      ...aboutBooking(row, row.at),
      record: words.refund[language],
      status: words.sent[language],
      refundedIdr: row.amountIdr,
      staff: row.staffName,
      // A bare reference would be read as a number, and lose its leading zeros.
      note: `Ref. ${row.note}`,
    };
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

async function* inPages<Db, Table extends keyof Db, Row extends object>(
  query: SelectQueryBuilder<Db, Table, Row>,
  by: Partial<Record<StringReference<Db, Table>, 'integer' | 'text'>>,
): AsyncGenerator<Row> {
  let cursor: string | undefined;
  do {
    const page = await readPage(query, { by, direction: 'asc', limit: rowsPerRead, cursor });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
    // SQLite answers without yielding, so a long export would otherwise hold up other requests.
    await setImmediate();
  } while (cursor);
}
