import * as z from 'zod';

import { largestAmount } from '../estimator/measure';
import { ownWorkIds } from '../estimator/ownWorks';
import { workNormIds } from '../estimator/workNorms';
import { issueMessage } from '../issues';
import { limits } from '../limits';
import { decimal, id, listOf, quantity } from './fields';
import { room } from './room';

const size = decimal(0, largestAmount);
const positiveSize = size.positive(issueMessage('NOT_POSITIVE'));

const measuredWorkItem = z.strictObject({
  normId: z.enum(workNormIds),
  /** In the norm's unit. */
  amount: positiveSize,
  /** How an area was measured, if by its sides. */
  sides: z.strictObject({ length: positiveSize, height: positiveSize, openings: size }).optional(),
});
export type MeasuredWorkItem = z.infer<typeof measuredWorkItem>;

/** Work that has no norm: its size, and the person-days that the consultant puts on it. */
const ownFigure = z.strictObject({
  ownWorkId: z.enum(ownWorkIds),
  amount: positiveSize,
  personDays: positiveSize,
});
export type OwnFigure = z.infer<typeof ownFigure>;

function listUpTo<Item extends z.ZodType>(item: Item, max: number): z.ZodArray<Item> {
  return z.array(item).max(max, issueMessage('TOO_MANY', max));
}

const measuredJob = z.strictObject({
  tradeId: id,
  items: listUpTo(measuredWorkItem, limits.materialLines),
  ownFigures: listUpTo(ownFigure, limits.materialLines),
  /** As `earlierMaterials`, for labour. */
  earlierPersonDays: decimal(0, limits.workers * limits.days).optional(),
});
export type MeasuredJob = z.infer<typeof measuredJob>;

/** What a plan was worked out from. It is stored with the plan, and copied into its order. */
export const measurements = z.strictObject({
  room: room.nullable(),
  /** One for each of the plan's jobs, in their order. */
  jobs: listUpTo(measuredJob, limits.jobs),
  /** What an earlier version, sent without measurements, held. Its revision adds to it. */
  earlierMaterials: listOf(
    z.strictObject({ materialId: id, quantity }),
    limits.materialLines,
    (line) => line.materialId,
  ).optional(),
});
export type Measurements = z.infer<typeof measurements>;
