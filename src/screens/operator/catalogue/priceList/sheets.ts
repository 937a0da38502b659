import { columnRoles, type PriceListSheet, type SheetChoice } from '#contract';

import type { useT } from '../../../../utils/i18n';

/** Asks for each sheet to be read exactly as it is shown. */
export function choicesOf(sheets: PriceListSheet[]): SheetChoice[] {
  return sheets.map(({ index, isRead, layout }) => ({ index, isRead, ...(isRead && layout) }));
}

export function hasItsColumns({ layout }: PriceListSheet): boolean {
  const chosen = new Set(columnRoles.map((role) => layout[role]));
  return !chosen.has(undefined) && chosen.size === columnRoles.length;
}

export function columnName(
  t: ReturnType<typeof useT>,
  sheet: PriceListSheet,
  index: number,
): string {
  const header = sheet.columns.find((column) => column.index === index)?.header;
  return header || t('catalogue.priceList.column', { number: index + 1 });
}
