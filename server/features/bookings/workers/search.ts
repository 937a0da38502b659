import { sql, type SqlBool } from 'kysely';

import { foldText, type BookingStatus } from '#contract';

import { isOneOf, jsonArrayFrom, type Database } from '../../../database';
import { matchesSearch } from '../../catalogue';
import type { Newest } from '../customerSearch';

/** Each typed word starts a word of their name, as with a customer's. */
export async function workersNamed(db: Database, typed: string): Promise<string[]> {
  if (!/\p{L}/u.test(typed)) return [];
  const words = foldText(typed).split(' ');
  const workers = await db
    .selectFrom('workers')
    .select(['id', 'name'])
    .where(matchesSearch(typed))
    .execute();
  return workers
    .filter(({ name }) => words.every((word) => ` ${foldText(name)}`.includes(` ${word}`)))
    .map(({ id }) => id);
}

/** The newest `count` orders from before a place in the history, in one status or in any. */
export interface Stretch extends Newest {
  beforeId: string;
  status: BookingStatus | undefined;
}

/** The orders that these workers can put on one page, read off the head of each one's index. */
export async function latestOrdersOf(
  db: Database,
  workerIds: string[],
  { count, before, beforeId, status }: Stretch,
): Promise<string[]> {
  const heads = await db
    .selectFrom('workers')
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('workerOrders')
          .select(['bookingId', 'submittedAt'])
          .whereRef('workerId', '=', 'workers.id')
          .where(sql<SqlBool>`("submittedAt", "bookingId") < (${before}, ${beforeId})`)
          .where((eb) => eb.and({ status }))
          .orderBy('submittedAt', 'desc')
          .orderBy('bookingId', 'desc')
          .limit(count),
      ).as('orders'),
    )
    .where(isOneOf('id', workerIds))
    .execute();
  const newestFirst = heads
    .flatMap(({ orders }) => orders)
    .sort((a, b) => b.submittedAt - a.submittedAt || (a.bookingId < b.bookingId ? 1 : -1));
  return [...new Set(newestFirst.map(({ bookingId }) => bookingId))].slice(0, count);
}
