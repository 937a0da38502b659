import { columnRoles } from '#contract';

import { meaningOfHeader } from './headerWords';
import { looksLikePrice } from './prices';
import { filledCount, maxColumns, textAt, type SheetRow } from './sheet';

/** The header is looked for among this many rows from the top. */
export const headRows = 60;
const maxHeaderRows = 4;

export interface Table {
  /** One for each column. Blank where the file has none. */
  headers: string[];
  /** How many cells a row should have. */
  width: number;
  /** What parts the cells, in a CSV file. */
  separator?: string;
  /** The titles and notes above the header. */
  titles: string[];
  body: SheetRow[];
}

/** Finds the table under whatever titles and notes come first. Null when there is none. */
export function findTable(rows: SheetRow[], separator?: string): Table | null {
  const scores = rows.slice(0, headRows).map(headerScore);
  const best = Math.max(0, ...scores);
  const table = best >= 2 ? tableUnder(rows, scores.indexOf(best)) : unlabelledTable(rows);
  if (!table) return null;
  // A column with no header can still be chosen.
  const length = Math.max(table.headers.length, widthOf(table.body.slice(0, headRows)));
  const headers = Array.from(
    { length: Math.min(length, maxColumns) },
    (_, column) => table.headers[column] ?? '',
  );
  return { ...table, headers, separator };
}

/** Of several sheets, or readings of one file, the first that is most plainly a price list. */
export function clearest<Option extends { rows: SheetRow[] }>(
  options: Option[],
): Option | undefined {
  const scores = options.map(({ rows }) => {
    const table = findTable(rows.slice(0, headRows));
    if (!table) return 0;
    const hasPrices = table.body.some(isPricedRow);
    return 1 + roleCount(table.headers) + (hasPrices ? columnRoles.length : 0);
  });
  return options[scores.indexOf(Math.max(...scores))];
}

/** "Bahan aditif, unit, Rp 35.000" has the words of a header. A header's only number is a year. */
function headerScore(row: SheetRow): number {
  const hasAmount = row.cells.some(
    (cell) => looksLikePrice(cell) && !/^20[1-4]\d$/.test(`${cell}`),
  );
  return hasAmount ? 0 : roleCount(joinHeaders([row]));
}

function roleCount(headers: string[]): number {
  return new Set(headers.flatMap((header) => meaningOfHeader(header).role ?? [])).size;
}

function isPricedRow(row: SheetRow): boolean {
  return filledCount(row) >= columnRoles.length && row.cells.some(looksLikePrice);
}

function tableUnder(rows: SheetRow[], start: number): Table {
  const own = joinHeaders(rows.slice(start, start + 1));
  const below = rows.slice(start + 1, start + maxHeaderRows);
  const firstData = below.findIndex((row) => !continuesHeader(row, own));
  const end = start + 1 + (firstData === -1 ? below.length : firstData);

  const headerRows = rows.slice(start, end);
  const headers = joinHeaders(headerRows);
  // The row above is a title, unless it supplies a missing word: "Harga" over "Eceran".
  const withAbove = joinHeaders(rows.slice(Math.max(0, start - 1), end));
  return {
    headers: roleCount(withAbove) > roleCount(headers) ? withAbove : headers,
    width: widthOf(headerRows),
    titles: titlesOf(rows, start),
    body: rows.slice(end),
  };
}

/** Under the name and unit headers it has nothing, more header words, or a note such as `(2)`. */
function continuesHeader(row: SheetRow, headers: string[]): boolean {
  const namesAndUnits = headers.flatMap((header, column) => {
    const { role } = meaningOfHeader(header);
    return role && role !== 'priceColumn' ? [textAt(row, column)] : [];
  });
  const hasNoPrice = !row.cells.some(looksLikePrice);
  return namesAndUnits.every(
    (text) =>
      /^(\d{0,2}|[([].*[)\]])$/.test(text) ||
      (hasNoPrice && !text.includes(' ') && meaningOfHeader(text).role !== undefined),
  );
}

/** A merged cell holds its text in its first column only, and heads the filled cells below it. */
function joinHeaders(rows: SheetRow[]): string[] {
  const columns = Array.from({ length: Math.min(widthOf(rows), maxColumns) }, (): string[] => []);
  rows.forEach((row, index) => {
    let spanning = '';
    columns.forEach((words, column) => {
      const text = textAt(row, column);
      const isUnderSpan = words.length === 0 && textAt(rows[index + 1], column) !== '';
      spanning = text || (isUnderSpan ? spanning : '');
      if (spanning) words.push(spanning);
    });
  });
  return columns.map((words) => words.join(' '));
}

/** A table with headers that we do not know, or none. The operator will pick its columns. */
function unlabelledTable(rows: SheetRow[]): Table | null {
  const start = rows.slice(0, headRows).findIndex(isPricedRow);
  if (start === -1) return null;
  const body = rows.slice(start);
  const head = body.slice(0, headRows);
  if (head.filter(isPricedRow).length * 2 < head.length) return null;

  const header = rows.slice(0, start).findLast((row) => filledCount(row) >= columnRoles.length);
  const width = widthOf(header ? [header] : body.slice(0, 1));
  return { headers: header?.cells.map(String) ?? [], width, titles: titlesOf(rows, start), body };
}

function titlesOf(rows: SheetRow[], start: number): string[] {
  return rows.slice(0, start).map(({ cells }) => cells.join(' '));
}

function widthOf(rows: SheetRow[]): number {
  return Math.max(0, ...rows.map((row) => row.cells.length));
}
