import {
  crewOf,
  firstOf,
  lastOf,
  standInsOf,
  startAfter,
  workDaysOf,
  type CalendarDate,
  type Job,
  type WorkCalendar,
} from '#contract';

import { invalidInput } from '../../basics/refusal';
import type { EntryDetails } from './step';

/** A booking of one job does not need it named. */
export function jobOf({ jobs }: { jobs: Job[] }, jobId: string | undefined): Job {
  const job = jobId ? jobs.find(({ id }) => id === jobId) : jobs.length === 1 && jobs[0];
  if (!job) throw invalidInput({ path: 'jobId', issue: jobId ? 'INVALID' : 'REQUIRED' });
  return job;
}

export function firstJobOf<Item>({ jobs: [first] }: { jobs: Item[] }): Item {
  if (!first) throw new Error('There is always a job');
  return first;
}

export function replacing(jobs: Job[], changed: Job): Job[] {
  return jobs.map((job) => (job.id === changed.id ? changed : job));
}

export function movedTo(job: Job, start: CalendarDate, calendar: WorkCalendar): Job {
  if (start === firstOf(job.workDays)) return job;
  return { ...job, workDays: workDaysOf(start, job.workDays.length, calendar) };
}

/** A job that was finished early lets the next begin early too. */
export function daysInUse({ workDays, finishedOn }: Job): { workDays: CalendarDate[] } {
  return { workDays: finishedOn ? workDays.filter((day) => day <= finishedOn) : workDays };
}

/**
 * Moves the planned jobs after this one to where their links put them. With `onlyLater`, one that
 * already starts late enough stays.
 */
export function withLaterJobsMoved(
  jobs: Job[],
  after: Job,
  calendar: WorkCalendar,
  { onlyLater = false } = {},
): Job[] {
  const placed = jobs.slice(0, jobs.findIndex(({ id }) => id === after.id) + 1);
  for (const job of jobs.slice(placed.length)) {
    const linked = startAfter(placed.map(daysInUse), job, calendar);
    const start = onlyLater ? lastOf([linked, firstOf(job.workDays)]) : linked;
    placed.push(job.state === 'planned' ? movedTo(job, start, calendar) : job);
  }
  return placed;
}

/** Names the job in the timeline, where the booking has several. */
export function about(job: Job, { jobs }: { jobs: Job[] }): EntryDetails {
  return jobs.length > 1 ? { tradeName: job.trade.name, tradeNameEn: job.trade.nameEn } : {};
}

/** The crews, and those who stand in for them. */
export function everyoneOn(jobs: Job[]): string[] {
  return [...new Set(jobs.flatMap((job) => [...crewOf(job), ...standInsOf(job)]))];
}
