import { sql, type RawBuilder } from 'kysely';

import { limits, listedStatuses, operatorTasks, type BookingCounts } from '#contract';

import type { Services } from '../../services';
import { hasStatus, inRange, type Condition } from './conditions';
import { taskRanges } from './tasks';

export async function countBookings({ db, clock }: Services): Promise<BookingCounts> {
  // The order keeps PostgreSQL on the index, where it would otherwise scan for a common status.
  const count = (where: Condition, order: 'submittedAt' | 'taskDueAt'): RawBuilder<number> => {
    const rows = db.selectFrom('bookings').select(order).where(where).orderBy(order, 'desc');
    return sql`(select count(*) from ${rows.limit(limits.countedBookings)} as counted)`;
  };

  const now = clock.now();

  const counts = await db
    .selectNoFrom([
      ...listedStatuses.map((status) => count(hasStatus(status), 'submittedAt').as(status)),
      ...operatorTasks.map((task) => {
        const parts = taskRanges(task, now).map((range) => count(inRange(range), 'taskDueAt'));
        return sql<number>`${sql.join(parts, sql` + `)}`.as(task);
      }),
    ])
    .executeTakeFirstOrThrow();

  const pick = <Key extends keyof typeof counts>(keys: readonly Key[]): Record<Key, number> =>
    Object.fromEntries(
      keys.map((key) => [key, Math.min(counts[key], limits.countedBookings)]),
    ) as Record<Key, number>;
  return { statuses: pick(listedStatuses), tasks: pick(operatorTasks) };
}
