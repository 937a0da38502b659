import * as z from 'zod';

import { flag, wholeNumber } from './fields';

export const priceListProblems = [
  'NAME_MISSING',
  'NAME_TOO_LONG',
  'UNIT_MISSING',
  'UNIT_TOO_LONG',
  'PRICE_MISSING',
  'PRICE_UNREADABLE',
  'PRICE_NEGATIVE',
  'PRICE_TOO_LARGE',
  'PRICE_AMBIGUOUS',
  'ROWS_DISAGREE',
  /** A separator inside an unquoted value has pushed the row's cells out of their columns. */
  'TOO_MANY_CELLS',
] as const;
export type PriceListProblem = (typeof priceListProblems)[number];

export const columnRoles = ['nameColumn', 'unitColumn', 'priceColumn'] as const;
export type ColumnRole = (typeof columnRoles)[number];

const columnIndex = z.coerce.number<number>().pipe(wholeNumber(0, 1_000));

/** Form fields beside the file. Columns count from 0. */
export const columnChoices = z
  .strictObject({ nameColumn: columnIndex, unitColumn: columnIndex, priceColumn: columnIndex })
  .partial();
export type ColumnChoices = z.infer<typeof columnChoices>;

/** The `details` of `COLUMNS_UNCLEAR`. */
export interface UnclearColumns {
  candidates: { index: number; header: string; samples: string[] }[];
  /** The columns that were clear. */
  found: ColumnChoices;
}

/** The `details` of `NOT_A_PRICE_LIST`. */
export interface NotAPriceList {
  /** `UNREADABLE`: damaged, or neither CSV nor XLSX. `NO_PRICES`: no rows of name, unit and price. */
  reason: 'UNREADABLE' | 'NO_PRICES';
}

export const importQuery = z.strictObject({ apply: flag.optional() });

export const priceListImport = z.object({
  rows: z.array(
    z.object({
      line: z.number(),
      name: z.string(),
      unit: z.string(),
      priceIdr: z.number(),
      change: z.enum(['new', 'changed', 'same']),
      previousPriceIdr: z.number().nullable(),
    }),
  ),
  problems: z.array(
    z.object({
      line: z.number(),
      code: z.enum(priceListProblems),
      name: z.string(),
      price: z.string(),
    }),
  ),
  /** In a workbook of several sheets, the one that was read. */
  sheet: z.string().optional(),
  applied: z.boolean(),
});
export type PriceListImport = z.infer<typeof priceListImport>;
