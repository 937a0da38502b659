import { isUtf8 } from 'node:buffer';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse/sync';

import { limits } from '#contract';

import { clearest, findTable, headRows } from './header';
import { notAPriceList } from './refusals';
import { cleanCell, filledCount, type Sheet, type SheetRow } from './sheet';

const separators = [';', '\t', ',', '|'];

export function readCsv(bytes: Uint8Array): Sheet {
  // A byte-order mark overrides the encoding given. Excel's plain "CSV" has none, and is not UTF-8.
  const decoded = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const text = decoded.replace(/\r\n?/g, '\n');

  const heads = separators.flatMap((separator) => {
    const rows = splitRows(text, separator, headRows);
    return rows ? [{ separator, rows }] : [];
  });
  const separator = clearest(heads)?.separator;
  const rowLimit = limits.priceListRows + 2 * headRows;
  const rows = separator === undefined ? null : splitRows(text, separator, rowLimit);
  const isBinary = text.includes('\0') && !findTable(rows ?? []);
  if (!rows || isBinary) throw notAPriceList('UNREADABLE');
  return { name: '', isHidden: false, separator, readRows: (maxRows) => rows.slice(0, maxRows) };
}

/** Null when a quote is never closed. */
function splitRows(text: string, separator: string, maxRows: number): SheetRow[] | null {
  const rows: SheetRow[] = [];
  try {
    parse(text, {
      delimiter: separator,
      record_delimiter: '\n',
      // People write inch marks, and a space after the separator, without quoting them.
      relax_quotes: true,
      ltrim: true,
      relax_column_count: true,
      skip_empty_lines: true,
      to: maxRows,
      on_record: (record, { lines }) => {
        const breaksInside = record.join('').split('\n').length - 1;
        const row = { line: lines - breaksInside, cells: record.map(cleanCell) };
        if (filledCount(row) === 0) return null;
        rows.push(row);
        return record;
      },
    });
  } catch (error) {
    if (error instanceof CsvError) return null;
    throw error;
  }
  return rows;
}
