import { isDeepStrictEqual } from 'node:util';

import { sql, type SqlBool } from 'kysely';

import {
  crewOf,
  dateIn,
  lastOf,
  isLive,
  personDaysOf,
  standInsOf,
  type BookingReference,
  type Job,
  type PersonDay,
  type RefusedCrew,
} from '#contract';

import { Refusal } from '../../basics/refusal';
import type { Database, Row } from '../../database';
import type { Tx } from '../../services/transact';
import type { ListRow } from './rows';

/** What one job holds. */
interface Hold {
  job: Job;
  crew: Row<'crews'>[];
  days: Row<'workerDays'>[];
}

/** When an order is over, the days that were worked stay with their workers and the rest are freed. */
export function holdsOf({
  id: bookingId,
  status,
  jobs,
}: Pick<ListRow, 'id' | 'status' | 'jobs'>): Hold[] {
  return jobs.map((job) => {
    const { id: jobId, state } = job;
    const lastDay = state === 'started' ? lastOf(job.workDays) : null;
    return {
      job,
      crew:
        isLive(status) && state !== 'finished'
          ? [
              ...crewOf(job).map((workerId) => ({ jobId, workerId, bookingId, lastDay })),
              // A job that runs over keeps its crew, and not those who stood in.
              ...standInsOf(job).map((workerId) => ({ jobId, workerId, bookingId, lastDay: null })),
            ]
          : [],
      days:
        isLive(status) || state !== 'planned'
          ? personDaysOf(job).map((day) => ({ ...day, bookingId, jobId }))
          : [],
    };
  });
}

/** Makes the workers' rows mirror the booking's jobs, or refuses and names who cannot be there. */
export async function saveCrews(tx: Tx, before: ListRow, after: ListRow): Promise<void> {
  const [had, has] = [holdsOf(before), holdsOf(after)];
  const differsFrom = (others: Hold[]) => (hold: Hold) => {
    const { crew = [], days = [] } = others.find(({ job }) => job.id === hold.job.id) ?? {};
    return !isDeepStrictEqual([hold.crew, hold.days], [crew, days]);
  };
  const [dropped, taken] = [had.filter(differsFrom(has)), has.filter(differsFrom(had))];
  const changed = [...dropped, ...taken];
  if (changed.length === 0) return;

  // Locking those who leave as well lets two bookings swap workers without a deadlock.
  const workers = await lockWorkers(tx, everyoneEverOn(changed.map(({ job }) => job)));
  const jobIds = changed.map(({ job }) => job.id);
  for (const table of ['crews', 'workerDays'] as const) {
    await tx.db
      .deleteFrom(table)
      .where('bookingId', '=', after.id)
      .where('jobId', 'in', jobIds)
      .execute();
  }

  for (const { job, crew } of taken) {
    const unsuitable = crew.filter(
      ({ workerId }) =>
        !workers.some(
          ({ id, active, tradeId }) => id === workerId && active && tradeId === job.tradeId,
        ),
    );
    refuseThose('WORKER_UNSUITABLE', job, unsuitable);
  }
  const today = dateIn(after.timeZone, tx.now);
  for (const hold of taken) {
    const earlier = had.find(({ job }) => job.id === hold.job.id);
    await take(tx, hold, askedMoreOf(hold, earlier, today), today);
  }
}

export function everyoneEverOn(jobs: Job[]): string[] {
  return jobs.flatMap((job) => [...job.stints.map(({ workerId }) => workerId), ...standInsOf(job)]);
}

/** Whoever changes a worker's days, held or off, holds this lock. */
export function lockWorkers(
  { db }: Tx,
  ids: string[],
): Promise<Pick<Row<'workers'>, 'id' | 'tradeId' | 'active'>[]> {
  return db
    .selectFrom('workers')
    .select(['id', 'tradeId', 'active'])
    .where('id', 'in', [...new Set(ids)])
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Those who join, start or get a new day ahead. What else the others are doing must not stop the step. */
function askedMoreOf({ crew, days }: Hold, earlier: Hold | undefined, today: string): string[] {
  const heldBefore = new Set(earlier?.days.map(keyOf));
  return [
    ...crew.filter((row) => !earlier?.crew.some((was) => isDeepStrictEqual(was, row))),
    ...days.filter((row) => crew.length > 0 && row.day >= today && !heldBefore.has(keyOf(row))),
  ].map(({ workerId }) => workerId);
}

function keyOf({ workerId, day }: PersonDay): string {
  return workerId + day;
}

const dayIsOff = sql<SqlBool>`exists (
  select 1 from "daysOff"
  where "daysOff"."workerId" = "workerDays"."workerId" and "daysOff".day = "workerDays".day
)`;

async function take(
  { db }: Tx,
  { job, crew, days }: Hold,
  needed: string[],
  today: string,
): Promise<void> {
  const runningOver =
    needed.length === 0
      ? []
      : await db
          .selectFrom('crews')
          .select('workerId')
          .where('workerId', 'in', [...new Set(needed)])
          .where('lastDay', '<', today)
          .execute();
  if (crew.length > 0) await db.insertInto('crews').values(crew).execute();

  const held =
    days.length === 0
      ? []
      : await db
          .insertInto('workerDays')
          .values(days)
          .onConflict((conflict) => conflict.doNothing())
          .returning(['workerId', 'day'])
          .returning(dayIsOff.as('isOff'))
          .execute();
  const got = new Set(held.filter(({ isOff }) => !isOff).map(keyOf));
  refuseThose('WORKER_UNAVAILABLE', job, [
    ...runningOver,
    ...days.filter((day) => !got.has(keyOf(day))),
  ]);
}

function refuseThose(
  code: 'WORKER_UNSUITABLE' | 'WORKER_UNAVAILABLE',
  job: Job,
  atFault: { workerId: string }[],
): void {
  const workerIds = [...new Set(atFault.map(({ workerId }) => workerId))];
  if (workerIds.length > 0)
    throw new Refusal(code, { workerIds, jobId: job.id } satisfies RefusedCrew);
}

/** The live bookings that hold a worker. With the worker's row locked, no other can join them. */
export function bookingsHolding(db: Database, workerId: string): Promise<BookingReference[]> {
  return db
    .selectFrom('bookings')
    .select(['id', 'code'])
    .where('id', 'in', db.selectFrom('crews').select('bookingId').where('workerId', '=', workerId))
    .orderBy('startDate')
    .execute();
}
