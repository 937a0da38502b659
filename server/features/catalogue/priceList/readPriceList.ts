import {
  limits,
  type ColumnChoices,
  type PriceListImport,
  type PriceListSheet,
  type UnclearColumns,
} from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { candidatesOf, chooseLayout, isComplete } from './columns';
import { clearest, findTable, headRows, type Table } from './header';
import { readCsv } from './readCsv';
import { isZip, readXlsx } from './readXlsx';
import { notAPriceList, tooManyRows } from './refusals';
import { readRows, settleRepeats, type ListedMaterial } from './rows';
import type { Sheet } from './sheet';

export interface PriceList extends Pick<PriceListImport, 'problems' | 'sheet' | 'sheets'> {
  materials: ListedMaterial[];
}

interface OpenSheet {
  report: PriceListSheet;
  /** Null unless the sheet is read. */
  table: Table | null;
}

const noLayout: PriceListSheet['layout'] = {
  detailColumns: [],
  categoryColumn: null,
  priceScale: 1,
};

/** The bytes decide the format: phones and browsers name files as they please. */
export function readPriceList(bytes: Uint8Array, choices: ColumnChoices): PriceList {
  const opened = openSheets(isZip(bytes) ? readXlsx(bytes) : [readCsv(bytes)], choices);
  const sheets = opened.map(({ report }) => report);
  const first = sheets.find(({ isRead }) => isRead);
  if (!first) throw notAPriceList('NO_PRICES');

  const lines = opened.flatMap(({ report: { index, layout, columns }, table }) => {
    if (!table) return [];
    if (isComplete(layout)) return readRows(index, table, layout);
    const {
      detailColumns: _details,
      categoryColumn: _category,
      priceScale: _scale,
      ...found
    } = layout;
    throw new Refusal('COLUMNS_UNCLEAR', {
      candidates: columns,
      found,
      sheets,
    } satisfies UnclearColumns);
  });
  return { ...settleRepeats(lines), sheets, sheet: sheets.length > 1 ? first.name : undefined };
}

/** Only the sheets that are read are held whole, and the limit on rows is for all of them. */
function openSheets(sheets: Sheet[], { sheets: chosen, ...columns }: ColumnChoices): OpenSheet[] {
  if (chosen?.some(({ index }) => index >= sheets.length)) {
    throw invalidInput({ path: 'sheets', issue: 'TOO_LARGE', limit: sheets.length - 1 });
  }
  const heads = sheets.map((sheet) => ({ ...sheet, rows: sheet.readRows(2 * headRows) }));
  const visible = heads.filter(({ isHidden }) => !isHidden);
  const usual = chosen ? visible : [clearest(visible)];

  let rowsLeft: number = limits.priceListRows;
  return heads.map((sheet, index) => {
    const choice = chosen?.find((each) => each.index === index);
    const head = findTable(sheet.rows, sheet.separator);
    const offered = head ? candidatesOf(head) : [];
    const about = { index, name: sheet.name, isHidden: sheet.isHidden };
    if (!head || offered.length === 0 || !(choice?.isRead ?? usual.includes(sheet))) {
      const layout = head ? chooseLayout(head, {}) : noLayout;
      return { report: { ...about, isRead: false, columns: offered, layout }, table: null };
    }

    const table = findTable(sheet.readRows(rowsLeft + 2 * headRows), sheet.separator) ?? head;
    rowsLeft -= table.body.length;
    if (rowsLeft < 0) throw tooManyRows();
    const layout = chooseLayout(table, { ...columns, ...choice });
    return { report: { ...about, isRead: true, columns: candidatesOf(table), layout }, table };
  });
}
