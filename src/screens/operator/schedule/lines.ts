import {
  cityKey,
  type CalendarDate,
  type Schedule,
  type ScheduledJob,
  type ScheduledWorker,
  type Trade,
} from '#contract';

/** A day as the grid draws it. */
export interface Column {
  day: CalendarDate;
  /** Its place in the week. */
  index: number;
  isToday: boolean;
  /** Why the firm does not work: the name of a closure, or a rest day. */
  closedFor: string | undefined;
}

export type Filters = {
  trade?: string;
  city?: string;
};

export type Line =
  | { kind: 'heading'; id: string; trade: Trade | undefined; count: number }
  | { kind: 'short'; id: string; job: ScheduledJob; trade: Trade | undefined }
  | { kind: 'worker'; id: string; worker: ScheduledWorker; trade: Trade };

export function matching({
  trade,
  city,
}: Filters): (one: Pick<ScheduledJob, 'tradeId' | 'city'>) => boolean {
  const wantedCity = city && cityKey(city);
  return (one) =>
    (!trade || one.tradeId === trade) && (!wantedCity || cityKey(one.city ?? '') === wantedCity);
}

/** The jobs that lack workers on the days shown, and then the workers, trade by trade. */
export function linesOf(
  { jobs, workers }: Pick<Schedule, 'jobs' | 'workers'>,
  trades: Trade[],
  columns: Column[],
): Line[] {
  const short = jobs
    .filter(({ missing }) => columns.some(({ index }) => missing?.[index]))
    .map((job): Line => {
      const trade = trades.find(({ id }) => id === job.tradeId);
      return { kind: 'short', id: `${job.booking.id} ${job.jobId}`, job, trade };
    });
  const headed = (lines: Line[], trade?: Trade): Line[] =>
    lines.length === 0
      ? []
      : [{ kind: 'heading', id: trade?.id ?? 'short', trade, count: lines.length }, ...lines];
  return [
    ...headed(short),
    ...trades.flatMap((trade) =>
      headed(
        workers
          .filter(({ tradeId }) => tradeId === trade.id)
          .map((worker) => ({ kind: 'worker', id: worker.id, worker, trade })),
        trade,
      ),
    ),
  ];
}

export interface Run<Value> {
  value: Value;
  first: Column;
  last: Column;
}

/** Neighbouring days with the same value make one bar. Days without one stay apart. */
export function runsOf<Value>(
  columns: Column[],
  valueOn: (column: Column) => Value | null,
): Run<Value | null>[] {
  const runs: Run<Value | null>[] = [];
  for (const column of columns) {
    const [value, before] = [valueOn(column), runs.at(-1)];
    if (value !== null && before?.value === value) before.last = column;
    else runs.push({ value, first: column, last: column });
  }
  return runs;
}
