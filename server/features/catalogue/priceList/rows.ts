import {
  foldText,
  limits,
  type PriceListImport,
  type PriceListProblem,
  type SheetLayout,
} from '#contract';

import { shorten } from '../../../basics/shorten';
import { materialKey } from '../keys';
import type { Table } from './header';
import { meaningOfHeader } from './headerWords';
import { priceReaderFor } from './prices';
import { textAt, type SheetRow } from './sheet';
import { shiftDetectorFor } from './shifted';

type Problem = PriceListImport['problems'][number];

export interface ListedMaterial extends Pick<
  PriceListImport['rows'][number],
  'sheetIndex' | 'line' | 'section' | 'name' | 'unit' | 'priceIdr' | 'category' | 'isWage'
> {
  key: string;
  /** The key of the name's own column, without the details. */
  bareKey: string;
}

/** A row as the file has it, with its material or the reason why it has none. */
interface ReadRow {
  shown: Omit<Problem, 'code'>;
  result: ListedMaterial | PriceListProblem;
}

/** Every row comes out as a material or a problem, but for headings. */
export function readRows(sheetIndex: number, table: Table, layout: SheetLayout): ReadRow[] {
  const { nameColumn, unitColumn, priceColumn, categoryColumn, priceScale } = layout;
  const items = withSections(table.body, layout);
  const readPrice = priceReaderFor(
    items.map(({ row }) => row.cells[priceColumn] ?? ''),
    priceScale,
  );
  const isShifted = shiftDetectorFor(table, priceColumn);

  return items.map(({ row, heading }) => {
    const { line } = row;
    const [name, unit] = [nameIn(row, layout), textAt(row, unitColumn)];
    const shown = {
      sheetIndex,
      line,
      name: shorten(name, limits.materialNameLength),
      price: shorten(textAt(row, priceColumn), limits.materialNameLength),
    };
    const priceIdr =
      (isShifted(row) ? 'TOO_MANY_CELLS' : problemWith(name, unit)) ??
      readPrice(row.cells[priceColumn] ?? '');
    if (typeof priceIdr === 'string') return { shown, result: priceIdr };

    const category = categoryColumn === null ? null : labelOf(textAt(row, categoryColumn));
    const key = materialKey({ name, unit });
    const bareName = textAt(row, nameColumn);
    const result = {
      sheetIndex,
      line,
      section: heading ?? category,
      name,
      unit,
      priceIdr,
      category,
      isWage: isWage(unit, category ?? heading),
      key,
      bareKey: bareName === name ? key : materialKey({ name: bareName, unit }),
    };
    return { shown, result };
  });
}

/** A material listed twice at one price counts once. At two prices, each of its rows is reported. */
export function settleRepeats(rows: ReadRow[]): {
  materials: ListedMaterial[];
  problems: Problem[];
} {
  const firsts = new Map<string, ListedMaterial>();
  const disputed = new Set<string>();
  for (const { result } of rows) {
    if (typeof result === 'string') continue;
    const first = firsts.get(result.key);
    if (!first) firsts.set(result.key, result);
    else if (first.priceIdr !== result.priceIdr) disputed.add(result.key);
  }
  return {
    materials: [...firsts.values()].filter(({ key }) => !disputed.has(key)),
    problems: rows.flatMap(({ shown, result }): Problem[] => {
      if (typeof result === 'string') return [{ ...shown, code: result }];
      return disputed.has(result.key) ? [{ ...shown, code: 'ROWS_DISAGREE' }] : [];
    }),
  };
}

function withSections(
  body: SheetRow[],
  layout: SheetLayout,
): { row: SheetRow; heading: string | null }[] {
  let heading: string | null = null;
  return body.flatMap((row) => {
    if (!isHeading(row, layout)) return [{ row, heading }];
    const words = row.cells.filter((cell, column) => cell && column !== layout.categoryColumn);
    const isTitle = textAt(row, layout.priceColumn) === '' && words.length > 0;
    if (isTitle) heading = labelOf(words.join(' '));
    return [];
  });
}

/** A section title, a note, a total, or the header repeated on a new page. */
function isHeading(row: SheetRow, { unitColumn, priceColumn }: SheetLayout): boolean {
  const [unit, price] = [textAt(row, unitColumn), textAt(row, priceColumn)];
  const isTotal = row.cells.some((cell) =>
    /^((sub|grand) ?)?(total|jumlah)\W*$/i.test(String(cell)),
  );
  if (unit === '') return price === '' || isTotal;
  return (
    !/\d/.test(price) && /^(sat|unit)/i.test(unit) && meaningOfHeader(price).role === 'priceColumn'
  );
}

/** The name, then each detail that it does not already hold. A detail alone is no name. */
function nameIn(row: SheetRow, { nameColumn, detailColumns }: SheetLayout): string {
  let name = textAt(row, nameColumn);
  for (const column of detailColumns) {
    const detail = labelOf(textAt(row, column));
    if (name && detail && !` ${foldText(name)} `.includes(` ${foldText(detail)} `)) {
      name += ` ${detail}`;
    }
  }
  return name;
}

/** Null for a cell that is empty, or holds a dash to say so. */
function labelOf(text: string): string | null {
  return /^[-–—]*$/.test(text) ? null : shorten(text, limits.nameLength);
}

/** Paid by the person and day or hour, or listed under wages and not under "Upah dan bahan". */
function isWage(unit: string, group: string | null): boolean {
  if (/^(o[./]?[hjb]|hok|(orang|org)\W*(hari|hr|jam))\.?$/i.test(unit)) return true;
  const words = group ?? '';
  return /\b(upah|tenaga kerja|labou?r|wages?)\b/i.test(words) && !/bahan|material/i.test(words);
}

function problemWith(name: string, unit: string): PriceListProblem | null {
  if (name === '') return 'NAME_MISSING';
  if (name.length > limits.materialNameLength) return 'NAME_TOO_LONG';
  if (unit === '') return 'UNIT_MISSING';
  return unit.length > limits.unitLength ? 'UNIT_TOO_LONG' : null;
}
