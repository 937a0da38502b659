import { createStore, type StoreApi } from 'zustand/vanilla';

import { limits, type InputOf, type Message, type Page } from '#contract';

import { hasCode } from '../api/ApiError';
import { coalesce } from './coalesce';
import type { ChatApi, ChatSocket, ChatTiming } from './dependencies';
import { cachedMessages, type HistoryCache } from './historyCache';
import {
  completeThrough,
  hasGap,
  mergeMessages,
  newestSeq,
  oldestSeq,
  type MessageList,
} from './messageList';
import { createMarkRead, type MarkRead } from './readMarks';

const pageSize = 50;
/** Further behind than this, the chat starts again from its latest page. */
const longestCatchUp = 1_000;
/** Well inside the life of a photo's link. */
const photoLinksFreshMs = 30 * 60_000;

function isScreenful(messages: MessageList): boolean {
  return messages.length >= pageSize || oldestSeq(messages) === 1;
}

export interface HistoryState {
  messages: MessageList;
  /** True once the server has answered. Until then, `messages` may come from the cache. */
  isSynced: boolean;
  /** Why the last sync failed. */
  error: unknown;
  isLoadingOlder: boolean;
  olderError: unknown;
}

export interface History {
  store: StoreApi<HistoryState>;
  /** Keeps the chat up to date until the returned function is called. */
  open(): () => void;
  /** The one way to catch up: on opening, reconnecting, `resync` and a gap. Never rejects. */
  sync(): Promise<void>;
  receive(message: Message): void;
  loadOlder(): Promise<void>;
  /** Fetches the latest page of a chat that is not open, if need be, so that it opens offline. */
  prefetch(lastSeq: number): Promise<void>;
  markRead: MarkRead;
  /** Erases its messages from memory and from the device. */
  forget(): Promise<void>;
  dispose(): void;
}

interface HistoryDependencies {
  userId: string;
  api: ChatApi;
  socket: ChatSocket;
  cache: HistoryCache;
  timing: ChatTiming;
  onMessages(messages: MessageList): void;
}

export function createHistory(
  id: string,
  { userId, api, socket, cache, timing, onMessages }: HistoryDependencies,
): History {
  const store = createStore<HistoryState>(() => ({
    messages: [],
    isSynced: false,
    error: null,
    isLoadingOlder: false,
    olderError: null,
  }));
  const held = (): MessageList => store.getState().messages;

  let viewers = 0;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let photoLinksFetchedAt = -Infinity;
  let timesForgotten = 0;

  const restored = cache.read(id).then((cached) => {
    if (cached.length === 0) return;
    onMessages(cached);
    store.setState({ messages: mergeMessages(cached, held()) });
  });

  function hold(messages: MessageList): void {
    if (messages === held()) return;
    store.setState({ messages: viewers > 0 ? messages : messages.slice(-cachedMessages) });
    void restored.then(() => cache.write(id, held()));
  }

  function absorb(arrived: MessageList): void {
    onMessages(arrived);
    hold(mergeMessages(held(), arrived));
  }

  async function fetchPage(query: InputOf<'listMessages', 'query'>): Promise<Page<Message>> {
    const before = timesForgotten;
    const page = await api.listMessages({ params: { id }, query });
    if (timesForgotten === before) absorb(page.items);
    return page;
  }

  /** Null when the socket cannot say. The request that follows then finds out, or fails. */
  async function askLastSeq(): Promise<number | null> {
    if (!socket.connected) return null;
    const answer = await socket
      .timeout(timing.ackTimeoutMs)
      .emitWithAck('join', id)
      .catch(() => null);
    return answer && 'lastSeq' in answer ? answer.lastSeq : null;
  }

  async function fetchLatest(): Promise<void> {
    const { items } = await fetchPage({ limit: pageSize });
    const start = Math.min(...items.map(({ seq }) => seq));
    if (items.length === pageSize) hold(held().filter(({ seq }) => seq >= start));
  }

  async function fetchAfter(seq: number): Promise<void> {
    const { items, nextCursor } = await fetchPage({ afterSeq: seq, limit: limits.pageSize });
    if (nextCursor !== null && viewers > 0) await fetchAfter(newestSeq(items));
  }

  async function catchUp(): Promise<void> {
    const startedAt = timing.now();
    const lastSeq = await askLastSeq();
    const messages = held();
    const complete = completeThrough(messages);
    const areLinksOld = startedAt - photoLinksFetchedAt > photoLinksFreshMs;

    if (!isScreenful(messages) || (lastSeq ?? newestSeq(messages)) - complete > longestCatchUp) {
      await fetchLatest();
    } else {
      const oldPhoto = areLinksOld ? messages.find(({ photoUrl }) => photoUrl) : undefined;
      const from = oldPhoto ? Math.min(oldPhoto.seq - 1, complete) : complete;
      if (from !== lastSeq) await fetchAfter(from);
    }
    if (areLinksOld) photoLinksFetchedAt = startedAt;
  }

  const sync = coalesce(async () => {
    await restored;
    clearTimeout(retry);
    if (viewers === 0) return;
    try {
      await catchUp();
      failures = 0;
      store.setState({ isSynced: true, error: null });
    } catch (error) {
      if (hasCode(error, 'NOT_FOUND')) hold([]);
      else if (viewers > 0) retry = setTimeout(() => void sync(), timing.retryDelayMs(++failures));
      store.setState({ error });
    }
  });

  async function loadOlder(): Promise<void> {
    const before = oldestSeq(held()) - 1;
    if (before <= 0 || store.getState().isLoadingOlder) return;
    store.setState({ isLoadingOlder: true, olderError: null });
    // Numbers have no gaps, so the page before any message can be named without a cursor.
    const limit = Math.min(before, pageSize);
    const olderError = await fetchPage({ afterSeq: before - limit, limit }).then(
      () => null,
      (error: unknown) => error,
    );
    store.setState({ isLoadingOlder: false, olderError });
    if (hasGap(held())) await sync();
  }

  async function prefetch(lastSeq: number): Promise<void> {
    await restored;
    const isCurrent = isScreenful(held()) && completeThrough(held()) >= lastSeq;
    if (viewers === 0 && lastSeq > 0 && !isCurrent) await fetchLatest();
  }

  async function forget(): Promise<void> {
    timesForgotten += 1;
    await restored;
    hold([]);
    await sync();
  }

  function close(): void {
    viewers = Math.max(viewers - 1, 0);
    if (viewers > 0) return;
    clearTimeout(retry);
    store.setState({ messages: held().slice(-cachedMessages), error: null, olderError: null });
  }

  return {
    store,
    sync,
    loadOlder,
    prefetch,
    forget,
    markRead: createMarkRead(id, userId, api),

    open() {
      viewers += 1;
      void sync();
      return close;
    },

    receive(message) {
      const skipsSome = message.seq > completeThrough(held()) + 1;
      absorb([message]);
      if (skipsSome) void sync();
    },

    dispose() {
      viewers = 0;
      clearTimeout(retry);
    },
  };
}
