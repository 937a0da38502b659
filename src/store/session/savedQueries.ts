import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import * as z from 'zod';

import type { EndpointName } from '#contract';

import { startAfresh, storedValue, type StoredFormat } from './storedValue';
import type { UserStorage } from './userStorage';

/** What opens with no network, and how many queries of each kind are kept. */
const keptOnPhone: Partial<Record<EndpointName, number>> = {
  listBookings: 6,
  countBookings: 1,
  getBooking: 40,
  listReports: 10,
  listConsultations: 2,
  getConsultation: 30,
  getPlan: 20,
  listAddresses: 1,
  listTrades: 2,
  listCommonJobs: 2,
  listPackages: 2,
  listCities: 2,
  getSettings: 1,
  listNotifications: 1,
  getBadges: 1,
};

type SavedQuery = DehydratedState['queries'][number];

const savedQuery = z.object({
  queryKey: z.array(z.unknown()),
  queryHash: z.string(),
  state: z.object({ dataUpdatedAt: z.number() }),
});

/** Add a step when a kept response changes shape. */
const format: StoredFormat<SavedQuery[]> = {
  schema: z.array(z.custom<SavedQuery>((query) => savedQuery.safeParse(query).success)),
  upgrades: [startAfresh],
};
const saveGapMs = 500;

/** Loads the saved queries, and saves them again as they change. */
export async function keepQueriesOnPhone(
  client: QueryClient,
  storage: UserStorage,
  closed: AbortSignal,
): Promise<void> {
  for (const name of Object.keys(keptOnPhone))
    client.setQueryDefaults([name], { gcTime: Infinity });

  // It is only a cache: if it cannot be read or written, the screens fetch afresh.
  const stored = storedValue(storage, 'queries', [], format);
  hydrate(client, { queries: await stored.read().catch(() => []) });

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    saveTimer = undefined;
    stored.write(snapshot(client)).catch(() => undefined);
  }

  const stopSaving = client.getQueryCache().subscribe((event) => {
    if (changesData(event) && event.query.queryKey[0] in keptOnPhone) {
      saveTimer ??= setTimeout(save, saveGapMs);
    }
  });
  closed.addEventListener('abort', () => {
    stopSaving();
    clearTimeout(saveTimer);
  });
}

/** What is reset or removed must leave the phone's storage too. */
function changesData(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || event.action.type === 'setState';
}

/** The latest few queries of each kept kind, and of a list only its first page. */
function snapshot(client: QueryClient): SavedQuery[] {
  const kept = new Set<Query>(
    Object.entries(keptOnPhone).flatMap(([name, count]) =>
      client
        .getQueryCache()
        .findAll({ queryKey: [name], predicate: ({ state }) => state.data !== undefined })
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(0, count),
    ),
  );
  const { queries } = dehydrate(client, {
    shouldDehydrateQuery: (query) => kept.has(query),
    serializeData: firstPageOnly,
  });
  // A refresh that failed while offline says nothing about the data, which is still good to show.
  // However soon the app starts again, it is fetched anew once it is shown.
  const onRestart = { status: 'success', error: null, isInvalidated: true } as const;
  return queries.map((query) => ({ ...query, state: { ...query.state, ...onRestart } }));
}

function firstPageOnly(data: Partial<InfiniteData<unknown>>): unknown {
  const { pages, pageParams } = data;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}
