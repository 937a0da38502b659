import { limits, type ColumnChoices } from '#contract';

import { chooseColumns } from './columns';
import { clearest, findTable } from './header';
import { readCsv } from './readCsv';
import { isZip, readXlsx } from './readXlsx';
import { notAPriceList, tooManyRows } from './refusals';
import { readRows, type PriceList } from './rows';

/** The bytes decide the format: phones and browsers name files as they please. */
export async function readPriceList(bytes: Uint8Array, choices: ColumnChoices): Promise<PriceList> {
  const sheet = isZip(bytes) ? clearest(await readXlsx(bytes)) : readCsv(bytes);
  const table = sheet && findTable(sheet.rows);
  if (!table || table.body.length === 0) throw notAPriceList('NO_PRICES');
  if (table.body.length > limits.priceListRows) throw tooManyRows();
  return { ...readRows(table, chooseColumns(table, choices)), sheet: sheet.name };
}
