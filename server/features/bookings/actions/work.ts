import {
  bookableDates,
  closureOn,
  crewOf,
  dateIn,
  firstOf,
  lastOf,
  limits,
  reschedulableDates,
  resized,
  shortfallOf,
  startDateRefusal,
  type CalendarDate,
  type Job,
  type WorkCalendar,
} from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { readCalendar } from '../../firm';
import { about, firstJobOf, jobOf, movedTo, replacing, withLaterJobsMoved } from '../jobs';
import type { Acting, Outcome } from '../step';
import { naming, staffed } from './staffing';

interface OnAJob {
  jobId?: string;
  moveLater?: boolean;
  reason?: string | null;
}

export function todayOf({ tx, booking }: Acting): CalendarDate {
  return dateIn(booking.timeZone, tx.now);
}

/** A customer starts from tomorrow, and staff also today. Nobody starts on a closed date. */
export function checkStartDate(
  startDate: CalendarDate,
  today: CalendarDate,
  calendar: WorkCalendar,
  isCustomer: boolean,
): void {
  const refusal = startDateRefusal(
    startDate,
    (isCustomer ? bookableDates : reschedulableDates)(today),
  );
  if (refusal) throw new Refusal(refusal);
  if (closureOn(startDate, calendar)) throw new Refusal('START_DATE_CLOSED');
}

/** Moves one job or, where none is named, the whole order. */
export async function reschedule(
  acting: Acting,
  {
    jobId,
    moveLater = !jobId,
    startDate,
    workerIds,
    reason,
  }: OnAJob & { startDate: CalendarDate; workerIds?: string[] },
): Promise<Outcome | null> {
  const { tx, user, booking } = acting;
  const isCustomer = user.role === 'customer';
  if (isCustomer && (workerIds || jobId || !moveLater)) throw new Refusal('FORBIDDEN');
  const calendar = await readCalendar(tx.db);
  checkStartDate(startDate, todayOf(acting), calendar, isCustomer);

  const before = jobId ? jobOf(booking, jobId) : firstJobOf(booking);
  if (before.state !== 'planned') throw invalidInput({ path: 'jobId', issue: 'REQUIRED' });
  const moved = movedTo(before, startDate, calendar);
  let jobs = replacing(booking.jobs, moved);
  if (moveLater && moved !== before) jobs = withLaterJobsMoved(jobs, moved, calendar);
  if (workerIds) jobs = await staffed(acting, jobs, [{ jobId: moved.id, workerIds }]);

  const job = jobOf({ jobs }, moved.id);
  if (job === before) return null;
  const crew = job !== moved && (await naming(acting, [job]));
  return {
    changes: { jobs },
    entry: { startDate, note: reason, ...crew, ...(jobId && about(job, booking)) },
  };
}

/** A late start moves the job to today, which needs the crew on days that it did not hold. */
export async function start(
  acting: Acting,
  { jobId, moveLater, asPlanned }: OnAJob & { asPlanned?: boolean },
): Promise<Outcome> {
  const { tx, booking } = acting;
  const [planned, today] = [jobOf(booking, jobId), todayOf(acting)];
  if (crewOf(planned).length === 0) throw new Refusal('NO_WORKER_ASSIGNED');

  const calendar = await readCalendar(tx.db);
  const isLate = !asPlanned && firstOf(planned.workDays) !== today;
  const job: Job = { ...(isLate ? movedTo(planned, today, calendar) : planned), state: 'started' };
  return {
    changes: { jobs: pushingLater(booking.jobs, job, calendar, isLate && moveLater) },
    entry: {
      startDate: isLate ? today : undefined,
      endDate: lastOf(job.workDays),
      ...about(job, booking),
    },
  };
}

/** Adds days at no charge. */
export async function extendJob(
  acting: Acting,
  { jobId, moveLater, days, reason }: OnAJob & { days: number },
): Promise<Outcome> {
  const { tx, booking } = acting;
  const before = jobOf(booking, jobId);
  const limit = before.days + limits.extraDays - before.workDays.length;
  if (days > limit) throw invalidInput({ path: 'days', issue: 'TOO_LARGE', limit });

  const calendar = await readCalendar(tx.db);
  const job = {
    ...before,
    workDays: resized(before.workDays, before.workDays.length + days, calendar),
  };
  return {
    changes: { jobs: pushingLater(booking.jobs, job, calendar, moveLater) },
    entry: { endDate: lastOf(job.workDays), note: reason, ...about(job, booking) },
  };
}

function pushingLater(jobs: Job[], changed: Job, calendar: WorkCalendar, moveLater = true): Job[] {
  const all = replacing(jobs, changed);
  return moveLater ? withLaterJobsMoved(all, changed, calendar, { onlyLater: true }) : all;
}

/** Closes the matter of labour that never came, with a reason in place of a credit. */
export function explainLabour({ booking }: Acting, { reason }: { reason: string }): Outcome {
  const { amountIdr } = shortfallOf(booking.jobs, booking.status === 'completed');
  return { changes: { labourSettledIdr: amountIdr }, entry: { note: reason } };
}
