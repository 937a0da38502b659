import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { errorCodes, type ErrorCode } from '#contract';

import { storedValue, type StoredFormat } from '../session/storedValue';
import type { UserStorage } from '../session/userStorage';
import { coalesce } from './coalesce';

/** A code from another release of the app or the server is still a refusal. */
export const refusalCode = z.enum(errorCodes).catch('INVALID_STATE');

const queuedMessage = z.object({
  clientId: z.string(),
  consultationId: z.string(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  /** A photo picked on this device, which is kept under `clientId` and has yet to be uploaded. */
  hasFile: z.boolean().default(false),
  queuedAt: z.number(),
  refusal: refusalCode.nullable(),
});
export type QueuedMessage = z.infer<typeof queuedMessage>;

const format: StoredFormat<readonly QueuedMessage[]> = {
  schema: z.array(
    queuedMessage.refine(({ text, photoUrl, hasFile }) => text || photoUrl || hasFile),
  ),
  upgrades: [],
};

/** The messages that the server does not have yet, oldest first, kept across restarts. */
export interface Queue {
  store: StoreApi<readonly QueuedMessage[]>;
  /** Puts the message last, and resolves once it is stored. */
  append(message: Omit<QueuedMessage, 'queuedAt' | 'refusal'>): Promise<void>;
  refuse(clientId: string, refusal: ErrorCode): void;
  remove(clientIds: readonly string[]): void;
  /** Takes in what storage holds, from an earlier run or another tab, and writes the result. */
  reconcile(): Promise<void>;
  firstToSend(): QueuedMessage | undefined;
}

export function createQueue(storage: UserStorage, now: () => number): Queue {
  const stored = storedValue(storage, 'outbox', [], format);
  const store = createStore<readonly QueuedMessage[]>(() => []);
  /** A stored message that is not among these was queued by someone else, and must be kept. */
  const seen = new Set<string>();
  const beingStored = new Set<string>();

  const replace = (messages: readonly QueuedMessage[]): void => store.setState(messages, true);

  const reconcile = coalesce(async () => {
    try {
      const adopted = (await stored.read()).filter(({ clientId }) => !seen.has(clientId));
      if (adopted.length > 0) {
        adopted.forEach(({ clientId }) => seen.add(clientId));
        replace([...adopted, ...store.getState()].sort((a, b) => a.queuedAt - b.queuedAt));
      }
      await stored.write(store.getState());
    } catch {
      // On a full disk the messages still go out from memory, and the next change writes them all.
    }
  });

  return {
    store,
    reconcile,

    async append(message) {
      const { clientId } = message;
      const others = store.getState().filter((other) => other.clientId !== clientId);
      // Order must hold within one millisecond, and when the phone's clock is set back.
      const queuedAt = Math.max(now(), (others[others.length - 1]?.queuedAt ?? 0) + 1);
      seen.add(clientId);
      beingStored.add(clientId);
      replace([...others, { ...message, queuedAt, refusal: null }]);
      await reconcile();
      beingStored.delete(clientId);
    },

    refuse(clientId, refusal) {
      replace(
        store.getState().map((one) => (one.clientId === clientId ? { ...one, refusal } : one)),
      );
      void reconcile();
    },

    remove(clientIds) {
      clientIds.forEach((clientId) => seen.add(clientId));
      const remaining = store.getState().filter(({ clientId }) => !clientIds.includes(clientId));
      if (remaining.length === store.getState().length) return;
      replace(remaining);
      void reconcile();
    },

    firstToSend() {
      const first = store.getState().find(({ refusal }) => refusal === null);
      return first && !beingStored.has(first.clientId) ? first : undefined;
    },
  };
}
