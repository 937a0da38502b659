import type { InputOf, ResponseOf, Settings } from '#contract';

import { saveFile } from '../../utils/device/files';
import { useApiQuery, useCommand, type Command, type Query } from './useApi';

export function useUpdateSettings(): Command<InputOf<'updateSettings', 'body'>, Settings> {
  return useCommand(({ api }, body) => api.updateSettings({ body }));
}

export function useBookingsOnDates(
  query: InputOf<'findBookingsOnDates', 'query'>,
): Query<ResponseOf<'findBookingsOnDates'>> {
  return useApiQuery('findBookingsOnDates', { query });
}

const byteOrderMark = '\uFEFF';

const workbookType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const exportFormats = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof exportFormats)[number];

type Export = InputOf<'exportBookings', 'query'> & { format: ExportFormat };

export function useExportBookings(): Command<Export, 'saved' | 'cancelled'> {
  return useCommand(async ({ api }, { format, from, to, separator }) => {
    const name = `renovasi-${from}-${to}.${format}`;
    if (format === 'xlsx') {
      return saveFile(name, workbookType, await api.exportWorkbook({ query: { from, to } }));
    }
    const csv = await api.exportBookings({ query: { from, to, separator } });
    // Excel needs the mark to read UTF-8, and decoding the response usually drops it.
    return saveFile(name, 'text/csv', csv.startsWith(byteOrderMark) ? csv : byteOrderMark + csv);
  });
}
