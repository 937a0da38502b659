import * as z from 'zod';

import { message } from '#contract';

import type { UserStorage } from '../session/userStorage';
import { coalesce } from './coalesce';
import type { MessageList } from './messageList';
import { storedList } from './storedList';

export const cachedChats = 20;
export const cachedMessages = 50;

/** Raise it when a cached message would no longer mean what it did. */
const version = 1;
const recentKey = 'chats';
const chatKey = (consultationId: string): string => `chat.${consultationId}`;

/** The latest messages of the most recent chats, so that they open with no network. */
export interface HistoryCache {
  read(consultationId: string): Promise<MessageList>;
  write(consultationId: string, messages: MessageList): void;
}

export function createHistoryCache(storage: UserStorage): HistoryCache {
  const chats = storedList(storage, version, message);
  const recentIds = storedList(storage, 1, z.string());
  const unwritten = new Map<string, MessageList>();

  async function store(id: string, messages: MessageList): Promise<void> {
    const recent = await recentIds.read(recentKey);
    if (recent[0] !== id) {
      // In this order, an interruption never leaves a chat that the list does not know of.
      const reordered = [id, ...recent.filter((other) => other !== id)];
      for (const evicted of reordered.slice(cachedChats)) await chats.write(chatKey(evicted), []);
      await recentIds.write(recentKey, reordered.slice(0, cachedChats));
    }
    await chats.write(chatKey(id), messages.slice(-cachedMessages));
  }

  const flush = coalesce(async () => {
    for (const [id, messages] of unwritten) {
      unwritten.delete(id);
      // The server has all of this, so a full disk costs only the offline copy.
      await store(id, messages).catch(() => undefined);
    }
  });

  return {
    read: (id) => chats.read(chatKey(id)).catch(() => []),
    write(id, messages) {
      unwritten.set(id, messages);
      void flush();
    },
  };
}
