import type { InputOf, ResponseOf, Settings } from '#contract';

import { useSettings } from './catalogue';
import { useApiQuery, useCommand, type Command, type Query } from './useApi';

/** It says what was on screen, so the server refuses to undo a colleague's change unseen. */
export function useUpdateSettings(): Command<InputOf<'updateSettings', 'body'>, Settings> {
  const seen = useSettings().data;
  return useCommand(({ api }, changes) => api.updateSettings({ body: { ...changes, seen } }));
}

export function useBookingsOnDates(
  query: InputOf<'findBookingsOnDates', 'query'>,
): Query<ResponseOf<'findBookingsOnDates'>> {
  return useApiQuery('findBookingsOnDates', { query });
}
