import type { Address } from '#contract';

import { useWholeList, type Query } from './useApi';

export function useAddresses(): Query<Address[]> {
  return useWholeList('listAddresses', {});
}
