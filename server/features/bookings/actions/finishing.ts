/** How a job ends, and what becomes of the days between its last and its ending. */
import {
  lastOf,
  daysPastEnd,
  unsettledOf,
  withAbsence,
  type CalendarDate,
  type Job,
  type PersonDay,
} from '#contract';

import { invalidInput } from '../../../basics/refusal';
import type { Database } from '../../../database';
import { readCalendar } from '../../firm';
import { about, jobOf, replacing } from '../jobs';
import type { Acting, Outcome } from '../step';
import { todayOf } from './work';

export async function finishJob(
  acting: Acting,
  { jobId, workedUntil }: { jobId?: string; workedUntil?: CalendarDate },
): Promise<Outcome> {
  const { tx, booking } = acting;
  const ended = await finished(acting, jobOf(booking, jobId));
  const job = workedUntil ? await settled(tx.db, ended, workedUntil) : ended;
  return { changes: { jobs: replacing(booking.jobs, job) }, entry: about(job, booking) };
}

export async function settleDays(
  { tx, booking }: Acting,
  { jobId, workedUntil }: { jobId?: string; workedUntil: CalendarDate },
): Promise<Outcome> {
  const job = await settled(tx.db, jobOf(booking, jobId), workedUntil);
  return {
    changes: { jobs: replacing(booking.jobs, job) },
    entry: { startDate: workedUntil, endDate: workedUntil, ...about(job, booking) },
  };
}

/** Every job that is under way ends today. */
export async function allStopped(acting: Acting): Promise<Job[]> {
  const jobs = [];
  for (const job of acting.booking.jobs) {
    jobs.push(job.state === 'started' ? await finished(acting, job) : job);
  }
  return jobs;
}

/** A late ending does not show that the crew worked on, nor that it did not, so those days stay open. */
async function finished(acting: Acting, job: Job): Promise<Job> {
  const today = todayOf(acting);
  const isLate = lastOf(job.workDays) < today;
  const unsettledDays = isLate ? daysPastEnd(job, today, await readCalendar(acting.tx.db)) : [];
  const open = unsettledDays.length > 0 && { unsettledDays };
  return { ...job, state: 'finished', finishedOn: today, ...open };
}

/** Adds the days up to `workedUntil` at no charge, struck out for whoever cannot have been there. */
async function settled(db: Database, before: Job, workedUntil: CalendarDate): Promise<Job> {
  const { unsettledDays = [], ...job } = before;
  if (![lastOf(job.workDays), ...unsettledDays].includes(workedUntil)) {
    throw invalidInput({ path: 'workedUntil', issue: 'INVALID' });
  }
  const added = unsettledDays.filter((day) => day <= workedUntil);
  const away = await thoseAway(db, unsettledOf({ ...job, unsettledDays: added }));
  return away.reduce<Job>((longer, { workerId, day }) => withAbsence(longer, workerId, [day]), {
    ...job,
    workDays: [...job.workDays, ...added],
  });
}

/** Off, or at work elsewhere. A job that only planned on him refuses the step, until it is moved. */
async function thoseAway(db: Database, wanted: PersonDay[]): Promise<PersonDay[]> {
  if (wanted.length === 0) return [];
  const workerIds = [...new Set(wanted.map(({ workerId }) => workerId))];
  const days = [...new Set(wanted.map(({ day }) => day))];
  const off = await db
    .selectFrom('daysOff')
    .select(['workerId', 'day'])
    .where('workerId', 'in', workerIds)
    .where('day', 'in', days)
    .execute();
  const held = await db
    .selectFrom('workerDays')
    .innerJoin('bookings', 'bookings.id', 'workerDays.bookingId')
    .select(['workerId', 'day', 'jobId', 'jobs'])
    .where('workerId', 'in', workerIds)
    .where('day', 'in', days)
    .execute();
  const away = [...off, ...held.filter((row) => jobOf(row, row.jobId).state !== 'planned')];
  return wanted.filter(({ workerId, day }) =>
    away.some((one) => one.workerId === workerId && one.day === day),
  );
}
