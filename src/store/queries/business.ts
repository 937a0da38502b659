import type { InputOf, Settings } from '#contract';

import { saveFile } from '../../utils/device/files';
import { useCommand, type Command } from './useApi';

export function useUpdateSettings(): Command<InputOf<'updateSettings', 'body'>, Settings> {
  return useCommand(({ api }, body) => api.updateSettings({ body }));
}

const byteOrderMark = '\uFEFF';

export function useExportBookings(): Command<
  InputOf<'exportBookings', 'query'>,
  'saved' | 'cancelled'
> {
  return useCommand(async ({ api }, query) => {
    const csv = await api.exportBookings({ query });
    // Excel needs the mark to read UTF-8, and decoding the response usually drops it.
    const marked = csv.startsWith(byteOrderMark) ? csv : byteOrderMark + csv;
    return saveFile(`renovasi-${query.from}-${query.to}.csv`, 'text/csv', marked);
  });
}
