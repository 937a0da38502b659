import * as z from 'zod';

import { message } from '#contract';

import { storedValue, type StoredFormat, type StoredValue } from '../session/storedValue';
import type { UserStorage } from '../session/userStorage';
import { coalesce } from './coalesce';
import type { MessageList } from './messageList';

export const cachedChats = 20;
export const cachedMessages = 50;

const idsFormat: StoredFormat<string[]> = { schema: z.array(z.string()), upgrades: [] };

const messagesFormat: StoredFormat<MessageList> = {
  schema: z.array(
    message
      .extend({ senderName: message.shape.senderName.default(null) })
      // Dropping a damaged one leaves a gap, which the next sync fills.
      .refine(({ text, photoUrl, plan }) => text || photoUrl || plan),
  ),
  upgrades: [],
};

/** The latest messages of the most recent chats, so that they open with no network. */
export interface HistoryCache {
  consultationIds(): Promise<string[]>;
  read(consultationId: string): Promise<MessageList>;
  /** With no messages, the chat leaves the cache. */
  write(consultationId: string, messages: MessageList): void;
}

export function createHistoryCache(storage: UserStorage): HistoryCache {
  const recentIds = storedValue(storage, 'chats', [], idsFormat);
  const chat = (id: string): StoredValue<MessageList> =>
    storedValue(storage, `chat.${id}`, [], messagesFormat);
  const unwritten = new Map<string, MessageList>();

  async function store(id: string, messages: MessageList): Promise<void> {
    const before = await recentIds.read();
    const others = before.filter((other) => other !== id);
    const after = messages.length > 0 ? [id, ...others].slice(0, cachedChats) : others;
    // In this order, an interruption never leaves a chat that the list does not know of.
    for (const evicted of before.filter((one) => !after.includes(one)))
      await chat(evicted).write([]);
    if (after.join() !== before.join()) await recentIds.write(after);
    await chat(id).write(messages.slice(-cachedMessages));
  }

  const flush = coalesce(async () => {
    for (const [id, messages] of unwritten) {
      unwritten.delete(id);
      // The server has all of this, so a full disk costs only the offline copy.
      await store(id, messages).catch(() => undefined);
    }
  });

  return {
    consultationIds: () => recentIds.read().catch(() => []),
    read: (id) =>
      chat(id)
        .read()
        .catch(() => []),
    write(id, messages) {
      unwritten.set(id, messages);
      void flush();
    },
  };
}
