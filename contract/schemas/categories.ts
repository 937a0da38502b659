import * as z from 'zod';

import { limits } from '../limits';
import { clearableText, id, listOf, name } from './fields';

/** What the app can draw for the materials of a category that have no photo. */
export const categoryDrawings = [
  'box',
  'sack',
  'bricks',
  'timber',
  'tiles',
  'paint',
  'roof',
  'tap',
  'bulb',
  'door',
  'tools',
] as const;
export type CategoryDrawing = (typeof categoryDrawings)[number];

/** A category is a name that materials share. The rest is what the operator has said about it. */
export const category = z.object({
  name: z.string(),
  nameEn: z.string().nullable(),
  drawing: z.enum(categoryDrawings),
  /** The trades that use its materials. */
  tradeIds: z.array(z.string()),
});
export type Category = z.infer<typeof category>;

export function suits(category: Category, tradeIds: readonly string[]): boolean {
  return category.tradeIds.some((tradeId) => tradeIds.includes(tradeId));
}

export const categoryInput = z.strictObject({
  /** Says which category. It changes only on the materials. */
  name,
  nameEn: clearableText(limits.nameLength),
  drawing: z.enum(categoryDrawings).optional(),
  tradeIds: listOf(id, limits.pageSize).optional(),
});
