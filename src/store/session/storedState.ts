import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UserStorage } from './userStorage';

export interface StoredState<State> extends StoreApi<State> {
  /** Settles once what was saved has been read back. */
  restored: Promise<void>;
}

/** Raising this needs a `migrate` step below: drafts must open in every later release. */
const formatVersion = 1;

/** State that survives a restart. */
export function createStoredState<State extends object>(
  storage: UserStorage,
  name: string,
  initial: State,
): StoredState<State> {
  const store = createStore<State>()(
    persist(() => initial, {
      name,
      version: formatVersion,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        ...storage,
        // On a full phone the state still lives in memory, and the next change tries again.
        setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
      })),
    }),
  );
  return { ...store, restored: Promise.resolve(store.persist.rehydrate()) };
}
