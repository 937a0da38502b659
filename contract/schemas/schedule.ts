import * as z from 'zod';

import { bookingStatuses } from '../bookingProcess';
import { jobStates } from '../jobs';
import { limits } from '../limits';
import { bookingReference } from './accounts';
import { dateRange } from './business';
import { calendarDate, id, listOf } from './fields';

const dates = z.object({ from: z.string(), to: z.string() });
export type TimeOff = z.infer<typeof dates>;

/** The spells that are not yet over, the earliest first. */
export const timeOffList = z.object({ timeOff: z.array(dates) });
export type TimeOffList = z.infer<typeof timeOffList>;

export const timeOffInput = dateRange.extend({
  /** Must name every job that holds him on those days. Without a stand-in, the job is left short. */
  jobs: listOf(
    z.strictObject({ bookingId: id, jobId: id, standInId: id.nullable().optional() }),
    limits.timeOffDays,
    (job) => job.jobId,
  ).optional(),
});
export type TimeOffInput = z.infer<typeof timeOffInput>;

const affectedJob = z.object({
  booking: bookingReference,
  jobId: z.string(),
  customerName: z.string().nullable(),
  /** The days that it loses, or has lost and still lacks. */
  days: z.array(z.string()),
  /** Those of them that are still ahead, which a stand-in would get. */
  daysToCover: z.array(z.string()),
  /** Workers of the trade who are free on all of those, locals first. */
  standIns: z.array(z.object({ id: z.string(), name: z.string(), city: z.string() })),
});
export type AffectedJob = z.infer<typeof affectedJob>;

export const timeOffPreview = z.object({ jobs: z.array(affectedJob) });
export type TimeOffPreview = z.infer<typeof timeOffPreview>;

/** The first of seven days. */
export const scheduleQuery = z.strictObject({ from: calendarDate });

const scheduledJob = z.object({
  booking: bookingReference,
  jobId: z.string(),
  status: z.enum(bookingStatuses),
  state: z.enum(jobStates),
  customerName: z.string().nullable(),
  tradeId: z.string(),
  city: z.string().nullable(),
  /** For each day, how many workers it lacks. Left out where it lacks none from today on. */
  missing: z.array(z.number()).optional(),
  /** Where time off is why: the worker who has no stand-in. */
  absentWorkerId: z.string().optional(),
  /** Its last day, once it has run past that. It then holds its crew until it is finished. */
  overdueAfter: z.string().optional(),
});
export type ScheduledJob = z.infer<typeof scheduledJob>;

const scheduledWorker = z.object({
  id: z.string(),
  name: z.string(),
  tradeId: z.string(),
  city: z.string(),
  /** For each day: the place of his job in `jobs`, `off`, or null where he is free. */
  days: z.array(z.union([z.number(), z.literal('off')]).nullable()),
});
export type ScheduledWorker = z.infer<typeof scheduledWorker>;

export const schedule = z.object({
  days: z.array(z.string()),
  jobs: z.array(scheduledJob),
  /** By name: all who are active, and any other who worked that week. */
  workers: z.array(scheduledWorker),
});
export type Schedule = z.infer<typeof schedule>;
