import * as z from 'zod';

import { deviceStorage } from '../../utils/device/storage';
import { hasCode } from '../api/ApiError';
import { createApi } from '../api/client';
import { storedValue } from './storedValue';

/** Sessions that have ended on this phone and may still be open on the server. */
export interface SignOuts {
  add(token: string): void;
  /** Tries each once, including those left by an earlier run. It never rejects. */
  send(): Promise<void>;
}

const format = { schema: z.array(z.string()), upgrades: [] };

export function createSignOuts(): SignOuts {
  const stored = storedValue(deviceStorage, 'signOuts', [], format);
  const isOpen = new Map<string, boolean>();
  const openTokens = (): string[] => [...isOpen.keys()].filter((token) => isOpen.get(token));

  /** Takes in what an earlier run or another tab stored, and writes the result. */
  async function reconcile(): Promise<void> {
    try {
      for (const token of await stored.read()) isOpen.set(token, isOpen.get(token) ?? true);
      await stored.write(openTokens());
    } catch {
      // On a full phone they still go out from memory.
    }
  }

  async function sendOne(token: string): Promise<void> {
    try {
      await createApi({ token }).signOut({});
    } catch (error) {
      if (!hasCode(error, 'UNAUTHORIZED')) return;
    }
    isOpen.set(token, false);
    await reconcile();
  }

  return {
    add: (token) => void isOpen.set(token, true),
    async send() {
      await reconcile();
      await Promise.all(openTokens().map(sendOne));
    },
  };
}
