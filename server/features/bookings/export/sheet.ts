/** Any table as a file for a spreadsheet, in which users' text stays text. */
import { pipeline, Readable } from 'node:stream';

import { stringify } from 'csv-stringify';
import pLimit from 'p-limit';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

import { limits, type Language } from '#contract';

import { Refusal } from '../../../basics/refusal';
import type { Services } from '../../../services';
import type { Download } from '../../../services/handlers';

type Value = string | number | null | undefined;

export interface Sheet<Column extends string> {
  /** The file's, without its extension. */
  name: string;
  language: Language;
  /** The columns, in order. */
  headers: Record<Column, Record<Language, string>>;
  dateColumns: readonly NoInfer<Column>[];
  lines: AsyncIterable<Partial<Record<Column, Value>>> | Partial<Record<Column, Value>>[];
}

/** `0812-3456-7890` stays text in a spreadsheet, where `+62812…` becomes a number. */
export function phoneAsText(phone: string): string {
  return phone.replace(/^\+62(\d{3})(\d{4})/, '0$1-$2-');
}

export function csvOf<Column extends string>(
  { log }: Services,
  { name, language, headers, lines }: Sheet<Column>,
  separator: 'comma' | 'semicolon',
): Download {
  const columns = Object.keys(headers) as Column[];
  const csv = stringify({
    bom: true,
    header: true,
    columns: columns.map((key) => headers[key][language]),
    delimiter: separator === 'comma' ? ',' : ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n,;]/,
    escape_formulas: true,
    // A reversal's minus sign is no formula, and must stay a number that can be summed.
    cast: {
      number: (value) =>
        value < 0 ? { value: String(value), escape_formulas: false } : String(value),
    },
  });
  async function* rows(): AsyncGenerator<Value[]> {
    for await (const line of lines) yield columns.map((key) => line[key]);
  }
  const content = pipeline(Readable.from(rows()), csv, (err) => {
    if (err) log.warn({ err }, 'An export was cut short');
  });
  return { fileName: `${name}.csv`, content };
}

/** A workbook is built in memory, so they take turns. */
const inTurn = pLimit(1);

export function workbookOf<Column extends string>(sheet: Sheet<Column>): Promise<Download> {
  const { name, language, headers, dateColumns, lines } = sheet;
  const columns = Object.keys(headers) as Column[];
  return inTurn(async () => {
    const rows: Cell[][] = [
      columns.map((key) => ({ value: headers[key][language], fontWeight: 'bold' })),
    ];
    for await (const line of lines) {
      if (rows.length > limits.workbookLines) {
        throw new Refusal('EXPORT_TOO_LONG', { limit: limits.workbookLines });
      }
      rows.push(columns.map((key) => cellOf(line[key], dateColumns.includes(key))));
    }
    const layout = { stickyRowsCount: 1, columns: columns.map(() => ({ width: 18 })) };
    const bytes = await writeExcelFile(rows, layout).toBuffer();
    return { fileName: `${name}.xlsx`, content: Readable.from([bytes]) };
  });
}

function cellOf(value: Value, isDate: boolean): Cell {
  if (typeof value === 'number') return { value, format: '#,##0' };
  if (!value) return null;
  return isDate ? { value: new Date(value), format: 'yyyy-mm-dd' } : { value, type: String };
}
