import { errorTable, type ErrorCode, type Message } from '#contract';

import { ApiError } from '../api/ApiError';
import type { ChatSocket, ChatTiming } from './dependencies';
import { refusalCode, type QueuedMessage } from './queue';
import type { QueuedPhotos } from './queuedPhotos';

type Outcome =
  | { result: 'delivered'; message: Message }
  | { result: 'refused'; code: ErrorCode }
  | { result: 'later'; afterSeconds?: number };

interface Channels {
  socket: ChatSocket;
  photos: QueuedPhotos;
  timing: ChatTiming;
}

/** These say nothing against the message itself. */
const passing = ['NETWORK', 'TIMEOUT', 'RATE_LIMITED', 'UNAUTHORIZED'] as const;

function failure(code: string, afterSeconds?: number): Outcome {
  return passing.some((one) => one === code)
    ? { result: 'later', afterSeconds }
    : { result: 'refused', code: refusalCode.parse(code) };
}

/** One attempt to get a message to the server, its photo first. Never rejects. */
export async function deliver(
  { socket, photos, timing }: Channels,
  { clientId, consultationId, text, photoUrl: link, hasFile }: QueuedMessage,
): Promise<Outcome> {
  try {
    const photoUrl = hasFile ? await photos.upload(clientId) : link;
    const answer = await socket
      .timeout(timing.ackTimeoutMs)
      .emitWithAck('message:send', { clientId, consultationId, text, photoUrl });
    if (!('code' in answer)) return { result: 'delivered', message: answer };
    const isServersFault = errorTable[refusalCode.parse(answer.code)][0] >= 500;
    return isServersFault ? { result: 'later' } : failure(answer.code, answer.retryAfterSeconds);
  } catch (error) {
    // A photo that the server cannot store is refused, so that text need not wait out the outage.
    return error instanceof ApiError
      ? failure(error.code, error.retryAfterSeconds)
      : { result: 'later' };
  }
}
