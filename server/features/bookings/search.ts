/** What is typed on the board may be a code, an amount, anyone's name or a phone, and is tried as each. */
import { sql } from 'kysely';

import { parseRupiah } from '#contract';

import { isOneOf, startsWith, type Database, type Slots } from '../../database';
import { unindexed, type Condition } from './conditions';
import { matchCustomers, type Newest } from './customerSearch';
import { codeLength, readCodePart, readOrderCodes, shortestCodePart } from './orderCode';
import { latestOrdersOf, workersNamed, type Stretch } from './workers/search';

/** The values that a way of matching reads. Each way reads only some. */
export interface Sought {
  /** A JSON array, or part of a code. */
  text: string;
  amountIdr: number;
  piece0: string;
  piece1: string;
  piece2: string;
  piece3: string;
}

/** Of the payments and refunds of one amount, so many of the latest are found. */
const latestTransfers = 500;

const ways = {
  codes:
    ({ text }) =>
    (eb) =>
      eb.parens(isOneOf('code', text)),
  codePart:
    ({ text }) =>
    (eb) =>
      // Given `or`, SQLite would leave the index of each place aside and walk every booking.
      eb(
        'bookings.id',
        'in',
        Array.from({ length: codeLength - shortestCodePart + 1 }, (_, skipped) =>
          eb
            .selectFrom('bookings')
            .select('id')
            .where('submittedAt', 'is not', null)
            .where(startsWith(skipped ? sql`substr(code, ${sql.lit(skipped + 1)})` : 'code', text)),
        ).reduce((found, more) => found.unionAll(more)),
      ),
  total:
    ({ amountIdr }) =>
    (eb) =>
      eb('totalIdr', '=', amountIdr),
  asked:
    ({ amountIdr }) =>
    (eb) =>
      eb.and([eb('askedIdr', '=', amountIdr), eb('askedIdr', '>', eb.lit(0))]),
  transferred:
    ({ amountIdr }) =>
    (eb) =>
      eb(
        'bookings.id',
        'in',
        eb
          .selectFrom('ledgerEntries')
          .select('bookingId')
          .where('amountIdr', '=', amountIdr)
          .where('method', 'is not', null)
          .orderBy('at', 'desc')
          .limit(sql.lit(latestTransfers)),
      ),
  customers:
    ({ text }) =>
    (eb) =>
      eb.parens(isOneOf('customerId', text)),
  orders:
    ({ text }) =>
    (eb) =>
      eb.parens(isOneOf('bookings.id', text)),
  /** Checked on each booking of a live status or a queue in turn. */
  workers: ({ text }) =>
    unindexed((eb) =>
      eb.exists(
        eb
          .selectFrom('workerOrders')
          .select('workerId')
          .whereRef('workerOrders.bookingId', '=', 'bookings.id')
          .where(isOneOf('workerId', text)),
      ),
    ),
  /** Common enough to check on each booking in turn. */
  commonWords: ({ piece0, piece1, piece2, piece3 }) =>
    unindexed((eb) =>
      // The pieces are letters and digits, so none is taken for a wildcard.
      eb.and(
        [piece0, piece1, piece2, piece3].map((piece) =>
          eb('searchText', 'like', sql<string>`'%' || ${piece} || '%'`),
        ),
      ),
    ),
} satisfies Record<string, (sought: Slots<Sought>) => Condition>;

export type Way = keyof typeof ways;

export interface Match extends Partial<Sought> {
  way: Way;
}

export const nothingSought: Sought = {
  text: '',
  amountIdr: 0,
  piece0: '',
  piece1: '',
  piece2: '',
  piece3: '',
};

/** Whether the way has an index of its own to lead by. */
export function leads(way: Way | null): boolean {
  return way !== null && way !== 'commonWords' && way !== 'workers';
}

export function matching(way: Way, sought: Slots<Sought>): Condition {
  return ways[way](sought);
}

export async function matchesFor(db: Database, typed: string, newest?: Newest): Promise<Match[]> {
  const matches = (await matchCustomers(db, typed, newest)).map((found): Match => {
    if ('customerIds' in found)
      return { way: 'customers', text: JSON.stringify(found.customerIds) };
    const [piece0 = '', piece1 = '', piece2 = '', piece3 = ''] = found.pieces;
    return { way: 'commonWords', piece0, piece1, piece2, piece3 };
  });

  const codes = readOrderCodes(typed);
  if (codes.length > 0) matches.push({ way: 'codes', text: JSON.stringify(codes) });
  const part = readCodePart(typed);
  if (part) matches.push({ way: 'codePart', text: part });

  const amount = parseRupiah(typed);
  if (amount.ok) {
    for (const way of ['total', 'asked', 'transferred'] as const) {
      matches.push({ way, amountIdr: amount.value });
    }
  }
  return matches;
}

export async function workerMatchesFor(
  db: Database,
  typed: string,
  history?: Stretch,
): Promise<Match[]> {
  const workerIds = await workersNamed(db, typed);
  if (workerIds.length === 0) return [];
  if (!history) return [{ way: 'workers', text: JSON.stringify(workerIds) }];
  return [{ way: 'orders', text: JSON.stringify(await latestOrdersOf(db, workerIds, history)) }];
}
