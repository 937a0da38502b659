/** What a worker's time off takes from the jobs that count on him. */
import {
  addDays,
  daysOf,
  limits,
  personDaysOf,
  uncoveredDaysOf,
  type CalendarDate,
  type Job,
  type TimeOff,
} from '#contract';

import { invalidInput } from '../../../basics/refusal';

export interface LostDays {
  /** His days in the spell. */
  held: CalendarDate[];
  /** What a stand-in would get: the days still ahead that he holds, or has given up to nobody. */
  toCover: CalendarDate[];
}

export function datesIn({ from, to }: TimeOff): CalendarDate[] {
  if (to < from) throw invalidInput({ path: 'to', issue: 'INVALID' });
  const limit = limits.timeOffDays;
  if (to >= addDays(from, limit)) throw invalidInput({ path: 'to', issue: 'TOO_LARGE', limit });
  const dates = [];
  for (let day = from; day <= to; day = addDays(day, 1)) dates.push(day);
  return dates;
}

export function lostDaysOf(
  job: Job,
  workerId: string,
  dates: CalendarDate[],
  firstDayLeft: CalendarDate,
): LostDays {
  const held = daysOf(personDaysOf(job), workerId).filter((day) => dates.includes(day));
  const short = uncoveredDaysOf(job);
  const uncovered = job.absences?.filter(({ day, standInId }) => !standInId && short.includes(day));
  const his = [...held, ...daysOf(uncovered ?? [], workerId)];
  const toCover = dates.filter((day) => day >= firstDayLeft && his.includes(day));
  return { held, toCover: job.state === 'finished' ? [] : toCover };
}
