import type { HomeLists } from '#contract';

import type { QueryCache } from '../session/queryCache';
import { onePage, pagedKey, wholeListKey } from './useApi';

/** Takes the lists that came with signing in as the answers to Home's own queries. */
export function showHome(queries: QueryCache, home: HomeLists, askedAt: number): void {
  const { trades, commonJobs, activeOrders, orders } = home;
  for (const [name, page] of [
    ['listTrades', trades],
    ['listCommonJobs', commonJobs],
  ] as const) {
    if (page.nextCursor === null) queries.adopt(wholeListKey(name, {}), page.items, askedAt);
  }
  const active = { query: { view: 'active' } } as const;
  queries.adopt(pagedKey('listBookings', active), onePage(activeOrders), askedAt);
  queries.adopt(pagedKey('listBookings', { query: {} }), onePage(orders), askedAt);
}
