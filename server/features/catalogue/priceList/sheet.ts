import { cleanText } from '#contract';

/** Text is single-spaced and trimmed, and an empty cell is `''`. Only XLSX has number cells. */
export type Cell = string | number;

export interface SheetRow {
  /** Where the row begins in the file, counting from 1. */
  line: number;
  cells: Cell[];
}

export interface Sheet {
  /** Blank for a CSV file. */
  name: string;
  isHidden: boolean;
  /** What parts the cells of a CSV file. */
  separator?: string;
  /** The first rows that hold anything. */
  readRows(maxRows: number): SheetRow[];
}

/** Columns past this are not read. */
export const maxColumns = 100;

export function cleanCell(text: string): string {
  return cleanText(text)
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function textAt(row: SheetRow | undefined, column: number): string {
  return String(row?.cells[column] ?? '');
}

export function filledCount(row: SheetRow): number {
  return row.cells.filter((cell) => cell !== '').length;
}
