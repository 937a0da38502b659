import { xlsxType, type InputOf } from '#contract';

import { saveFile } from '../../utils/device/files';
import { useLanguage } from '../../utils/i18n';
import { useCommand, type Command } from './useApi';

const byteOrderMark = '\uFEFF';

export const exportFormats = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof exportFormats)[number];

const exports = {
  bookings: { name: 'renovasi', csv: 'exportBookings', xlsx: 'exportWorkbook' },
  daysWorked: { name: 'renovasi-hari-kerja', csv: 'exportDaysWorked', xlsx: 'exportDaysWorkbook' },
} as const;

type Export = InputOf<'exportWorkbook', 'query'> & { format: ExportFormat };

export function useExport(kind: keyof typeof exports): Command<Export, 'saved' | 'cancelled'> {
  // Excel splits on semicolons where the decimal mark is a comma.
  const separator = useLanguage() === 'id' ? 'semicolon' : 'comma';
  const calls = exports[kind];
  return useCommand(async ({ api }, { format, from, to }) => {
    const name = `${calls.name}-${from}-${to}.${format}`;
    if (format === 'xlsx') {
      return saveFile(name, xlsxType, await api[calls.xlsx]({ query: { from, to } }));
    }
    const csv = await api[calls.csv]({ query: { from, to, separator } });
    // Excel needs the mark to read UTF-8, and decoding the response usually drops it.
    return saveFile(name, 'text/csv', csv.startsWith(byteOrderMark) ? csv : byteOrderMark + csv);
  });
}
