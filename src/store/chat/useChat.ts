import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MessageContent, MessageProblem } from '#contract';

import { useSession } from '../session/useSession';
import { oldestSeq } from './messageList';
import type { ChatRow } from './rows';

interface Chat {
  /** Oldest first, with pending and refused messages at the end. */
  rows: readonly ChatRow[];
  /** Nothing is cached and the server has not answered yet. */
  isLoading: boolean;
  /** Why the chat could not be brought up to date. It tries again by itself, unless `NOT_FOUND`. */
  error: unknown;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  olderError: unknown;
  loadOlder(): Promise<void>;
  refresh(): Promise<void>;
}

interface ChatActions {
  /** Null when it was queued. Otherwise nothing was, and the text should stay in the input. */
  send(content: MessageContent): MessageProblem | null;
  retry(clientId: string): void;
  discard(clientId: string): void;
}

/** A chat's bubbles, live while mounted. They are marked as read while `isVisible`. */
export function useChat(consultationId: string, isVisible: boolean): Chat {
  const { chats } = useSession();
  const history = chats.historyOf(consultationId);
  const { messages, isSynced, error, isLoadingOlder, olderError } = useStore(history.store);
  const queued = useStore(
    chats.outbox.store,
    useShallow((all) => all.filter((one) => one.consultationId === consultationId)),
  );
  const rows = useMemo(() => chats.rowsOf(messages, queued), [chats, messages, queued]);

  useEffect(() => history.open(), [history]);

  useEffect(() => {
    if (isVisible && isSynced && !error) void history.markRead();
  }, [history, isVisible, isSynced, error, messages]);

  return {
    rows,
    isLoading: rows.length === 0 && !isSynced && !error,
    error,
    hasOlder: oldestSeq(messages) > 1,
    isLoadingOlder,
    olderError,
    loadOlder: history.loadOlder,
    refresh: history.sync,
  };
}

/** Stable functions that never cause a redraw, for the input and for refused bubbles. */
export function useChatActions(consultationId: string): ChatActions {
  const { outbox } = useSession().chats;
  return useMemo(
    () => ({
      send: (content) => outbox.send(consultationId, content),
      retry: outbox.retry,
      discard: outbox.discard,
    }),
    [outbox, consultationId],
  );
}
