import { sql, type SqlBool } from 'kysely';

import { foldText } from '#contract';

import { isOneOf, jsonArrayFrom, type Database } from '../../../database';
import { matchesSearch } from '../../catalogue';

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

/** The orders that these workers can put on one page, read off the head of each one's index. */
export async function latestOrdersOf(
  db: Database,
  workerIds: string[],
  { count, before, beforeId }: { count: number; before: number; beforeId: string },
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
