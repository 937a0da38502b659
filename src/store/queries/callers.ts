import type { Customer } from '#contract';

import { useApiQuery } from './useApi';

/** Who has this whole number, as far as is known yet. */
export function useHolderOf(phone: string | undefined): { customer?: Customer; isStaff: boolean } {
  const request = { query: { q: phone } };
  const options = { enabled: phone !== undefined };
  const customers = useApiQuery('listCustomers', request, options).data?.items;
  const staff = useApiQuery('listStaff', request, options).data?.items;
  // A search also finds the longer numbers that begin with it.
  return {
    customer: customers?.find((person) => person.phone === phone),
    isStaff: staff?.some((person) => person.active && person.phone === phone) ?? false,
  };
}
