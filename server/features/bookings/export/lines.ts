import {
  addDays,
  dateIn,
  inLanguage,
  midnightOf,
  moneyOf,
  noSums,
  withEntries,
  type CalendarDate,
  type Language,
} from '#contract';

import { invalidInput } from '../../../basics/refusal';
import { jsonArrayFrom, readPages, type Database } from '../../../database';
import { firstJobOf } from '../jobs';
import { reasonFor } from '../presentMoney';
import type { BookingRow } from '../rows';
import { phoneAsText } from './sheet';
import { words, type headers } from './texts';

export type Line = Partial<Record<keyof typeof headers, string | number | null>> & { date: string };

export interface Range {
  from: CalendarDate;
  to: CalendarDate;
}

interface Scope {
  db: Database;
  language: Language;
  to: CalendarDate;
  /** Wide enough for all three zones. Each line is then judged by the date in its own. */
  from: number;
  before: number;
}

const rowsPerRead = 500;
const bookingColumns = ['code', 'customerName', 'customerPhone', 'timeZone'] as const;
const orderColumns = [
  ...bookingColumns,
  ...(['id', 'status', 'city', 'jobs', 'startDate', 'finishedOn', 'cancelReason'] as const),
  ...(['laborIdr', 'materialsIdr', 'premiumIdr', 'serviceFeeIdr', 'totalIdr'] as const),
  ...(['depositIdr', 'chargedIdr', 'creditedIdr', 'receivedIdr', 'refundedIdr'] as const),
  ...(['createdAt', 'submittedAt', 'updatedAt'] as const),
] as const;
type Order = Pick<BookingRow, (typeof orderColumns)[number]>;

/** One line for each booking submitted and each ledger entry made on these days. */
export function readLines(
  db: Database,
  language: Language,
  { from, to }: Range,
): AsyncGenerator<Line> {
  if (to < from) throw invalidInput({ path: 'to', issue: 'INVALID' });
  const scope = {
    db,
    language,
    to,
    from: midnightOf(from, 'Asia/Jayapura'),
    before: midnightOf(addDays(to, 1), 'Asia/Jakarta'),
  };
  return (async function* () {
    for (const linesOf of [bookingLines, ledgerLines]) {
      for await (const page of linesOf(scope))
        yield* page.filter(({ date }) => date >= from && date <= to);
    }
  })();
}

async function* bookingLines(scope: Scope): AsyncGenerator<Line[]> {
  const { db, language, from, before } = scope;
  const bookings = db.selectFrom('bookings').select(orderColumns).where('submittedAt', '<', before);
  const by = { submittedAt: 'integer', id: 'text' } as const;
  for await (const rows of readPages(bookings, by, rowsPerRead, from)) {
    yield (await asTheyStood(scope, rows)).map((row) =>
      lineAbout(row, row.submittedAt ?? row.createdAt, {
        workerCount: firstJobOf(row).workerCount,
        days: firstJobOf(row).days,
        laborIdr: row.laborIdr,
        materialsIdr: row.materialsIdr,
        premiumIdr: row.premiumIdr,
        serviceFeeIdr: row.serviceFeeIdr,
        totalIdr: row.totalIdr,
        record: words.booking[language],
        status: words[row.status][language],
        city: row.city,
        trade: row.jobs
          .map(({ trade }) => inLanguage(trade.name, trade.nameEn, language))
          .join(' + '),
        startDate: row.startDate,
        refundDueIdr: moneyOf(row).refundDueIdr || null,
        note: row.status === 'cancelled' ? row.cancelReason : null,
      }),
    );
  }
}

