import type { ResponseOf } from '#contract';

import { useApiQuery, type Query } from './useApi';

/** The whole week in one answer, so that choosing a day waits for nothing. */
export function useDeliveries(): Query<ResponseOf<'listDeliveries'>> {
  return useApiQuery('listDeliveries', {});
}
