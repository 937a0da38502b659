import type { Consultation, Message } from '#contract';

import type { KeptPhotos } from '../../utils/device/types';
import type { UserStorage } from '../session/userStorage';
import { coalesce } from './coalesce';
import { realTiming, type ChatApi, type ChatSocket, type ChatTiming } from './dependencies';
import { createHistory, type History } from './history';
import { cachedChats, createHistoryCache } from './historyCache';
import type { MessageList } from './messageList';
import { createOutbox, type Outbox } from './outbox';
import { createQueuedPhotos, type QueuedPhotos } from './queuedPhotos';
import { createRowsOf, type RowsOf } from './rows';

/** One user's chats. The session owns it, and connects and reconnects the socket. */
export interface Chats {
  /** Resolves when the messages queued in an earlier run are back in the outbox. */
  restored: Promise<void>;
  outbox: Outbox;
  photos: QueuedPhotos;
  historyOf(consultationId: string): History;
  rowsOf: RowsOf;
  /** Saves the messages of the first of these, so that they open with no network. */
  keepForOffline(listed: readonly Consultation[]): void;
  /** The chats of which this device holds a message, sent or not. */
  consultationIds(): Promise<string[]>;
  forget(consultationId: string): void;
  dispose(): void;
}

interface ChatsDependencies {
  userId: string;
  api: ChatApi;
  socket: ChatSocket;
  storage: UserStorage;
  keptPhotos: KeptPhotos;
  timing?: ChatTiming;
}

export function createChats({
  userId,
  api,
  socket,
  storage,
  keptPhotos,
  timing = realTiming,
}: ChatsDependencies): Chats {
  const cache = createHistoryCache(storage);
  const photos = createQueuedPhotos(api, keptPhotos);
  const outbox = createOutbox({ socket, storage, photos, timing, onAcknowledged: receive });
  const histories = new Map<string, History>();
  let wantedOffline: readonly Consultation[] = [];

  function onMessages(messages: MessageList): void {
    const mine = messages.filter(({ senderId }) => senderId === userId);
    outbox.remove(mine.map(({ clientId }) => clientId));
  }

  function historyOf(id: string): History {
    const history =
      histories.get(id) ?? createHistory(id, { userId, api, socket, cache, timing, onMessages });
    histories.set(id, history);
    return history;
  }

  function receive(message: Message): void {
    historyOf(message.consultationId).receive(message);
  }

  function catchUp(): void {
    void outbox.resume();
    histories.forEach((history) => void history.sync());
    fetchAhead();
  }

  function fetchAhead(): void {
    // It tries again when the list is next fetched, or the socket next connects.
    prefetch().catch(() => undefined);
  }

  const prefetch = coalesce(async () => {
    for (const wanted of wantedOffline) {
      // The list may have changed during the last fetch.
      if (socket.connected && wantedOffline.includes(wanted)) {
        await historyOf(wanted.id).prefetch(wanted.lastSeq);
      }
    }
  });

  socket.on('message:new', receive).on('connect', catchUp).on('resync', catchUp);

  return {
    restored: outbox.resume(),
    outbox,
    photos,
    historyOf,
    rowsOf: createRowsOf(userId),

    keepForOffline(listed) {
      wantedOffline = listed.slice(0, cachedChats);
      fetchAhead();
    },

    consultationIds: async () => [
      ...(await cache.consultationIds()),
      ...[...histories].flatMap(([id, { store }]) => (store.getState().messages[0] ? id : [])),
      ...outbox.store.getState().map(({ consultationId }) => consultationId),
    ],

    forget(id) {
      const unsent = outbox.store.getState().filter(({ consultationId }) => consultationId === id);
      outbox.remove(unsent.map(({ clientId }) => clientId));
      void historyOf(id).forget();
    },

    dispose() {
      socket.off('message:new', receive).off('connect', catchUp).off('resync', catchUp);
      outbox.dispose();
      histories.forEach((history) => history.dispose());
    },
  };
}
