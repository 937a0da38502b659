import * as z from 'zod';

import { issueMessage } from '../issues';
import { limits } from '../limits';
import { flag, listOf, wholeNumber } from './fields';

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

/** What one in the price column is worth, in rupiah. */
export const priceScales = [1, 1_000, 1_000_000] as const;

const position = wholeNumber(0, 1_000);

/** How a sheet is read. Columns count from 0. */
const layout = z.strictObject({
  nameColumn: position,
  /** Type, size or brand: each is added to the name. */
  detailColumns: listOf(position, 100),
  unitColumn: position,
  priceColumn: position,
  categoryColumn: position.nullable(),
  priceScale: z.literal(priceScales),
});
export type SheetLayout = z.infer<typeof layout>;

/** Whatever is left out is worked out from the file. */
const sheetChoice = layout.partial().extend({
  index: position,
  isRead: z.boolean().optional(),
  /** The lines that are not to be applied. */
  leaveOut: listOf(wholeNumber(1, Number.MAX_SAFE_INTEGER), limits.priceListRows).optional(),
});
export type SheetChoice = z.infer<typeof sheetChoice>;

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue(issueMessage('INVALID'));
    return z.NEVER;
  }
});

const columnField = z.coerce.number<number>().pipe(position);

/** Form fields beside the file. The columns hold for each sheet that names none of its own. */
export const columnChoices = z
  .strictObject({
    nameColumn: columnField,
    unitColumn: columnField,
    priceColumn: columnField,
    /** A JSON array. With it, every visible sheet of prices is read; without it, the clearest. */
    sheets: json.pipe(listOf(sheetChoice, 1_000, ({ index }) => index)),
  })
  .partial();
export type ColumnChoices = z.infer<typeof columnChoices>;

/** A sheet of a workbook, or the whole of a CSV file, whose name is blank. */
const sheet = z.object({
  index: z.number(),
  name: z.string(),
  isHidden: z.boolean(),
  isRead: z.boolean(),
  /** Those that hold anything. Empty when the sheet has no table of prices. */
  columns: z.array(
    z.object({
      index: z.number(),
      header: z.string(),
      samples: z.array(z.string()),
      /** What its header says, should it be chosen as the price. */
      priceScale: layout.shape.priceScale,
    }),
  ),
  /** Without the columns that are unclear. */
  layout: layout.partial({ nameColumn: true, unitColumn: true, priceColumn: true }),
});
export type PriceListSheet = z.infer<typeof sheet>;

/** The `details` of `COLUMNS_UNCLEAR`. The first two are of the first sheet that is unclear. */
export interface UnclearColumns {
  candidates: PriceListSheet['columns'];
  /** The columns that were clear. */
  found: Partial<Record<ColumnRole, number>>;
  sheets: PriceListSheet[];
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
      sheetIndex: z.number(),
      line: z.number(),
      /** The heading above the row, or else its category. */
      section: z.string().nullable(),
      name: z.string(),
      unit: z.string(),
      priceIdr: z.number(),
      category: z.string().nullable(),
      change: z.enum(['new', 'changed', 'same']),
      previousPriceIdr: z.number().nullable(),
      /** The price moves by more than half. */
      isLargeMove: z.boolean(),
      /** The material that the row prices, where the catalogue calls it something else. */
      knownAs: z.object({ name: z.string(), unit: z.string() }).nullable(),
      /** It looks like the price of labour. */
      isWage: z.boolean(),
      isLeftOut: z.boolean(),
    }),
  ),
  problems: z.array(
    z.object({
      sheetIndex: z.number(),
      line: z.number(),
      code: z.enum(priceListProblems),
      name: z.string(),
      price: z.string(),
    }),
  ),
  /** In a workbook of several sheets, the first that was read. */
  sheet: z.string().optional(),
  sheets: z.array(sheet),
  applied: z.boolean(),
});
export type PriceListImport = z.infer<typeof priceListImport>;
