/** Text is single-spaced and trimmed, and an empty cell is `''`. Only XLSX has number cells. */
export type Cell = string | number;

export interface SheetRow {
  /** Where the row begins in the file, counting from 1. */
  line: number;
  cells: Cell[];
}

export interface Sheet {
  name?: string;
  /** The rows that hold anything. */
  rows: SheetRow[];
}

export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function textAt(row: SheetRow | undefined, column: number): string {
  return String(row?.cells[column] ?? '');
}

export function filledCount(row: SheetRow): number {
  return row.cells.filter((cell) => cell !== '').length;
}
