import type { CalendarDate } from '#contract';

export interface DaysOffTables {
  /** Written only under the worker's lock, like `workerDays`, so that no day is ever in both. */
  daysOff: { workerId: string; day: CalendarDate };
}
