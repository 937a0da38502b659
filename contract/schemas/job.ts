import * as z from 'zod';

import { issueMessage } from '../issues';
import { limits } from '../limits';
import { tradeIcons } from './catalogue';
import { clearableText, id, listOf, quantity, text, unitPrice, wholeNumber } from './fields';

const crewAndDays = {
  tradeId: id,
  workerCount: wholeNumber(1, limits.workers),
  days: wholeNumber(1, limits.days),
};

/** One trade's crew for so many days, and how it follows the job before it. */
export const jobInput = z.strictObject({
  ...crewAndDays,
  alongside: z.boolean().optional(),
  waitDays: wholeNumber(0, limits.waitDays).optional(),
});
export type JobInput = z.infer<typeof jobInput>;

export function jobList<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return listOf(item, limits.jobs).min(1, issueMessage('REQUIRED'));
}

/** A material of the catalogue, or a line that the order's plan or the order itself already has. */
const materialInputLine = z.strictObject({ materialId: id, quantity });

/** Staff may add a line that is not in the catalogue. It is given an id, unless it brings its own. */
const customInputLine = z.strictObject({
  materialId: id.optional(),
  name: text(limits.materialNameLength),
  unit: text(limits.unitLength),
  quantity,
  unitPriceIdr: unitPrice,
});

export const materialInputs = listOf(
  materialInputLine,
  limits.materialLines,
  (line) => line.materialId,
);

export const staffMaterialInputs = listOf(
  z.union([materialInputLine, customInputLine]),
  limits.materialLines,
  (line) => line.materialId ?? line,
);
export type WantedLine = z.infer<typeof staffMaterialInputs>[number];

/** What a booking and a plan both ask for. The three flat fields are the short form of one job. */
export const contentInput = z
  .strictObject({ ...crewAndDays, jobs: jobList(jobInput), materials: materialInputs })
  .partial()
  .extend({ title: clearableText(limits.nameLength) });
export type ContentInput = z.infer<typeof contentInput>;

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
  /** Written by staff, and not in the catalogue. */
  isCustom: z.literal(true).optional(),
  /** The change that added it. A material then has a line for each price. */
  changeId: z.string().optional(),
});
export type MaterialLine = z.infer<typeof materialLine>;

/** A job with its price, before it has days. */
export const plannedJob = z.object({
  tradeId: z.string(),
  trade: pricedTrade,
  workerCount: z.number(),
  days: z.number(),
  alongside: z.boolean(),
  waitDays: z.number(),
  laborIdr: z.number(),
});
export type PlannedJob = z.infer<typeof plannedJob>;

/** What a booking and a plan both show. The flat fields describe the first job; the amounts, all. */
export const pricedContent = z.object({
  title: z.string().nullable(),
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
