import * as z from 'zod';

import { limits } from '../limits';
import { id, instant, optionalText } from './fields';
import { contentInput, materialLine, plannedJob, pricedContent, staffMaterialInputs } from './job';
import { measurements } from './measurements';

export const plan = pricedContent.extend({
  id: z.string(),
  consultationId: z.string(),
  jobs: z.array(plannedJob),
  materials: z.array(materialLine),
  measurements: measurements.nullable(),
  notes: z.string(),
  estimateIdr: z.number(),
  replacesId: z.string().nullable(),
  replacedById: z.string().nullable(),
  isWithdrawn: z.boolean(),
  /** The one order, not cancelled, of this plan or of any revision of it. */
  bookingId: z.string().nullable(),
  /** Whether that order is of this revision, or waits for her answer to it. */
  onOrder: z.enum(['booked', 'proposed', 'notTaken']).nullable(),
  createdAt: instant,
});
export type Plan = z.infer<typeof plan>;

/** The client's own `id` makes a retry safe. */
export const planInput = contentInput.extend({
  id: id.optional(),
  consultationId: id,
  materials: staffMaterialInputs.optional(),
  measurements: measurements.nullable().optional(),
  notes: optionalText(limits.planNotesLength).optional(),
  /** Given, a plan that now comes to another total is refused with `PRICE_CHANGED`. */
  expectedTotalIdr: z.number().optional(),
});

/** What is left out stays as it was in the plan being revised. */
export const planRevision = planInput.partial();

/** The `details` of `PLAN_REPLACED` on an order: the plan to book instead, unless it was withdrawn. */
export interface ReplacedPlan {
  planId: string | null;
}

/** The `details` of `PLAN_BOOKED`. */
export interface BookedPlan {
  bookingId: string;
}
