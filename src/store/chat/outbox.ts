import type { StoreApi } from 'zustand/vanilla';

import { messageProblem, type Message, type MessageContent, type MessageProblem } from '#contract';

import { newId } from '../../utils/device/ids';
import type { LocalFile } from '../../utils/device/types';
import type { UserStorage } from '../session/userStorage';
import { deliver } from './delivery';
import type { ChatSocket, ChatTiming } from './dependencies';
import { createQueue, type QueuedMessage } from './queue';
import type { QueuedPhotos } from './queuedPhotos';

export interface Outbox {
  store: StoreApi<readonly QueuedMessage[]>;
  /** Queues the message, or says why it cannot be sent so that the text can stay in the input. */
  send(consultationId: string, content: MessageContent): MessageProblem | null;
  /** Queues a photo that is still on the device. What is written after it waits for its upload. */
  sendPhoto(consultationId: string, file: LocalFile): void;
  /** Sends a refused message again, after everything that is queued. */
  retry(clientId: string): void;
  /** The server has these, however the app came to know it, or they are no longer wanted. */
  remove(clientIds: readonly string[]): void;
  /** Picks up what is stored and sends at once, without waiting out a back-off. */
  resume(): Promise<void>;
  dispose(): void;
}

interface OutboxDependencies {
  socket: ChatSocket;
  storage: UserStorage;
  photos: QueuedPhotos;
  timing: ChatTiming;
  onAcknowledged(message: Message): void;
}

/**
 * Sends queued messages one at a time, so none can overtake another. Sending twice is safe: the
 * server answers a repeated `clientId` with the message that it already has.
 */
export function createOutbox({
  socket,
  storage,
  photos,
  timing,
  onAcknowledged,
}: OutboxDependencies): Outbox {
  const queue = createQueue(storage, timing.now);
  const withFiles = (): QueuedMessage[] => queue.store.getState().filter(({ hasFile }) => hasFile);
  let inFlight: QueuedMessage | null = null;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isDisposed = false;

  function sendNext(): void {
    if (isDisposed || inFlight || pause !== undefined || !socket.connected) return;
    const next = queue.firstToSend();
    if (next) void transmit(next);
  }

  function endPause(): void {
    clearTimeout(pause);
    pause = undefined;
    sendNext();
  }

  async function transmit(queued: QueuedMessage): Promise<void> {
    inFlight = queued;
    const outcome = await deliver({ socket, photos, timing }, queued);
    // The message may have come back as an event meanwhile, and the queue moved on.
    if (isDisposed || inFlight !== queued) return;

    if (outcome.result === 'delivered') return onAcknowledged(outcome.message);

    inFlight = null;
    if (outcome.result === 'refused') {
      queue.refuse(queued.clientId, outcome.code);
      sendNext();
    } else {
      const askedMs = (outcome.afterSeconds ?? 0) * 1000;
      pause = setTimeout(endPause, askedMs || timing.retryDelayMs(++failures));
    }
  }

  return {
    store: queue.store,

    send(consultationId, content) {
      const problem = messageProblem(content);
      if (problem) return problem;
      const text = content.text?.trim() || null;
      const photoUrl = content.photoUrl ?? null;
      const message = { clientId: newId(), consultationId, text, photoUrl, hasFile: false };
      void queue.append(message).then(sendNext);
      return null;
    },

    sendPhoto(consultationId, file) {
      const clientId = newId();
      const message = { clientId, consultationId, text: null, photoUrl: null, hasFile: true };
      void Promise.all([photos.keep(clientId, file), queue.append(message)]).then(sendNext);
    },

    retry(clientId) {
      const refused = queue.store.getState().find((one) => one.clientId === clientId);
      if (refused?.refusal) void queue.append(refused).then(sendNext);
    },

    remove(clientIds) {
      for (const { clientId } of withFiles())
        if (clientIds.includes(clientId)) photos.drop(clientId);
      queue.remove(clientIds);
      if (!inFlight || !clientIds.includes(inFlight.clientId)) return;
      inFlight = null;
      failures = 0;
      sendNext();
    },

    async resume() {
      await queue.reconcile();
      for (const { clientId } of withFiles()) {
        if (!(await photos.find(clientId))) queue.refuse(clientId, 'UPLOAD_MISSING');
      }
      failures = 0;
      endPause();
    },

    dispose() {
      isDisposed = true;
      clearTimeout(pause);
    },
  };
}
