import { pipeline, Readable } from 'node:stream';

import { stringify } from 'csv-stringify';
import pLimit from 'p-limit';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

import { limits } from '#contract';

import { Refusal } from '../../../basics/refusal';
import type { Services } from '../../../services';
import type { Call, Download } from '../../../services/handlers';
import { readLines, type Line, type Range } from './lines';
import { headers } from './texts';

const columns = Object.keys(headers) as (keyof typeof headers)[];

function fileNameOf({ from, to }: Range, extension: string): string {
  return `renovasi-${from}-${to}.${extension}`;
}

export function exportCsv(
  { db, log }: Services,
  { user, query }: Call<'exportBookings'>,
): Download {
  const lines = readLines(db, user.language, query);
  const csv = stringify({
    bom: true,
    header: true,
    columns: columns.map((key) => ({ key, header: headers[key][user.language] })),
    delimiter: query.separator === 'comma' ? ',' : ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n,;]/,
    escape_formulas: true,
    // A reversal's minus sign is no formula, and must stay a number that can be summed.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
  const content = pipeline(Readable.from(lines), csv, (err) => {
    if (err) log.warn({ err }, 'An export was cut short');
  });
  return { fileName: fileNameOf(query, 'csv'), content };
}

/** A workbook is built in memory, so they take turns. */
const inTurn = pLimit(1);

export function exportWorkbook(
  { db }: Services,
  { user, query }: Call<'exportWorkbook'>,
): Promise<Download> {
  return inTurn(async () => {
    const rows: Cell[][] = [
      columns.map((key) => ({ value: headers[key][user.language], fontWeight: 'bold' })),
    ];
    for await (const line of readLines(db, user.language, query)) {
      if (rows.length > limits.workbookLines) {
        throw new Refusal('EXPORT_TOO_LONG', { limit: limits.workbookLines });
      }
      rows.push(columns.map((key) => cellOf(key, line[key])));
    }
    const layout = { stickyRowsCount: 1, columns: columns.map(() => ({ width: 18 })) };
    const bytes = await writeExcelFile(rows, layout).toBuffer();
    return { fileName: fileNameOf(query, 'xlsx'), content: Readable.from([bytes]) };
  });
}

function cellOf(column: keyof Line, value: Line[keyof Line]): Cell {
  if (typeof value === 'number') return { value, format: '#,##0' };
  if (!value) return null;
  const isDate = column === 'date' || column === 'startDate';
  return isDate ? { value: new Date(value), format: 'yyyy-mm-dd' } : { value, type: String };
}
