import {
  daysOf,
  personDaysOf,
  shortfallOf,
  spanOf,
  withAbsence,
  withPresence,
  type CalendarDate,
  type Job,
  type PersonDay,
} from '#contract';

import { invalidInput } from '../../../basics/refusal';
import { about, jobOf, replacing } from '../jobs';
import type { Acting, Outcome } from '../step';
import { namingWorkers } from './staffing';
import { todayOf } from './work';

type DayOfAJob = PersonDay & { jobId?: string };

/** Strikes out a day on which he did not come. Days ahead are given up by time off. */
export async function markAbsent(acting: Acting, asked: DayOfAJob): Promise<Outcome | null> {
  const { job, isAbsent } = attendanceOf(acting, asked);
  if (isAbsent) return null;
  const { workerId, day } = asked;
  return onDays(acting, withAbsence(job, workerId, [day]), [day], [workerId]);
}

/** Puts a day back, and takes it from whoever had it in his place. */
export async function markPresent(acting: Acting, asked: DayOfAJob): Promise<Outcome | null> {
  const { job, isAbsent } = attendanceOf(acting, asked);
  if (!isAbsent) return null;
  const { workerId, day } = asked;
  const restored = withPresence(job, workerId, [day]);
  const { changes, entry } = await onDays(acting, restored, [day], [workerId]);

  // An explanation lapses with the day that it explained. Money that was credited still counts.
  const { jobs, status, labourSettledIdr, creditedIdr } = acting.booking;
  const { amountIdr } = shortfallOf(replacing(jobs, restored), status === 'completed');
  const stillSettledIdr = Math.min(labourSettledIdr, Math.max(amountIdr, creditedIdr));
  return { changes: { ...changes, labourSettledIdr: stillSettledIdr }, entry };
}

function attendanceOf(
  acting: Acting,
  { jobId, workerId, day }: DayOfAJob,
): { job: Job; isAbsent: boolean } {
  const job = jobOf(acting.booking, jobId);
  const isAbsent = daysOf(job.absences ?? [], workerId).includes(day);
  const isHis = isAbsent || daysOf(personDaysOf(job), workerId).includes(day);
  if (!isHis || day > todayOf(acting)) throw invalidInput({ path: 'day', issue: 'INVALID' });
  return { job, isAbsent };
}

/** A job that has changed on some of its days, with the workers whom the timeline names. */
export async function onDays(
  acting: Acting,
  job: Job,
  days: CalendarDate[],
  workerIds: string[],
): Promise<Outcome> {
  const { booking } = acting;
  return {
    changes: { jobs: replacing(booking.jobs, job) },
    entry: {
      ...spanOf([{ workDays: days }]),
      ...(await namingWorkers(acting, workerIds)),
      ...about(job, booking),
    },
  };
}
