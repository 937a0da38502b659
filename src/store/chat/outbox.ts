import type { StoreApi } from 'zustand/vanilla';

import {
  errorTable,
  messageProblem,
  type ErrorBody,
  type Message,
  type MessageContent,
  type MessageProblem,
} from '#contract';

import { newId } from '../../utils/device/ids';
import type { UserStorage } from '../session/userStorage';
import type { ChatSocket, ChatTiming } from './dependencies';
import { createQueue, type QueuedMessage } from './queue';

export interface Outbox {
  store: StoreApi<readonly QueuedMessage[]>;
  /** Queues the message, or says why it cannot be sent so that the text can stay in the input. */
  send(consultationId: string, content: MessageContent): MessageProblem | null;
  /** Sends a refused message again, after everything that is queued. */
  retry(clientId: string): void;
  discard(clientId: string): void;
  /** The server has these, however the app came to know it. */
  markDelivered(clientIds: readonly string[]): void;
  /** Picks up what is stored and sends at once, without waiting out a back-off. */
  resume(): Promise<void>;
  dispose(): void;
}

interface OutboxDependencies {
  socket: ChatSocket;
  storage: UserStorage;
  timing: ChatTiming;
  onAcknowledged(message: Message): void;
}

/** A fault of the server or of the session says nothing against the message itself. */
function isFinal({ code }: ErrorBody): boolean {
  const [status] = errorTable[code] ?? [500];
  return status < 500 && code !== 'RATE_LIMITED' && code !== 'UNAUTHORIZED';
}

/**
 * Sends queued messages one at a time, so none can overtake another. Sending twice is safe: the
 * server answers a repeated `clientId` with the message that it already has.
 */
export function createOutbox({
  socket,
  storage,
  timing,
  onAcknowledged,
}: OutboxDependencies): Outbox {
  const queue = createQueue(storage, timing.now);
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
    const { clientId, consultationId, text, photoUrl } = queued;
    inFlight = queued;
    const answer = await socket
      .timeout(timing.ackTimeoutMs)
      .emitWithAck('message:send', { clientId, consultationId, text, photoUrl })
      .catch(() => null);
    // The message may have come back as an event meanwhile, and the queue moved on.
    if (isDisposed || inFlight !== queued) return;

    if (answer && !('code' in answer)) return onAcknowledged(answer);

    inFlight = null;
    if (answer && isFinal(answer)) {
      queue.refuse(clientId, answer.code);
      sendNext();
    } else {
      const askedMs = (answer?.retryAfterSeconds ?? 0) * 1000;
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
      void queue.append({ clientId: newId(), consultationId, text, photoUrl }).then(sendNext);
      return null;
    },

    retry(clientId) {
      const refused = queue.store.getState().find((one) => one.clientId === clientId);
      if (refused?.refusal) void queue.append(refused).then(sendNext);
    },

    discard: (clientId) => queue.remove([clientId]),

    markDelivered(clientIds) {
      queue.remove(clientIds);
      if (!inFlight || !clientIds.includes(inFlight.clientId)) return;
      inFlight = null;
      failures = 0;
      sendNext();
    },

    async resume() {
      await queue.reconcile();
      failures = 0;
      endPause();
    },

    dispose() {
      isDisposed = true;
      clearTimeout(pause);
    },
  };
}
