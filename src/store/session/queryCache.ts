import { QueryClient } from '@tanstack/react-query';

import type { EndpointName } from '#contract';

import { joinLaterPages, type Pages } from './pages';
import { keepQueriesOnPhone } from './savedQueries';
import type { UserStorage } from './userStorage';

/** A query's key is its endpoint's name and its request, so a name reaches all its queries. */
export type QueryKey = readonly [name: EndpointName, request?: object, form?: 'whole' | 'paged'];

export interface QueryCache {
  client: QueryClient;
  restored: Promise<void>;
  /** Shows what a write answered. A read that is under way may predate it, and is dropped. */
  show<Data>(key: QueryKey, update: (shown: Data | undefined) => Data): void;
  /** Fetches the matching queries again if they are on screen, and otherwise when next shown. */
  refresh(...keys: (QueryKey | EndpointName)[]): void;
  /** Does not wait for a burst to end, and so spares the queries that start a moment later. */
  refreshNow(...names: EndpointName[]): void;
  refreshAll(): void;
}

/** A burst of live events costs one fetch. */
const refreshGapMs = 80;

export function createQueryCache(storage: UserStorage, closed: AbortSignal): QueryCache {
  const client = new QueryClient({
    defaultOptions: {
      // Calls fail at once when offline and never fire later. The session refreshes on recovery.
      queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const stale = new Map<string, readonly unknown[]>();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function markStale(queryKey: readonly unknown[]): void {
    if (closed.aborted) return;
    stale.set(JSON.stringify(queryKey), queryKey);
    refreshTimer ??= setTimeout(fetchStale, refreshGapMs);
  }

  function fetchStale(): void {
    refreshTimer = undefined;
    for (const queryKey of stale.values()) void fetchAgain(queryKey);
    stale.clear();
  }

  async function fetchAgain(queryKey: readonly unknown[]): Promise<void> {
    // A first fetch that is still under way may predate the change, and invalidating keeps it.
    await client.cancelQueries({ queryKey });
    client.setQueriesData<Pages<unknown>>(
      { queryKey, predicate: (query) => query.queryKey[2] === 'paged' },
      (list) => (list && list.pages.length > 2 ? joinLaterPages(list) : undefined),
    );
    await client.invalidateQueries({ queryKey });
  }

  closed.addEventListener('abort', () => {
    clearTimeout(refreshTimer);
    client.clear();
  });

  return {
    client,
    restored: keepQueriesOnPhone(client, storage, closed),
    show(queryKey, update) {
      void client.cancelQueries({ queryKey, exact: true });
      client.setQueryData(queryKey, update);
    },
    refresh: (...keys) => keys.forEach((key) => markStale(typeof key === 'string' ? [key] : key)),
    refreshNow: (...names) => names.forEach((name) => void fetchAgain([name])),
    refreshAll: () => markStale([]),
  };
}
