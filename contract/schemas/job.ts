import * as z from 'zod';

import { limits } from '../limits';
import { tradeIcons } from './catalogue';
import { id, listOf, quantity, wholeNumber } from './fields';

/** What a booking and a plan both ask for: who, for how long, with what. */
export const jobInput = z.strictObject({
  tradeId: id,
  workerCount: wholeNumber(1, limits.workers),
  days: wholeNumber(1, limits.days),
  materials: listOf(
    z.strictObject({ materialId: id, quantity }),
    limits.materialLines,
    (line) => line.materialId,
  ).optional(),
});
export type JobInput = z.infer<typeof jobInput>;

/** The trade as it was when the job was priced. */
export const pricedTrade = z.object({
  name: z.string(),
  nameEn: z.string().nullable(),
  icon: z.enum(tradeIcons),
  dayRateIdr: z.number(),
});
export type PricedTrade = z.infer<typeof pricedTrade>;

export const materialLine = z.object({
  materialId: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  unit: z.string(),
  quantity: z.number(),
  unitPriceIdr: z.number(),
});
export type MaterialLine = z.infer<typeof materialLine>;

export const pricedJob = z.object({
  tradeId: z.string(),
  trade: pricedTrade,
  workerCount: z.number(),
  days: z.number(),
  laborIdr: z.number(),
  materialsIdr: z.number(),
  serviceFeeIdr: z.number(),
});

/** The `details` of `ITEM_UNAVAILABLE`. */
export interface UnavailableItems {
  items: { kind: 'trade' | 'material' | 'package'; id: string }[];
}
