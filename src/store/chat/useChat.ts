import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Consultation, MessageContent, MessageProblem } from '#contract';

import type { LocalFile } from '../../utils/device/types';
import { useSession } from '../session/useSession';
import { oldestSeq } from './messageList';
import type { QueuedPhoto } from './queuedPhotos';
import { withMilestones, type TimelineRow } from './rows';

interface Chat {
  /** Oldest first, with pending and refused messages at the end. Empty without messages. */
  rows: readonly TimelineRow[];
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
  sendPhotos(files: LocalFile[]): void;
  retry(clientId: string): void;
  discard(clientId: string): void;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A chat's rows, live while mounted. They are read once the latest is in view in an app in front. */
export function useChat(
  { id: consultationId, milestones }: Consultation,
  isLatestInView: boolean,
): Chat {
  const { chats } = useSession();
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const history = chats.historyOf(consultationId);
  const { messages, isSynced, error, isLoadingOlder, olderError } = useStore(history.store);
  const queued = useStore(
    chats.outbox.store,
    useShallow((all) => all.filter((one) => one.consultationId === consultationId)),
  );
  const rows = useMemo(() => {
    const bubbles = chats.rowsOf(messages, queued);
    return bubbles.length > 0 ? withMilestones(bubbles, milestones) : [];
  }, [chats, messages, queued, milestones]);

  useEffect(() => history.open(), [history]);

  const isBeingRead = isLatestInView && isInFront && isSynced && !error;
  const lastMilestoneAt = milestones[milestones.length - 1]?.at;
  useEffect(() => {
    if (isBeingRead) void history.markRead(messages, lastMilestoneAt);
  }, [history, isBeingRead, messages, lastMilestoneAt]);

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
      sendPhotos: (files) => files.forEach((file) => outbox.sendPhoto(consultationId, file)),
      retry: outbox.retry,
      discard: (clientId) => outbox.remove([clientId]),
    }),
    [outbox, consultationId],
  );
}

/** The file behind a row that `hasFile`, unless the device has lost it. */
export function useQueuedPhoto(clientId: string): QueuedPhoto | undefined {
  return useStore(useSession().chats.photos.store, (photos) => photos[clientId]);
}
