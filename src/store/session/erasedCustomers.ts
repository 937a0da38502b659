import type { Query } from '@tanstack/react-query';

import { idsPerErasureQuery, type EndpointName } from '#contract';

import type { Api } from '../api/client';
import type { Pages } from './pages';
import type { QueryCache } from './queryCache';
import type { AppSocket } from './socket';

interface Parts {
  api: Api;
  socket: AppSocket;
  queries: QueryCache;
}

type Shown = Partial<Record<'id' | 'customerId', string | null>>;

/** The queries that show customers, and the field of a row that says which. */
const customerField: Partial<Record<EndpointName, keyof Shown>> = {
  getBooking: 'customerId',
  listBookings: 'customerId',
  getCustomer: 'id',
  listCustomers: 'id',
};

function customersIn({ queryKey, state }: Query): string[] {
  const field = customerField[queryKey[0] as EndpointName];
  const data = state.data as Shown | Pages<Shown> | undefined;
  if (!field || !data) return [];
  const rows = 'pages' in data ? data.pages.flatMap(({ items }) => items) : [data];
  return rows.flatMap((row) => row[field] ?? []);
}

/**
 * Drops an operator's copies of a customer who has deleted her account. Being stale is
 * not enough: a copy that is never opened again would keep her name and address for good.
 */
export function followErasures({ api, socket, queries }: Parts): void {
  // The next connection asks again, which is all the retrying this needs.
  const check = (): void => void forgetErased(api, queries).catch(() => undefined);
  socket.on('connect', check).on('resync', check);
}

async function forgetErased(api: Api, { client }: QueryCache): Promise<void> {
  const unasked = [...new Set(client.getQueryCache().getAll().flatMap(customersIn))];
  while (unasked.length > 0) {
    const ids = unasked.splice(0, idsPerErasureQuery).join(',');
    const erased = new Set((await api.findErasedCustomers({ query: { ids } })).ids);
    const tainted = client
      .getQueryCache()
      .findAll({ predicate: (query) => customersIn(query).some((id) => erased.has(id)) });
    // Found first, because the reset looks again for what to fetch, and by then they are empty.
    void client.resetQueries({ predicate: (query) => tainted.includes(query) });
  }
}
