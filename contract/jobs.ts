import { addDays, dateIn, midnightOf, type CalendarDate, type TimeZone } from './calendar';
import { limits } from './limits';
import type { PlannedJob } from './schemas/job';
import { resized, type WorkCalendar, type WorkingHours } from './workCalendar';

export const jobStates = ['planned', 'started', 'finished'] as const;
export type JobState = (typeof jobStates)[number];

export interface PersonDay {
  workerId: string;
  day: CalendarDate;
}

export interface WorkerDates {
  workerId: string;
  days: CalendarDate[];
}

/** One worker's time on a job. A worker who left keeps the days that he worked. */
export interface Stint {
  workerId: string;
  /** Left out, from the job's first day. */
  from?: CalendarDate;
  /** The first day without him. Left out, he is still on the crew. */
  until?: CalendarDate;
}

/** A work day on which a worker of the job did not come, or will not. */
export interface Absence extends PersonDay {
  /** Who has the day in his place. */
  standInId?: string;
}

/** One trade's part of an order, as it is stored. */
export interface Job extends PlannedJob {
  id: string;
  state: JobState;
  /** Frozen when the job is scheduled: the days that are billed, then any that were added at no charge. */
  workDays: CalendarDate[];
  stints: Stint[];
  absences?: Absence[];
  finishedOn: CalendarDate | null;
  /** It was ended after its last day, and nobody has said yet whether the crew worked on these. */
  unsettledDays?: CalendarDate[];
}

export function crewOf({ stints }: Pick<Job, 'stints'>): string[] {
  return stints.filter(({ until }) => until === undefined).map(({ workerId }) => workerId);
}

/** Whether these are the same workers, in whatever order. */
export function isSameCrew(crew: readonly string[], workerIds: readonly string[]): boolean {
  return crew.length === workerIds.length && workerIds.every((id) => crew.includes(id));
}

/** The crew's days, had nobody been absent. */
function rotaOf({ stints, workDays, finishedOn }: Job): PersonDay[] {
  const rota: PersonDay[] = [];
  for (const { workerId, from = '', until } of stints) {
    for (const day of workDays) {
      const isHis = day >= from && (!until || day < until) && (!finishedOn || day <= finishedOn);
      if (isHis) rota.push({ workerId, day });
    }
  }
  return rota;
}

/** Follows a day of the rota from hand to hand, since a stand-in can be absent too. */
function handOvers(absences: readonly Absence[], { workerId, day }: PersonDay): Absence[] {
  const absence = absences.find((one) => one.workerId === workerId && one.day === day);
  if (!absence?.standInId) return absence ? [absence] : [];
  const others = absences.filter((one) => one !== absence);
  return [absence, ...handOvers(others, { workerId: absence.standInId, day })];
}

/** Who works on which day: as it was for days gone by, and as planned for the rest. */
export function personDaysOf(job: Job): PersonDay[] {
  const { absences } = job;
  if (!absences) return rotaOf(job);
  const worked = new Map<string, PersonDay>();
  for (const planned of rotaOf(job)) {
    const last = handOvers(absences, planned).at(-1);
    const workerId = last ? last.standInId : planned.workerId;
    // A stand-in who has since joined the crew still works his day only once.
    if (workerId) worked.set(workerId + planned.day, { workerId, day: planned.day });
  }
  return [...worked.values()];
}

export function daysOf(personDays: readonly PersonDay[], workerId: string): CalendarDate[] {
  return personDays
    .filter((one) => one.workerId === workerId)
    .map(({ day }) => day)
    .sort();
}

/** With him absent on these days, and the stand-in, if there is one, in his place. */
export function withAbsence(
  job: Job,
  workerId: string,
  days: readonly CalendarDate[],
  standInId?: string,
): Job {
  const { absences = [] } = withPresence(job, workerId, days);
  const added = days.map((day) => ({ workerId, day, ...(standInId && { standInId }) }));
  return { ...job, absences: [...absences, ...added] };
}

/** With these days his own again. */
export function withPresence(job: Job, workerId: string, days: readonly CalendarDate[]): Job {
  const isKept = (one: Absence): boolean => one.workerId !== workerId || !days.includes(one.day);
  return { ...job, absences: job.absences?.filter(isKept) };
}

