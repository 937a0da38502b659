import type { Services } from '.';
import { day, minute } from '../basics/time';

/**
 * How far ahead a true instant can seem, since machines differ and a transaction may wait for a
 * lock. Anything later was stored by a clock that has since been put right, and must bind nobody.
 */
export const clockSlack = 5 * minute;

/** No retry or sweep is ever planned further ahead than these. */
const longestPushWait = day;
const longestSweepWait = 7 * day;

/** Brings back to now what a clock that was ahead would leave waiting. The dates of records stay. */
export async function recallFutureInstants({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const latest = now + clockSlack;
  await db
    .updateTable('notifications')
    .set({ createdAt: now })
    .where('createdAt', '>', latest)
    .execute();
  await db
    .updateTable('notifications')
    .set({ pushDueAt: now })
    .where('pushDueAt', '>', latest + longestPushWait)
    .execute();
  await db
    .updateTable('uploads')
    .set({ createdAt: now, sweepAt: now + longestSweepWait })
    .where('sweepAt', '>', latest + longestSweepWait)
    .execute();
}
