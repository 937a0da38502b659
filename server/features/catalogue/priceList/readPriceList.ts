import { limits, type ColumnChoices } from '#contract';

import { chooseColumns } from './columns';
import { clearest, findTable, headRows } from './header';
import { readCsv } from './readCsv';
import { isZip, readXlsx } from './readXlsx';
import { notAPriceList, tooManyRows } from './refusals';
import { readRows, type PriceList } from './rows';

/** The bytes decide the format: phones and browsers name files as they please. */
export async function readPriceList(bytes: Uint8Array, choices: ColumnChoices): Promise<PriceList> {
  const sheets = isZip(bytes) ? readXlsx(bytes) : [readCsv(bytes)];
  const visible = sheets.filter(({ isHidden }) => !isHidden);
  const sheet = clearest(visible.map((each) => ({ ...each, rows: each.readRows(headRows) })));
  const rowLimit = limits.priceListRows + headRows;
  const rows = sheet?.readRows(rowLimit) ?? [];
  const table = findTable(rows);
  if (!table || table.body.length === 0) throw notAPriceList('NO_PRICES');
  if (rows.length === rowLimit || table.body.length > limits.priceListRows) throw tooManyRows();
  const listed = readRows(table, chooseColumns(table, choices), sheet?.separator);
  return { ...listed, sheet: sheets.length > 1 ? sheet?.name : undefined };
}
