import { columnRoles, type ColumnChoices, type ColumnRole, type UnclearColumns } from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { shorten } from '../../../basics/shorten';
import type { Table } from './header';
import { meaningOfHeader } from './headerWords';
import { looksLikePrice } from './prices';
import { notAPriceList } from './refusals';
import { textAt } from './sheet';

export type Columns = Required<ColumnChoices>;

const samplesShown = 3;
const sampleLength = 80;

/** The operator's choices, completed from the headers. Whatever is not plain is asked. */
export function chooseColumns(table: Table, choices: ColumnChoices): Columns {
  const chosen = columnRoles.map((role) => choices[role]);
  const found: ColumnChoices = {};
  for (const [position, role] of columnRoles.entries()) {
    const choice = choices[role];
    if (choice === undefined) {
      const matches = columnsHeadedAs(role, table).filter((column) => !chosen.includes(column));
      if (matches.length === 1) found[role] = matches[0];
    } else if (choice >= table.headers.length) {
      throw invalidInput({ path: role, issue: 'TOO_LARGE', limit: table.headers.length - 1 });
    } else if (chosen.indexOf(choice) < position) {
      throw invalidInput({ path: role, issue: 'LISTED_TWICE' });
    } else {
      found[role] = choice;
    }
  }

  const { nameColumn, unitColumn, priceColumn } = found;
  if (nameColumn !== undefined && unitColumn !== undefined && priceColumn !== undefined) {
    return { nameColumn, unitColumn, priceColumn };
  }
  const candidates = candidatesOf(table);
  if (candidates.length < columnRoles.length) throw notAPriceList('NO_PRICES');
  throw new Refusal('COLUMNS_UNCLEAR', { candidates, found } satisfies UnclearColumns);
}

function columnsHeadedAs(role: ColumnRole, { headers, body }: Table): number[] {
  const matches = headers
    .map((header, column) => ({ column, ...meaningOfHeader(header) }))
    .filter((match) => match.role === role);
  // "Sumber harga" holds no amounts, so it is no rival to "Harga".
  const likely = matches.filter(({ column, isWeak }) =>
    role === 'priceColumn' ? body.some((row) => looksLikePrice(row.cells[column] ?? '')) : !isWeak,
  );
  return (likely.length > 0 ? likely : matches).map((match) => match.column);
}

function candidatesOf({ headers, body }: Table): UnclearColumns['candidates'] {
  const pricedRows = body.filter((row) => row.cells.some(looksLikePrice));
  return headers.flatMap((header, index) => {
    const samples = pricedRows
      .map((row) => textAt(row, index))
      .filter(Boolean)
      .slice(0, samplesShown)
      .map((text) => shorten(text, sampleLength));
    return samples.length > 0 ? [{ index, header: shorten(header, sampleLength), samples }] : [];
  });
}
