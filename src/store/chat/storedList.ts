import * as z from 'zod';

import type { UserStorage } from '../session/userStorage';

export interface StoredList<Item> {
  /** Empty when nothing is stored, or what is stored is damaged or of another version. */
  read(key: string): Promise<Item[]>;
  write(key: string, items: readonly Item[]): Promise<void>;
}

export function storedList<Item>(
  storage: UserStorage,
  version: number,
  item: z.ZodType<Item>,
): StoredList<Item> {
  const envelope = z.object({ version: z.literal(version), items: z.array(item) });
  return {
    async read(key) {
      const stored = await storage.getItem(key);
      try {
        return stored === null ? [] : envelope.parse(JSON.parse(stored)).items;
      } catch {
        return [];
      }
    },
    write: (key, items) =>
      items.length === 0
        ? storage.removeItem(key)
        : storage.setItem(key, JSON.stringify({ version, items })),
  };
}
