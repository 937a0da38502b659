import { sql } from 'kysely';

import {
  crewOf,
  dateIn,
  daysOf,
  firstOf,
  lastOf,
  personDaysOf,
  type PersonDay,
  type CalendarDate,
  type CheckedOf,
  type DaysOnJob,
  type DaysWorked,
  type DoubtfulJob,
  type Job,
} from '#contract';

import { isOneOf, type Database } from '../../../database';
import type { Services } from '../../../services';
import type { BookingRow } from '../rows';

type Asked = CheckedOf<'getDaysWorked', 'query'>;

const columns = ['id', 'code', 'customerName', 'status', 'jobs', 'timeZone', 'revisitOf'] as const;
type Order = Pick<BookingRow, (typeof columns)[number]>;

/** A day counts once it has come, on a job that was started, unless it is struck out. */
export async function readDaysWorked({ db, clock }: Services, asked: Asked): Promise<DaysWorked> {
  const jobsOf = new Map<string, DaysOnJob[]>();
  const doubts: (Omit<DoubtfulJob, 'workerNames'> & { crew: string[] })[] = [];

  for (const booking of await findOrders(db, asked)) {
    const { id, code, customerName, revisitOf } = booking;
    const today = dateIn(booking.timeZone, clock.now());
    for (const job of booking.jobs) {
      const about = { order: { id, code, customerName }, jobId: job.id };
      const doubt = doubtAbout(booking, job, asked, today);
      if (doubt) doubts.push({ ...about, ...doubt, crew: crewOf(job) });
      for (const [workerId, days] of daysOn(job, asked, today)) {
        const earlier = jobsOf.get(workerId) ?? [];
        jobsOf.set(workerId, [...earlier, { ...about, isRevisit: revisitOf !== null, ...days }]);
      }
    }
  }

  const named = [...jobsOf.keys(), ...doubts.flatMap(({ crew }) => crew)];
  const workers = await db
    .selectFrom('workers')
    .innerJoin('trades', 'trades.id', 'workers.tradeId')
    .select(['workers.id', 'workers.name', 'phone', 'trades.name as tradeName', 'trades.nameEn'])
    .where(isOneOf('workers.id', named))
    .orderBy('workers.key')
    .execute();
  return {
    workers: workers.flatMap(({ tradeName, nameEn, ...worker }) => {
      const jobs = jobsOf.get(worker.id)?.sort((a, b) => startOf(a) - startOf(b));
      if (!jobs) return [];
      // Orders of 0.1.0 could give a worker's day to two jobs.
      const total = new Set(jobs.flatMap(({ days }) => days)).size;
      return { ...worker, trade: { name: tradeName, nameEn }, total, jobs };
    }),
    doubtfulJobs: doubts.map(({ crew, ...doubt }) => ({
      ...doubt,
      workerNames: workers.filter(({ id }) => crew.includes(id)).map(({ name }) => name),
    })),
  };
}

/** The orders that hold a day of the range, may have one struck out or unsettled, or have run over into it. */
async function findOrders(db: Database, { from, to, workerId }: Asked): Promise<Order[]> {
  const isHis = workerId ? sql<boolean>`"workerId" = ${workerId}` : sql<boolean>`true`;
  const found = await db
    .selectFrom('workerDays')
    .select('bookingId')
    .where(isHis)
    .where((eb) => eb.between('day', from, to))
    // For a plain union, SQLite would read each table whole to have it in order.
    .unionAll(
      db
        .selectFrom('workerOrders')
        .select('bookingId')
        .where(sql<boolean>`coalesce(${isHis}, false)`)
        .where('lastStruckDay', '>=', from),
    )
    .unionAll(db.selectFrom('crews').select('bookingId').where(isHis).where('lastDay', '<', to))
    .execute();
  return db
    .selectFrom('bookings')
    .select(columns)
    .where(isOneOf('id', [...new Set(found.map(({ bookingId }) => bookingId))]))
    .orderBy('code')
    .execute();
}

type Days = Pick<DaysOnJob, 'days' | 'struckDays' | 'coveredDays'>;

function daysOn(job: Job, asked: Asked, today: CalendarDate): [workerId: string, days: Days][] {
  if (job.state === 'planned') return [];
  const isAsked = ({ workerId, day }: PersonDay): boolean =>
    asked.from <= day &&
    day <= asked.to &&
    day <= today &&
    workerId === (asked.workerId ?? workerId);
  const worked = personDaysOf(job).filter(isAsked);
  const struck = job.absences?.filter(isAsked) ?? [];
  const covered = struck.filter(({ standInId }) => standInId);
  return [...new Set([...worked, ...struck].map(({ workerId }) => workerId))].map((id) => [
    id,
    { days: daysOf(worked, id), struckDays: daysOf(struck, id), coveredDays: daysOf(covered, id) },
  ]);
}

function startOf({ days, struckDays }: Days): number {
  return Date.parse(firstOf([...days, ...struckDays]));
}

/** Only the operator knows whether the crew came, so such days are pointed out and not counted. */
function doubtAbout(
  { status }: Order,
  { state, workDays, unsettledDays }: Job,
  { from, to }: Asked,
  today: CalendarDate,
): Pick<DoubtfulJob, 'kind' | 'date'> | null {
  if (from > today) return null;
  const until = firstOf([to, today]);
  if (state === 'started' && lastOf(workDays) < until) {
    return { kind: 'runningOver', date: lastOf(workDays) };
  }
  const isAsked = (day: CalendarDate): boolean => from <= day && day <= until;
  if (unsettledDays?.some(isAsked)) return { kind: 'endedLate', date: lastOf(workDays) };
  const isCleared = status === 'paid' || status === 'in_progress';
  if (state === 'planned' && isCleared && workDays.some(isAsked)) {
    return { kind: 'notStarted', date: firstOf(workDays) };
  }
  return null;
}
