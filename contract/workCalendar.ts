import { addDays, type CalendarDate } from './calendar';

export interface ClosedDates {
  from: CalendarDate;
  to: CalendarDate;
  name: string;
}

/** When the firm works. */
export interface WorkCalendar {
  /** Weekly, from 1 for Monday to 7 for Sunday. */
  restDays: readonly number[];
  closedDates: readonly ClosedDates[];
}

export interface WorkingHours {
  /** `HH:MM` in the job's city. */
  from: string;
  to: string;
}

export const defaultRestDays = [7];
export const defaultWorkingHours: WorkingHours = { from: '08:00', to: '16:00' };

export function closureOn(
  date: CalendarDate,
  { closedDates }: WorkCalendar,
): ClosedDates | undefined {
  return closedDates.find(({ from, to }) => from <= date && date <= to);
}

export function isRestDay(date: CalendarDate, { restDays }: WorkCalendar): boolean {
  return restDays.includes(new Date(date).getUTCDay() || 7);
}

export function workDayAfter(date: CalendarDate, calendar: WorkCalendar): CalendarDate {
  let day = addDays(date, 1);
  while (isRestDay(day, calendar) || closureOn(day, calendar)) day = addDays(day, 1);
  return day;
}

/** So many days of work. The first is the one that was chosen, which may be a rest day. */
export function workDaysOf(
  start: CalendarDate,
  count: number,
  calendar: WorkCalendar,
): CalendarDate[] {
  return resized([start], count, calendar);
}

/** Keeps the days that are there, since they are frozen, and adds to or cuts their end. */
export function resized(
  days: readonly CalendarDate[],
  count: number,
  calendar: WorkCalendar,
): CalendarDate[] {
  const kept = days.slice(0, count);
  while (kept.length < count) kept.push(workDayAfter(lastOf(kept), calendar));
  return kept;
}

export function firstOf(days: readonly CalendarDate[]): CalendarDate {
  return days.reduce((first, day) => (day < first ? day : first));
}

export function lastOf(days: readonly CalendarDate[]): CalendarDate {
  return days.reduce((last, day) => (day > last ? day : last));
}

/** How a job follows those before it. */
export interface Link {
  /** It starts with the job before it. */
  alongside?: boolean;
  /** Calendar days to leave after those before it, as for plaster to dry. */
  waitDays?: number;
}

export interface Dated {
  workDays: readonly CalendarDate[];
}

/** Where a job begins by its link. Jobs that run alongside each other are all over before the next. */
export function startAfter(
  earlier: readonly Dated[],
  { alongside, waitDays = 0 }: Link,
  calendar: WorkCalendar,
): CalendarDate {
  if (alongside) return firstOf(earlier.slice(-1).flatMap(({ workDays }) => workDays));
  return workDayAfter(addDays(spanOf(earlier).endDate, waitDays), calendar);
}

/** Gives each job its days, in order, from the day on which the first begins. */
export function scheduleJobs<Job extends Link & { days: number }>(
  jobs: readonly Job[],
  startDate: CalendarDate,
  calendar: WorkCalendar,
): (Job & { workDays: CalendarDate[] })[] {
  const scheduled: (Job & { workDays: CalendarDate[] })[] = [];
  for (const job of jobs) {
    const start = scheduled.length === 0 ? startDate : startAfter(scheduled, job, calendar);
    scheduled.push({ ...job, workDays: workDaysOf(start, job.days, calendar) });
  }
  return scheduled;
}

export function spanOf(jobs: readonly Dated[]): { startDate: CalendarDate; endDate: CalendarDate } {
  // Every row of a list comes through here, and `flatMap` would take most of the time.
  const days = ([] as CalendarDate[]).concat(...jobs.map(({ workDays }) => workDays));
  return { startDate: firstOf(days), endDate: lastOf(days) };
}

/** How long a plan takes before it has a date: days of work, and days of waiting between them. */
export function durationOf(jobs: readonly (Link & { days: number })[]): {
  workDays: number;
  waitDays: number;
} {
  const duration = { workDays: 0, waitDays: 0 };
  let longest = 0;
  for (const [index, { days, alongside, waitDays = 0 }] of jobs.entries()) {
    if (!alongside && index > 0) [longest, duration.waitDays] = [0, duration.waitDays + waitDays];
    duration.workDays += Math.max(0, days - longest);
    longest = Math.max(longest, days);
  }
  return duration;
}
