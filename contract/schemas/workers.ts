import * as z from 'zod';

import { problemStatuses } from '../aftercare';
import { bookingStatuses } from '../bookingProcess';
import { addDays } from '../calendar';
import { issueMessage } from '../issues';
import { jobStates } from '../jobs';
import { limits } from '../limits';
import { bookingReference } from './accounts';
import { dateRange, exportQuery } from './business';
import { worker } from './catalogue';
import { id, instant } from './fields';
import { pricedTrade } from './job';

/** Of the orders that he worked on, each counted once. */
export const workerRating = z.object({ average: z.number(), count: z.number() });
export type WorkerRating = z.infer<typeof workerRating>;

const trade = pricedTrade.pick({ name: true, nameEn: true });

/** The name is null once the customer has deleted her account. */
const order = bookingReference.extend({ customerName: z.string().nullable() });
export type WorkedOrder = z.infer<typeof order>;

export const workerRecord = worker.extend({
  trade,
  /** Null until an order that he worked on is rated. */
  rating: workerRating.nullable(),
  /** The jobs that he is on and that are not over, the earliest first. */
  comingJobs: z.array(
    z.object({
      order,
      status: z.enum(bookingStatuses),
      city: z.string().nullable(),
      jobId: z.string(),
      state: z.enum(jobStates),
      /** His own first and last day on it. */
      startDate: z.string(),
      endDate: z.string(),
    }),
  ),
  /** Those of his latest orders, newest first, as are the problems. */
  ratings: z.array(
    z.object({ order, rating: z.number(), comment: z.string().nullable(), at: instant }),
  ),
  problems: z.array(
    z.object({
      order,
      id: z.string(),
      status: z.enum(problemStatuses),
      text: z.string(),
      createdAt: instant,
    }),
  ),
});
export type WorkerRecord = z.infer<typeof workerRecord>;

function bounded<Range extends z.ZodType<z.infer<typeof dateRange>>>(range: Range): Range {
  return range
    .refine(({ from, to }) => from <= to, { path: ['to'], error: issueMessage('INVALID') })
    .refine(({ from, to }) => to < addDays(from, limits.daysWorkedRange), {
      path: ['to'],
      error: issueMessage('TOO_LARGE', limits.daysWorkedRange),
      when: ({ issues }) => issues.length === 0,
    });
}

export const daysWorkedQuery = bounded(dateRange.extend({ workerId: id.optional() }));
export const daysWorkedCsvQuery = bounded(exportQuery);
export const daysWorkedWorkbookQuery = bounded(dateRange);

const daysOnJob = z.object({
  order,
  jobId: z.string(),
  /** A revisit is free to the customer, and a day's work to him. */
  isRevisit: z.boolean(),
  days: z.array(z.string()),
  /** The days on which he did not come. They are not in `days`. */
  struckDays: z.array(z.string()),
  /** The struck days that were given to a stand-in, who loses one that is put back. */
  coveredDays: z.array(z.string()),
});
export type DaysOnJob = z.infer<typeof daysOnJob>;

const workerDays = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string(),
  trade,
  total: z.number(),
  jobs: z.array(daysOnJob),
});
export type WorkerDays = z.infer<typeof workerDays>;

/** A job whose crew may have worked days that nobody has recorded. */
const doubtfulJob = z.object({
  order,
  jobId: z.string(),
  /** `notStarted`: it was to start on `date`. The others were to end on `date`. */
  kind: z.enum(['notStarted', 'runningOver', 'endedLate']),
  date: z.string(),
  /** Its crew. */
  workerNames: z.array(z.string()),
});
export type DoubtfulJob = z.infer<typeof doubtfulJob>;

export const daysWorked = z.object({
  /** By name. A worker with no day in the range is left out. */
  workers: z.array(workerDays),
  doubtfulJobs: z.array(doubtfulJob),
});
export type DaysWorked = z.infer<typeof daysWorked>;