/** An absence lapses when the job leaves its day or the worker leaves the job, and its stand-in goes with it. */
export function withoutLapsedAbsences(job: Job): Job {
  const { absences } = job;
  if (!absences) return job;
  const standing = new Set(rotaOf(job).flatMap((planned) => handOvers(absences, planned)));
  return { ...job, absences: absences.filter((absence) => standing.has(absence)) };
}

/** Those who were given some of the job's days without being on its crew. */
export function standInsOf(job: Job): string[] {
  const crew = crewOf(job);
  const named = job.absences?.flatMap(({ standInId }) => standInId ?? []);
  return [...new Set(named)].filter((id) => !crew.includes(id));
}

/** Each work day with how many fewer come than were ordered. */
export function gapsOf(job: Job): { day: CalendarDate; missing: number }[] {
  const personDays = personDaysOf(job);
  return job.workDays
    .map((day) => ({
      day,
      missing: job.workerCount - personDays.filter((one) => one.day === day).length,
    }))
    .filter(({ missing }) => missing > 0);
}

/** The days that an absence leaves short. */
export function uncoveredDaysOf(job: Job): CalendarDate[] {
  const { absences = [] } = job;
  if (absences.length === 0) return [];
  return gapsOf(job)
    .map(({ day }) => day)
    .filter((day) => absences.some((absence) => absence.day === day));
}

/** Who misses which days, and who comes on which in their place. */
export function coverOf(job: Job): Record<'away' | 'standIns', WorkerDates[]> {
  const { absences = [] } = job;
  const datesOf = (workerIds: string[], personDays: PersonDay[]): WorkerDates[] =>
    workerIds
      .map((workerId) => ({ workerId, days: daysOf(personDays, workerId) }))
      .filter(({ days }) => days.length > 0);
  return {
    away: datesOf(crewOf(job), absences),
    standIns: datesOf(standInsOf(job), absences.length > 0 ? personDaysOf(job) : []),
  };
}

/** The work days after its last, up to today, as far as it may be extended. */
export function daysPastEnd(
  { days, workDays }: Pick<Job, 'days' | 'workDays'>,
  today: CalendarDate,
  calendar: WorkCalendar,
): CalendarDate[] {
  return resized(workDays, days + limits.extraDays, calendar)
    .slice(workDays.length)
    .filter((day) => day <= today);
}

/** Who may have worked on which of its unsettled days. */
export function unsettledOf(job: Job): PersonDay[] {
  return rotaOf({ ...job, workDays: job.unsettledDays ?? [] });
}

/** Today belongs to the new crew until working hours are over, and then to the one that worked it. */
export function firstDayLeft(timeZone: TimeZone, now: number, hours: WorkingHours): CalendarDate {
  const today = dateIn(timeZone, now);
  const closesAt = midnightOf(today, timeZone) + Date.parse(`1970-01-01T${hours.to}Z`);
  return now < closesAt ? today : addDays(today, 1);
}

/** With these workers from that day on. Before the job starts, nobody has a day to keep. */
export function withCrew(job: Job, workerIds: readonly string[], from: CalendarDate): Job {
  if (job.state === 'planned')
    return { ...job, stints: workerIds.map((workerId) => ({ workerId })) };
  const crew = crewOf(job);
  const stayingOrLeft = job.stints.map((stint) =>
    stint.until || workerIds.includes(stint.workerId) ? stint : { ...stint, until: from },
  );
  const joining = workerIds
    .filter((id) => !crew.includes(id))
    .map((workerId) => ({ workerId, from }));
  return { ...job, stints: [...stayingOrLeft, ...joining] };
}

export interface Shortfall {
  personDays: number;
  amountIdr: number;
}

/** Labour that was billed and never came. It shows once a job is finished, or its order completed. */
export function shortfallOf(jobs: readonly Job[], isCompleted: boolean): Shortfall {
  const shortfall = { personDays: 0, amountIdr: 0 };
  for (const job of jobs) {
    if (job.state !== 'finished' && !isCompleted) continue;
    const billed = job.workerCount * job.days;
    const missing = Math.max(0, billed - (job.state === 'planned' ? 0 : personDaysOf(job).length));
    shortfall.personDays += missing;
    shortfall.amountIdr += Math.round((job.laborIdr / billed) * missing);
  }
  return shortfall;
}
