import type { InputOf, ResponseOf, Settings } from '#contract';

import { useApiQuery, useCommand, type Command, type Query } from './useApi';

export function useUpdateSettings(): Command<InputOf<'updateSettings', 'body'>, Settings> {
  return useCommand(({ api }, body) => api.updateSettings({ body }));
}

export function useBookingsOnDates(
  query: InputOf<'findBookingsOnDates', 'query'>,
): Query<ResponseOf<'findBookingsOnDates'>> {
  return useApiQuery('findBookingsOnDates', { query });
}
