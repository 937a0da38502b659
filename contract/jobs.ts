import type { CalendarDate } from './calendar';
import type { PlannedJob } from './schemas/job';

export const jobStates = ['planned', 'started', 'finished'] as const;
export type JobState = (typeof jobStates)[number];

/** One worker's time on a job. A worker who left keeps the days that he worked. */
export interface Stint {
  workerId: string;
  /** Left out, from the job's first day. */
  from?: CalendarDate;
  /** The first day without him. Left out, he is still on the crew. */
  until?: CalendarDate;
}

/** One trade's part of an order, as it is stored. */
export interface Job extends PlannedJob {
  id: string;
  state: JobState;
  /** Frozen when the job is scheduled: the days that are billed, then any that were added at no charge. */
  workDays: CalendarDate[];
  stints: Stint[];
  finishedOn: CalendarDate | null;
}

export function crewOf({ stints }: Pick<Job, 'stints'>): string[] {
  return stints.filter(({ until }) => until === undefined).map(({ workerId }) => workerId);
}

/** Whether these are the same workers, in whatever order. */
export function isSameCrew(crew: readonly string[], workerIds: readonly string[]): boolean {
  return crew.length === workerIds.length && workerIds.every((id) => crew.includes(id));
}

/** Who works on which day: as it was for days gone by, and as planned for the rest. */
export function personDaysOf({
  stints,
  workDays,
  finishedOn,
}: Job): { workerId: string; day: CalendarDate }[] {
  return stints.flatMap(({ workerId, from = '', until }) =>
    workDays
      .filter((day) => day >= from && (!until || day < until) && (!finishedOn || day <= finishedOn))
      .map((day) => ({ workerId, day })),
  );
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
