/** Choosing the workers for a job. */
import * as z from 'zod';

import { bookingReference } from './accounts';
import { worker } from './catalogue';
import { calendarDate, id, searchQuery } from './fields';
import { workerRating } from './workers';

export const crewQuery = searchQuery.extend({
  /** Needed where the booking has several jobs. */
  jobId: id.optional(),
  /** Asks about other dates, before a reschedule. */
  startDate: calendarDate.optional(),
});

export const crewOption = worker.extend({
  /** Those of the job's days on which he is off. */
  daysOff: z.array(z.string()),
  /** The bookings that hold this worker on those days. He is free if this and `daysOff` are empty. */
  busyWith: z.array(
    bookingReference.extend({
      startDate: z.string(),
      endDate: z.string(),
      days: z.number(),
      isRunningOver: z.boolean(),
    }),
  ),
  isFromAnotherCity: z.boolean(),
  /** By the customer, for this order. */
  isAskedFor: z.boolean(),
  rating: workerRating.nullable(),
});
export type CrewOption = z.infer<typeof crewOption>;

/** Each job's crew as it is, filled up with free workers: those whom she asked for, then locals. */
export const crewSuggestions = z.object({
  crews: z.array(
    z.object({
      jobId: z.string(),
      workers: z.array(z.object({ id: z.string(), name: z.string() })),
    }),
  ),
});
export type CrewSuggestions = z.infer<typeof crewSuggestions>;

/** The `details` of `WORKER_UNAVAILABLE` and `WORKER_UNSUITABLE`. */
export interface RefusedCrew {
  workerIds: string[];
  jobId: string;
}
