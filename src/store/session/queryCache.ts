import {
  CancelledError,
  QueryClient,
  type FetchQueryOptions,
  type Query,
} from '@tanstack/react-query';

import type { EndpointName } from '#contract';

import { joinLaterPages, type Pages } from './pages';
import { keepQueriesOnPhone } from './savedQueries';
import { uptimeMs } from './uptime';
import type { UserStorage } from './userStorage';

/** A query's key is its endpoint's name and its request, so a name reaches all its queries. */
export type QueryKey = readonly [name: EndpointName, request?: object, form?: 'whole' | 'paged'];

export interface QueryCache {
  client: QueryClient;
  restored: Promise<void>;
  /** Shows what a write answered. A read that is under way may predate it, and is dropped. */
  show<Data>(key: QueryKey, update: (shown: Data | undefined) => Data): void;
  /** For a command that needs a query's answer. A change that drops the read has it made again. */
  read<Data>(options: FetchQueryOptions<Data>): Promise<Data>;
  /** Fetches the matching queries again if they are on screen, and otherwise when next shown. */
  refresh(...keys: (QueryKey | EndpointName)[]): void;
  refreshAll(): void;
  /** Takes an answer that was asked for before the session began, at this `uptimeMs()`. */
  adopt(key: QueryKey, data: unknown, askedAt: number): void;
  /** Whatever counts as current was asked for at most this long ago. */
  oldestReadMs(): number;
}

interface Staleness {
  queryKey: readonly unknown[];
  /** Those that have begun to fetch afresh since, as a screen does when it opens. */
  spared: Set<Query>;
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
  const stale = new Map<string, Staleness>();
  let firstAskedAt = uptimeMs();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'fetch' || event.action.meta?.fetchMore)
      return;
    for (const { spared } of stale.values()) spared.add(event.query);
  });

  function markStale(queryKey: readonly unknown[]): void {
    if (closed.aborted) return;
    // At once, so that a spared fetch which is then dropped leaves its query stale.
    void client.invalidateQueries({ queryKey, refetchType: 'none' });
    stale.set(JSON.stringify(queryKey), { queryKey, spared: new Set() });
    refreshTimer ??= setTimeout(fetchStale, refreshGapMs);
  }

  function fetchStale(): void {
    refreshTimer = undefined;
    // Several keys can reach one query, which is still fetched only once.
    const outdated = [...stale.values()].flatMap(({ queryKey, spared }) =>
      client.getQueryCache().findAll({ queryKey, predicate: (query) => !spared.has(query) }),
    );
    stale.clear();
    void fetchAgain(new Set(outdated));
  }

  async function fetchAgain(queries: Set<Query>): Promise<void> {
    const predicate = (query: Query): boolean => queries.has(query);
    // A first fetch that is still under way may predate the change, and invalidating keeps it.
    await client.cancelQueries({ predicate });
    client.setQueriesData<Pages<unknown>>(
      { predicate: (query) => predicate(query) && query.queryKey[2] === 'paged' },
      (list) => (list && list.pages.length > 2 ? joinLaterPages(list) : undefined),
    );
    await client.invalidateQueries({ predicate });
  }

  function read<Data>(options: FetchQueryOptions<Data>): Promise<Data> {
    return client.fetchQuery(options).catch((error: unknown) => {
      if (error instanceof CancelledError && !closed.aborted) return read(options);
      throw error;
    });
  }

  closed.addEventListener('abort', () => {
    clearTimeout(refreshTimer);
    client.clear();
  });

  return {
    client,
    restored: keepQueriesOnPhone(client, storage, closed),
    read,
    show(queryKey, update) {
      void client.cancelQueries({ queryKey, exact: true });
      client.setQueryData(queryKey, update);
      // The write's answer may be older than a change that the dropped read would have shown.
      const query = client.getQueryCache().find({ queryKey });
      if (query) for (const { spared } of stale.values()) spared.delete(query);
    },
    refresh: (...keys) => keys.forEach((key) => markStale(typeof key === 'string' ? [key] : key)),
    refreshAll: () => markStale([]),
    adopt(queryKey, data, askedAt) {
      client.setQueryData(queryKey, data);
      firstAskedAt = Math.min(firstAskedAt, askedAt);
    },
    oldestReadMs: () => uptimeMs() - firstAskedAt,
  };
}
