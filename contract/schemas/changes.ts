import * as z from 'zod';

import { roles, type Role } from './accounts';
import { calendarDate, id, instant } from './fields';
import { jobInput, jobList, plannedJob, staffMaterialInputs } from './job';

/** Each list is whole, and what is left out stays. A job that is kept carries its `id`. */
export const changeInput = z
  .strictObject({
    startDate: calendarDate,
    jobs: jobList(jobInput.extend({ id: id.optional() })),
    materials: staffMaterialInputs,
  })
  .partial();
export type ChangeInput = z.infer<typeof changeInput>;

const outcome = z.object({ totalIdr: z.number(), startDate: z.string(), endDate: z.string() });
const datedJob = plannedJob.extend({ id: z.string(), startDate: z.string(), endDate: z.string() });

/** What a change would do. The lists hold only what differs. */
export const changeEffect = outcome.extend({
  before: outcome,
  differenceIdr: z.number(),
  feeDifferenceIdr: z.number(),
  jobs: z.array(z.object({ before: datedJob.nullable(), after: datedJob.nullable() })),
  materials: z.array(
    z.object({
      materialId: z.string(),
      name: z.string(),
      nameEn: z.string().nullable(),
      unit: z.string(),
      quantityBefore: z.number(),
      quantityAfter: z.number(),
      differenceIdr: z.number(),
    }),
  ),
});
export type ChangeEffect = z.infer<typeof changeEffect>;

export function changesAnything({ jobs, materials }: ChangeEffect): boolean {
  return jobs.length + materials.length > 0;
}

/** An operator who answers the firm's own proposal is recording what the customer said. */
export function isAnsweredByPhone(answeredBy: Role, proposedBy: Role | null | undefined): boolean {
  return answeredBy === 'operator' && (proposedBy === 'operator' || proposedBy === 'consultant');
}

export const pendingChange = changeEffect.extend({
  id: z.string(),
  proposedBy: z.enum(roles),
  /** Staff only. */
  authorName: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: instant,
});
export type PendingChange = z.infer<typeof pendingChange>;
