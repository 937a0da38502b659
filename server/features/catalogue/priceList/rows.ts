import { limits, type PriceListImport, type PriceListProblem } from '#contract';

import { materialKey } from '../keys';
import type { Columns } from './columns';
import type { Table } from './header';
import { meaningOfHeader } from './headerWords';
import { priceReaderFor } from './prices';
import { textAt, type SheetRow } from './sheet';

export interface ListedMaterial {
  line: number;
  name: string;
  unit: string;
  priceIdr: number;
  key: string;
}

export interface PriceList extends Pick<PriceListImport, 'problems' | 'sheet'> {
  materials: ListedMaterial[];
}

/** Every row comes out as a material or a problem, but for headings and exact repeats. */
export function readRows({ body, width }: Table, columns: Columns, separator?: string): PriceList {
  const { nameColumn, unitColumn, priceColumn } = columns;
  const rows = body.filter((row) => !isHeading(row, columns));
  const readPrice = priceReaderFor(rows.map((row) => row.cells[priceColumn] ?? ''));
  const problems: PriceList['problems'] = [];
  const report = (row: SheetRow, code: PriceListProblem): void => {
    const shown = (column: number): string =>
      textAt(row, column).slice(0, limits.materialNameLength);
    problems.push({ line: row.line, code, name: shown(nameColumn), price: shown(priceColumn) });
  };

  const listings = new Map<string, { first: ListedMaterial; rows: SheetRow[]; agree: boolean }>();
  for (const row of rows) {
    const [name, unit] = [textAt(row, nameColumn), textAt(row, unitColumn)];
    const priceIdr =
      (separator && isShifted(row, width, priceColumn)
        ? 'TOO_MANY_CELLS'
        : problemWith(name, unit)) ?? readPrice(row.cells[priceColumn] ?? '');
    if (typeof priceIdr === 'string') {
      report(row, priceIdr);
      continue;
    }
    const key = materialKey({ name, unit });
    const first = { line: row.line, name, unit, priceIdr, key };
    const listing = listings.get(key) ?? { first, rows: [], agree: true };
    listing.rows.push(row);
    listing.agree &&= listing.first.priceIdr === priceIdr;
    listings.set(key, listing);
  }

  const materials: ListedMaterial[] = [];
  for (const listing of listings.values()) {
    if (listing.agree) materials.push(listing.first);
    else listing.rows.forEach((row) => report(row, 'ROWS_DISAGREE'));
  }
  return { materials, problems: problems.sort((a, b) => a.line - b.line) };
}

/** A section title, a note, a total, or the header repeated on a new page. */
function isHeading(row: SheetRow, { unitColumn, priceColumn }: Columns): boolean {
  const [unit, price] = [textAt(row, unitColumn), textAt(row, priceColumn)];
  const isTotal = row.cells.some((cell) =>
    /^((sub|grand) ?)?(total|jumlah)\W*$/i.test(String(cell)),
  );
  if (unit === '') return price === '' || isTotal;
  return (
    !/\d/.test(price) && /^(sat|unit)/i.test(unit) && meaningOfHeader(price).role === 'priceColumn'
  );
}

/** Unquoted in a comma-separated file, `65,000` becomes two cells and would be read as 65. */
function isShifted(row: SheetRow, width: number, priceColumn: number): boolean {
  const next = textAt(row, priceColumn + 1);
  if (row.cells.length <= width) return next === '000';
  return row.cells.slice(width).some(Boolean) || /^\d{3}/.test(next);
}

function problemWith(name: string, unit: string): PriceListProblem | null {
  if (name === '') return 'NAME_MISSING';
  if (name.length > limits.materialNameLength) return 'NAME_TOO_LONG';
  if (unit === '') return 'UNIT_MISSING';
  return unit.length > limits.unitLength ? 'UNIT_TOO_LONG' : null;
}
