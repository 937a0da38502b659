import { columnRoles, type ColumnRole, type PriceListSheet, type SheetLayout } from '#contract';

import { invalidInput } from '../../../basics/refusal';
import { shorten } from '../../../basics/shorten';
import type { Table } from './header';
import { meaningOfHeader, priceScaleOf, sideMeaningOf } from './headerWords';
import { looksLikePrice, roughAmount } from './prices';
import { textAt } from './sheet';

const samplesShown = 3;
const sampleLength = 80;
/** An old and a new price, or a buying and a selling one, are within this factor of each other. */
const rivalFactor = 4;

/** The operator's choices, completed from the headers. Whatever is not plain is left open. */
export function chooseLayout(
  table: Table,
  choices: Partial<SheetLayout>,
): PriceListSheet['layout'] {
  const taken = checkedColumns(table, choices);
  const found: Partial<Record<ColumnRole, number>> = {};
  for (const role of columnRoles) {
    const matches = columnsFor(role, table).filter((column) => !taken.includes(column));
    const column = choices[role] ?? (matches.length === 1 ? matches[0] : undefined);
    if (column !== undefined) found[role] = column;
  }

  taken.push(...Object.values(found));
  const headedAs = (kind: 'detail' | 'category'): number[] =>
    table.headers.flatMap((header, column) => {
      const isFree = !taken.includes(column) && meaningOfHeader(header).role !== 'priceColumn';
      return isFree && sideMeaningOf(header) === kind ? [column] : [];
    });
  const {
    // Who names the name's column says all that the name is made of.
    detailColumns = choices.nameColumn === undefined ? headedAs('detail') : [],
    categoryColumn = headedAs('category')[0] ?? null,
    priceScale = priceScaleOf(table.headers[found.priceColumn ?? -1] ?? '', table.titles),
  } = choices;
  return { ...found, detailColumns, categoryColumn, priceScale };
}

export function isComplete(layout: PriceListSheet['layout']): layout is SheetLayout {
  return columnRoles.every((role) => layout[role] !== undefined);
}

/** The chosen columns, each of which must exist and have one use. */
function checkedColumns({ headers }: Table, choices: Partial<SheetLayout>): number[] {
  const columns: number[] = [];
  for (const path of [...columnRoles, 'detailColumns', 'categoryColumn'] as const) {
    for (const column of [choices[path] ?? []].flat()) {
      if (column >= headers.length) {
        throw invalidInput({ path, issue: 'TOO_LARGE', limit: headers.length - 1 });
      }
      if (columns.includes(column)) throw invalidInput({ path, issue: 'LISTED_TWICE' });
      columns.push(column);
    }
  }
  return columns;
}

function columnsFor(role: ColumnRole, table: Table): number[] {
  const matches = table.headers
    .map((header, column) => ({ column, ...meaningOfHeader(header) }))
    .filter((match) => match.role === role);
  // "Sumber harga" holds no amounts, so it is no rival to "Harga".
  const likely = matches.filter(({ column, isWeak }) =>
    role === 'priceColumn'
      ? table.body.some((row) => looksLikePrice(row.cells[column] ?? ''))
      : !isWeak,
  );
  const columns = (likely.length > 0 ? likely : matches).map((match) => match.column);
  if (role !== 'priceColumn') return columns;
  return [...columns, ...columns.flatMap((column) => rivalsOf(column, table))];
}

/** Beside "Harga lama", a column of like amounts is a price too, even if headed only "Baru". */
function rivalsOf(priceColumn: number, { headers, body }: Table): number[] {
  return headers.flatMap((header, column) => {
    if (meaningOfHeader(header).role || sideMeaningOf(header)) return [];
    const ratios = body
      .map(({ cells }) => roughAmount(cells[column]) / roughAmount(cells[priceColumn]))
      .filter((ratio) => ratio > 0 && Number.isFinite(ratio));
    const alike = ratios.filter((ratio) => Math.max(ratio, 1 / ratio) <= rivalFactor);
    return alike.length * 2 > ratios.length ? [column] : [];
  });
}

/** The columns that the operator can choose from. Too few for a price list are none. */
export function candidatesOf({ headers, titles, body }: Table): PriceListSheet['columns'] {
  const pricedRows = body.filter((row) => row.cells.some(looksLikePrice));
  const candidates = headers.flatMap((header, index) => {
    const samples = pricedRows
      .map((row) => textAt(row, index))
      .filter(Boolean)
      .slice(0, samplesShown)
      .map((text) => shorten(text, sampleLength));
    const isFilled = samples.length > 0 || meaningOfHeader(header).role !== undefined;
    const priceScale = priceScaleOf(header, titles);
    return isFilled ? [{ index, header: shorten(header, sampleLength), samples, priceScale }] : [];
  });
  return candidates.length < columnRoles.length || body.length === 0 ? [] : candidates;
}
