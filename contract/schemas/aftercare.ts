import * as z from 'zod';

import { aftercareActions, problemStatuses } from '../aftercare';
import { limits } from '../limits';
import { bookingReference } from './accounts';
import { calendarDate, id, instant, listOf, photoUrl, text, wholeNumber } from './fields';

const note = {
  id,
  text: text(limits.descriptionLength),
  photoUrls: listOf(photoUrl, limits.photos).optional(),
};

/** Without `jobId`, it is about the one job that is under way, or else about the whole order. */
export const reportInput = z.strictObject({ ...note, jobId: id.optional() });
export type ReportInput = z.infer<typeof reportInput>;

export const report = z.object({
  id: z.string(),
  jobId: z.string().nullable(),
  text: z.string(),
  photoUrls: z.array(z.string()),
  authorName: z.string().nullable(),
  createdAt: instant,
});
export type Report = z.infer<typeof report>;

export const problemInput = z.strictObject(note);
export type ProblemInput = z.infer<typeof problemInput>;

export const revisitInput = z.strictObject({
  /** The job whose trade comes back. Needed where the order has several. */
  jobId: id.optional(),
  startDate: calendarDate,
  workerCount: wholeNumber(1, limits.workers),
  days: wholeNumber(1, limits.days),
});
export type RevisitInput = z.infer<typeof revisitInput>;

const version = wholeNumber(0, 2 ** 31 - 1).optional();

/** A resolution is its reply, and may bring a credit, a revisit or both. */
export const problemCommand = z.discriminatedUnion('action', [
  z.strictObject({
    action: z.literal('resolveProblem'),
    id,
    version,
    text: text(limits.noteLength),
    creditIdr: wholeNumber(1, Number.MAX_SAFE_INTEGER).optional(),
    revisit: revisitInput.optional(),
  }),
  z.strictObject({ action: z.literal('reopenProblem'), version, ...note }),
]);
export type ProblemCommand = z.infer<typeof problemCommand>;

const problemStep = z.object({
  id: z.string(),
  action: z.enum(['resolveProblem', 'reopenProblem']),
  text: z.string(),
  photoUrls: z.array(z.string()),
  creditIdr: z.number().nullable(),
  revisit: bookingReference.nullable(),
  staffName: z.string().nullable(),
  at: instant,
});
export type ProblemStep = z.infer<typeof problemStep>;

export const allowedAftercareSteps = z.array(z.enum(aftercareActions));

export const problem = z.object({
  id: z.string(),
  status: z.enum(problemStatuses),
  /** Rises with every step. Send it with one to act only on what you saw. */
  version: z.number(),
  /** Empty where a low rating came without a comment. */
  text: z.string(),
  photoUrls: z.array(z.string()),
  /** The rating that opened it, if one did. */
  rating: z.number().nullable(),
  /** The operator who took it down, where she phoned it in. */
  recordedBy: z.string().nullable(),
  /** By the day on which it was first reported. */
  isUnderWarranty: z.boolean(),
  /** What followed, oldest first. */
  steps: z.array(problemStep),
  allowedActions: allowedAftercareSteps,
  createdAt: instant,
});
export type Problem = z.infer<typeof problem>;
