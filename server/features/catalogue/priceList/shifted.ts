import type { Table } from './header';
import { looksLikePrice } from './prices';
import { textAt, type SheetRow } from './sheet';

/** Tells the rows of a CSV file in which an unquoted separator has cut a value in two. */
export function shiftDetectorFor(
  { body, width, separator }: Table,
  priceColumn: number,
): (row: SheetRow) => boolean {
  if (separator === undefined) return () => false;
  const nextOf = (row: SheetRow): string => textAt(row, priceColumn + 1);
  // `65,500` would be read as 65, with 500 in the next column.
  const mayBeCut = (row: SheetRow): boolean =>
    separator === ',' &&
    /^\D*\d{1,3}$/.test(textAt(row, priceColumn)) &&
    /^\d{3}(\.\d+)?$/.test(nextOf(row));
  // Unless numbers belong there, as the rows with a whole price show: a count of stock, say.
  const whole = body.filter((row) => looksLikePrice(textAt(row, priceColumn)) && !mayBeCut(row));
  const nextHoldsNumbers = whole.length > 0 && whole.every((row) => /^\d+$/.test(nextOf(row)));

  return (row) => {
    if (row.cells.length > width) {
      return row.cells.slice(width).some(Boolean) || /^\d{3}/.test(nextOf(row));
    }
    return mayBeCut(row) && (!nextHoldsNumbers || nextOf(row).startsWith('0'));
  };
}
