import type { Message } from '#contract';

import type { UserStorage } from '../session/userStorage';
import { realTiming, type ChatApi, type ChatSocket, type ChatTiming } from './dependencies';
import { createHistory, type History } from './history';
import { createHistoryCache } from './historyCache';
import type { MessageList } from './messageList';
import { createOutbox, type Outbox } from './outbox';
import { createRowsOf, type RowsOf } from './rows';

/** One user's chats. The session owns it, and connects and reconnects the socket. */
export interface Chats {
  /** Resolves when the messages queued in an earlier run are back in the outbox. */
  restored: Promise<void>;
  outbox: Outbox;
  historyOf(consultationId: string): History;
  rowsOf: RowsOf;
  dispose(): void;
}

interface ChatsDependencies {
  userId: string;
  api: ChatApi;
  socket: ChatSocket;
  storage: UserStorage;
  timing?: ChatTiming;
}

export function createChats({
  userId,
  api,
  socket,
  storage,
  timing = realTiming,
}: ChatsDependencies): Chats {
  const cache = createHistoryCache(storage);
  const outbox = createOutbox({ socket, storage, timing, onAcknowledged: receive });
  const histories = new Map<string, History>();

  function onMessages(messages: MessageList): void {
    const mine = messages.filter(({ senderId }) => senderId === userId);
    outbox.markDelivered(mine.map(({ clientId }) => clientId));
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
  }

  socket.on('message:new', receive).on('connect', catchUp).on('resync', catchUp);

  return {
    restored: outbox.resume(),
    outbox,
    historyOf,
    rowsOf: createRowsOf(userId),
    dispose() {
      socket.off('message:new', receive).off('connect', catchUp).off('resync', catchUp);
      outbox.dispose();
      histories.forEach((history) => history.dispose());
    },
  };
}
