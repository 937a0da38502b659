import type { Customer, CustomerRecord } from '#contract';

import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type Command,
  type PagedQuery,
  type Query,
} from './useApi';

export function useCustomers(q: string | undefined): PagedQuery<Customer> {
  return usePagedQuery('listCustomers', { query: { q } });
}

export function useCustomer(id: string): Query<CustomerRecord> {
  return useApiQuery('getCustomer', { params: { id } });
}

export function useBlockCustomer(id: string): Command<{ isBlocked: boolean }> {
  return useCommand(({ api }, body) => api.blockCustomer({ params: { id }, body }));
}

export function useMoveCustomer(id: string): Command<{ phone: string }> {
  return useCommand(({ api }, body) => api.moveCustomer({ params: { id }, body }));
}
