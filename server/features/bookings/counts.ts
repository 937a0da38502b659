import { sql, type Expression, type RawBuilder } from 'kysely';

import { limits, listedStatuses, operatorTasks, type BookingCounts } from '#contract';

import { precompiled, type Slots } from '../../database';
import type { Services } from '../../services';
import { hasStatus } from './conditions';
import { waitingTasks, type QueueKind } from './queue';

const countOf = (rows: Expression<unknown>): RawBuilder<number> =>
  sql`(select count(*) from ${rows} as counted)`;

const countAll = precompiled((db, { now }: Slots<{ now: number }>) => {
  const most = sql.lit(limits.countedBookings);
  const countTasks = (...kinds: QueueKind[]): RawBuilder<number> =>
    countOf(
      waitingTasks(db, sql.val(JSON.stringify(kinds)), now)
        .select('kind')
        .limit(most),
    );

  return db.selectNoFrom([
    ...listedStatuses.map((status) => {
      const rows = db
        .selectFrom('bookings')
        .select('submittedAt')
        .where(hasStatus(sql.lit(status)));
      // The order keeps PostgreSQL on the index, where it would otherwise scan for a common status.
      return countOf(rows.orderBy('submittedAt', 'desc').limit(most)).as(status);
    }),
    ...operatorTasks.map((task) => countTasks(task).as(task)),
    countTasks(...operatorTasks).as('needsAction'),
    countTasks('awaitingAccount').as('awaitingAccount'),
  ]);
});

export async function countBookings({ db, clock }: Services): Promise<BookingCounts> {
  const [counts] = await countAll(db, { now: clock.now() });
  const pick = <Key extends keyof NonNullable<typeof counts>>(
    keys: readonly Key[],
  ): Record<Key, number> =>
    Object.fromEntries(keys.map((key) => [key, counts?.[key]])) as Record<Key, number>;
  return {
    statuses: pick(listedStatuses),
    tasks: pick(operatorTasks),
    ...pick(['needsAction', 'awaitingAccount']),
  };
}