/** Takes back what happened after the range, so that a past export is the same whenever it is made. */
async function asTheyStood({ db, to }: Scope, rows: Order[]): Promise<Order[]> {
  const endOf = ({ timeZone }: Order): number => midnightOf(addDays(to, 1), timeZone);
  const changed = rows.filter((row) => row.updatedAt >= endOf(row)).map(({ id }) => id);
  if (changed.length === 0) return rows;

  const histories = await db
    .selectFrom('bookings')
    .select((eb) => [
      'id',
      jsonArrayFrom(
        eb
          .selectFrom('timelineEntries as entry')
          .select(['entry.status', 'entry.orderStartDate', 'at'])
          .whereRef('bookingId', '=', 'bookings.id')
          .orderBy('entry.version'),
      ).as('timeline'),
      jsonArrayFrom(
        eb
          .selectFrom('ledgerEntries')
          .select(['kind', 'amountIdr', 'at'])
          .whereRef('bookingId', '=', 'bookings.id'),
      ).as('ledger'),
    ])
    .where('id', 'in', changed)
    .execute();
  const accepted = await db
    .selectFrom('changes')
    .select(['bookingId', 'before', 'decidedAt'])
    .where('bookingId', 'in', changed)
    .where('status', '=', 'accepted')
    .orderBy('decidedAt')
    .execute();
  const historyOf = new Map(histories.map((history) => [history.id, history]));

  return rows.map((row) => {
    const history = historyOf.get(row.id);
    if (!history) return row;
    const isInTime = ({ at }: { at: number }): boolean => at < endOf(row);
    const timeline = history.timeline.filter(isInTime);
    return {
      ...row,
      ...accepted.find(
        ({ bookingId, decidedAt }) => bookingId === row.id && !isInTime({ at: decidedAt ?? 0 }),
      )?.before,
      ...withEntries(noSums, history.ledger.filter(isInTime)),
      status: timeline.at(-1)?.status ?? row.status,
      startDate: timeline.at(-1)?.orderStartDate ?? row.startDate,
    };
  });
}

const columnOf = {
  charge: 'chargedIdr',
  credit: 'creditedIdr',
  receipt: 'receivedIdr',
  refund: 'refundedIdr',
} as const;
const statusOf = { charge: null, credit: null, receipt: words.verified, refund: words.sent };

async function* ledgerLines({ db, language, from, before }: Scope): AsyncGenerator<Line[]> {
  const entries = db
    .selectFrom('ledgerEntries as entry')
    .innerJoin('bookings', 'bookings.id', 'entry.bookingId')
    .leftJoin('timelineEntries as step', (join) =>
      join
        .onRef('step.bookingId', '=', 'entry.bookingId')
        .onRef('step.version', '=', 'entry.version'),
    )
    .select([...bookingColumns, 'note', 'kind', 'reversesId', 'method', 'reference', 'position'])
    .select([
      'entry.at',
      'entry.bookingId',
      'entry.version',
      'entry.action',
      'entry.amountIdr',
      'entry.staffName',
    ])
    .where('entry.at', '<', before);
  const by = {
    'entry.at': 'integer',
    'entry.bookingId': 'text',
    'entry.version': 'integer',
    position: 'integer',
  } as const;
  for await (const rows of readPages(entries, by, rowsPerRead, from)) {
    yield rows.map((row) =>
      lineAbout(row, row.at, {
        [columnOf[row.kind]]: row.amountIdr,
        record: words[row.kind][language],
        status: (row.reversesId ? words.reversal : statusOf[row.kind])?.[language],
        method: row.method && words[row.method][language],
        staff: row.staffName,
        // A bare reference would be read as a number, and lose its leading zeros.
        note: [row.reference && `Ref. ${row.reference}`, reasonFor(row, row.note)]
          .filter(Boolean)
          .join('. '),
      }),
    );
  }
}

function lineAbout(
  booking: Pick<BookingRow, (typeof bookingColumns)[number]>,
  at: number,
  rest: Omit<Line, 'date'>,
): Line {
  return Object.assign(rest, {
    date: dateIn(booking.timeZone, at),
    code: booking.code,
    customer: booking.customerName,
    phone: booking.customerPhone && phoneAsText(booking.customerPhone),
  });
}
