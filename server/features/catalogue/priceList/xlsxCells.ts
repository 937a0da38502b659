/** The cells of a worksheet, in memory that follows those that exist and not their addresses. */
import { cleanCell, maxColumns, type Cell, type SheetRow } from './sheet';
import { elementsOf, walkXml, type Attributes, type XmlVisitor } from './xml';

/** What a workbook's cells refer to by number. */
export interface Shared {
  strings: string[];
  isDateStyle: boolean[];
}

export function readWorksheet(xml: string, shared: Shared, maxRows: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let row: SheetRow = { line: 0, cells: [] };
  let column = -1;
  walkValues(xml, 'c', {
    open(tag, { r: address }) {
      // Addresses are optional: a row or cell without one follows the last.
      if (tag === 'c') column = address ? columnOf(address) : column + 1;
      if (tag !== 'row') return;
      row = { line: Number(address) || row.line + 1, cells: [] };
      column = -1;
    },
    value(text, attributes) {
      const cell = column < maxColumns ? toCell(text, attributes, shared) : '';
      if (cell === '') return;
      while (row.cells.length < column) row.cells.push('');
      row.cells[column] = cell;
    },
    close(tag) {
      if (tag === 'row' && row.cells.length > 0) rows.push(row);
      return rows.length === maxRows ? 'stop' : undefined;
    },
  });
  return rows;
}

export function readSharedStrings(xml: string): string[] {
  const strings: string[] = [];
  walkValues(xml, 'si', { value: (text) => strings.push(cleanCell(text)) });
  return strings;
}

const builtInDateFormat = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

/** A date is stored as a count of days, about 46,000, which would pass for a price. */
export function readDateStyles(xml: string): boolean[] {
  const formats = new Map(
    elementsOf(xml, 'numFmts', 'numFmt').map((format) => [format.numFmtId, format.formatCode]),
  );
  return elementsOf(xml, 'cellXfs', 'xf').map(({ numFmtId = '' }) => {
    const code = formats.get(numFmtId)?.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
    if (code === undefined) return builtInDateFormat.test(numFmtId);
    return /[dmy]/i.test(code) && !/[#0]/.test(code);
  });
}

interface ValueVisitor extends Omit<XmlVisitor, 'text'> {
  value(text: string, attributes: Attributes): void;
}

/** Gives the text of each `holder`: its runs joined, without formulas and phonetic guides. */
function walkValues(xml: string, holder: string, visitor: ValueVisitor): void {
  let held = { text: '', attributes: {} };
  let [isValue, isGuide] = [false, false];
  walkXml(xml, {
    open(tag, attributes) {
      if (tag === holder) held = { text: '', attributes };
      if (tag === 'rPh') isGuide = true;
      isValue = !isGuide && (tag === 'v' || tag === 't');
      visitor.open?.(tag, attributes);
    },
    text(text) {
      if (isValue) held.text += text;
    },
    close(tag) {
      isValue = false;
      if (tag === 'rPh') isGuide = false;
      if (tag === holder) visitor.value(unescaped(held.text), held.attributes);
      return visitor.close?.(tag);
    },
  });
}

/** Excel writes a carriage return as `_x000D_`. */
function unescaped(text: string): string {
  return text.replace(/_x([\da-f]{4})_/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function columnOf(address: string): number {
  const letters = [...address.replace(/[^A-Z]/g, '')];
  return letters.reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

function toCell(text: string, { t: type = 'n', s: style }: Attributes, shared: Shared): Cell {
  if (text === '') return '';
  if (type === 's') return shared.strings[Number(text)] ?? '';
  if (type === 'b') return String(text === '1');
  const number = Number(text);
  if (type !== 'n' || !Number.isFinite(number)) return cleanCell(text);
  if (!shared.isDateStyle[Number(style)]) return number;
  return new Date(Date.UTC(1899, 11, 30 + number)).toJSON()?.slice(0, 10) ?? '';
}
