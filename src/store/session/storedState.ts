import { createStore, type StoreApi } from 'zustand';

import { storedValue, type StoredFormat } from './storedValue';
import type { UserStorage } from './userStorage';

export interface StoredState<State> extends StoreApi<State> {
  /** Settles once what was saved has been read back. */
  restored: Promise<void>;
}

/** State that survives a restart. */
export function createStoredState<State extends object>(
  storage: UserStorage,
  key: string,
  initial: State,
  format: StoredFormat<State>,
): StoredState<State> {
  const stored = storedValue(storage, key, initial, format);
  const store = createStore<State>(() => initial);

  async function restore(): Promise<void> {
    store.setState(await stored.read().catch(() => initial));
    // On a full phone the state still lives in memory, and the next change tries again.
    store.subscribe((state) => void stored.write(state).catch(() => undefined));
  }

  return { ...store, restored: restore() };
}
