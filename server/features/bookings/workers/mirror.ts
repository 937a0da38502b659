import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { daysOf, personDaysOf, unsettledOf } from '#contract';

import type { Row } from '../../../database';
import type { Tx } from '../../../services/transact';
import { everyoneOn } from '../jobs';
import type { BookingRow } from '../rows';

type WorkerOrder = Row<'workerOrders'>;
type Mirrored = Pick<
  BookingRow,
  'id' | 'submittedAt' | 'status' | 'jobs' | 'rating' | 'problemCount'
>;

/** One row for each worker who is on the order or has a day on it, however many of its jobs he did. */
export function workerOrdersOf(booking: Mirrored): WorkerOrder[] {
  const { id: bookingId, submittedAt, status, jobs } = booking;
  if (submittedAt === null) return [];
  const begun = jobs.filter(({ state }) => state !== 'planned');
  const worked = new Set(begun.flatMap(personDaysOf).map(({ workerId }) => workerId));
  const struck = begun.flatMap((job) => [...(job.absences ?? []), ...unsettledOf(job)]);
  const everyone = [...everyoneOn(jobs), ...worked, ...struck.map(({ workerId }) => workerId)];

  return [...new Set(everyone)].sort().map((workerId) => ({
    bookingId,
    workerId,
    submittedAt,
    status,
    rating: worked.has(workerId) ? booking.rating : null,
    problemCount: worked.has(workerId) ? booking.problemCount : 0,
    lastStruckDay: daysOf(struck, workerId).at(-1) ?? null,
  }));
}

/** Comes after `saveCrews`, which has locked the workers who join. */
export async function saveWorkerOrders(tx: Tx, before: Mirrored, after: Mirrored): Promise<void> {
  const [had, has] = [workerOrdersOf(before), workerOrdersOf(after)];
  const gone = had.filter(({ workerId }) => !has.some((row) => row.workerId === workerId));
  const changed = has.filter((row) => !had.some((old) => isDeepStrictEqual(old, row)));

  if (gone.length > 0) {
    await tx.db
      .deleteFrom('workerOrders')
      .where('bookingId', '=', after.id)
      .where(
        'workerId',
        'in',
        gone.map(({ workerId }) => workerId),
      )
      .execute();
  }
  if (changed.length > 0) {
    // Deleting and adding a row again would lock its worker, out of turn.
    await tx.db
      .insertInto('workerOrders')
      .values(changed)
      .onConflict((conflict) =>
        conflict.columns(['bookingId', 'workerId']).doUpdateSet((eb) => ({
          status: eb.ref('excluded.status'),
          rating: eb.ref('excluded.rating'),
          problemCount: eb.ref('excluded.problemCount'),
          lastStruckDay: eb.ref('excluded.lastStruckDay'),
        })),
      )
      .execute();
  }
  await moveRatings(tx, had, has);
}

/** A day that is struck out or put back can take a rating from a worker, or give it back. */
async function moveRatings({ db }: Tx, had: WorkerOrder[], has: WorkerOrder[]): Promise<void> {
  const ratingIn = (rows: WorkerOrder[], id: string): number =>
    rows.find(({ workerId }) => workerId === id)?.rating ?? 0;
  // In one order, so that two orders with the same workers do not deadlock.
  const workerIds = [...new Set([...had, ...has].map(({ workerId }) => workerId))].sort();
  const moves = workerIds
    .map((workerId) => {
      const [was, is] = [ratingIn(had, workerId), ratingIn(has, workerId)];
      return { workerId, ratingSum: is - was, ratingCount: Math.sign(is) - Math.sign(was) };
    })
    .filter(({ ratingSum }) => ratingSum !== 0);
  if (moves.length === 0) return;

  await db
    .insertInto('workerRatings')
    .values(moves)
    .onConflict((conflict) =>
      conflict.column('workerId').doUpdateSet({
        ratingSum: sql`"workerRatings"."ratingSum" + excluded."ratingSum"`,
        ratingCount: sql`"workerRatings"."ratingCount" + excluded."ratingCount"`,
      }),
    )
    .execute();
}
