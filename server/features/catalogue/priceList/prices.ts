import { limits, withoutCurrency, type PriceListProblem } from '#contract';

import type { Cell } from './sheet';

type Mark = '.' | ',';

/** An amount as a cell spells it. */
interface Spelling {
  value: number;
  /** The cell shows its decimal mark. */
  decimalMark?: Mark;
  /** The cell shows that this mark groups thousands, by using it so or by its decimal mark. */
  groupMark?: Mark;
  /** As in `301.304`, whose one mark may be either. `value` takes it as grouping. */
  doubtfulMark?: Mark;
}

const otherMark = { '.': ',', ',': '.' } as const;
const doubtful = /^[1-9]\d{0,2}([.,])\d{3}$/;
const grouped = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)([.,])(\d+))?$/;
const ungrouped = /^(\d+)(?:([.,])(\d+))?(e[+-]?\d+)?$/i;

function asMark(character: string | undefined): Mark | undefined {
  return character === '.' || character === ',' ? character : undefined;
}

function amountText(cell: string): string {
  return withoutCurrency(cell.normalize('NFKC').replace(/\s*(rp|idr|rupiah)$/i, ''));
}

function spellingOf(cell: Cell): Spelling | null {
  if (typeof cell === 'number') return { value: cell };
  const text = amountText(cell);

  const mark = asMark(doubtful.exec(text)?.[1]);
  if (mark) {
    const value = Number(text.replace(mark, ''));
    // The `,-` of `65.000,-` stands where the decimals would.
    return cell.endsWith('-') ? { value, groupMark: mark } : { value, doubtfulMark: mark };
  }

  const withGroups = grouped.exec(text);
  if (withGroups) {
    const [, whole = '', between, decimal, fraction = ''] = withGroups;
    const value = Number(`${whole.replace(/\D/g, '')}.${fraction}`);
    return { value, decimalMark: asMark(decimal), groupMark: asMark(between) };
  }

  const [, whole, decimal, fraction = '', exponent = ''] = ungrouped.exec(text) ?? [];
  if (whole === undefined) return null;
  return { value: Number(`${whole}.${fraction}${exponent}`), decimalMark: asMark(decimal) };
}

/** The amount in a cell, as far as the cell alone can tell. Zero when it holds none. */
export function roughAmount(cell: Cell | undefined): number {
  return spellingOf(cell ?? '')?.value ?? 0;
}

/** For telling a table of prices from other text. Phone and account numbers do not pass. */
export function looksLikePrice(cell: Cell): boolean {
  const value = roughAmount(cell);
  return value > 0 && value <= limits.unitPriceIdr && !/^0\d/.test(String(cell));
}

/** What a doubtful mark means in this column. Null when the other cells disagree on it. */
function meaningOf(mark: Mark, column: Spelling[]): 'thousands' | 'decimals' | null {
  const other = otherMark[mark];
  const marksDecimals = column.some((cell) => cell.decimalMark === mark);
  const mayMarkDecimals = marksDecimals || column.some((cell) => cell.groupMark === other);
  if (!mayMarkDecimals) return 'thousands';

  const mayGroup = column.some(
    (cell) =>
      cell.groupMark === mark ||
      cell.decimalMark === other ||
      // Few write 65 rupiah as `65.000`, so one stray `12.50` must not shrink a whole list.
      (cell.doubtfulMark === mark && cell.value % 10 === 0),
  );
  return marksDecimals && !mayGroup ? 'decimals' : null;
}

/** Learns a column's number convention from all its cells, and reads each as whole rupiah. */
export function priceReaderFor(
  column: Cell[],
  scale = 1,
): (cell: Cell) => number | PriceListProblem {
  const spellings = column.flatMap((cell) => spellingOf(cell) ?? []);
  const meanings = { '.': meaningOf('.', spellings), ',': meaningOf(',', spellings) };

  return (cell) => {
    const spelling = spellingOf(cell);
    if (!spelling) return whyUnreadable(amountText(String(cell)));

    const meaning = spelling.doubtfulMark && meanings[spelling.doubtfulMark];
    if (meaning === null) return 'PRICE_AMBIGUOUS';
    const priceIdr = Math.round((spelling.value * scale) / (meaning === 'decimals' ? 1_000 : 1));
    if (priceIdr < 0) return 'PRICE_NEGATIVE';
    // A zero in a supplier's list is a price not yet filled in, and would give the material away.
    if (priceIdr === 0) return 'PRICE_MISSING';
    return priceIdr > limits.unitPriceIdr ? 'PRICE_TOO_LARGE' : priceIdr;
  };
}

function whyUnreadable(text: string): PriceListProblem {
  if (/^[-–—]*$/.test(text)) return 'PRICE_MISSING';
  const unsigned = /^[-−(](.*?)\)?$/.exec(text)?.[1];
  return unsigned && spellingOf(unsigned) ? 'PRICE_NEGATIVE' : 'PRICE_UNREADABLE';
}
