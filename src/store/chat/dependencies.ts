import type { Socket } from 'socket.io-client';

import type { ClientToServerEvents, RequestOf, ResponseOf, ServerToClientEvents } from '#contract';

import type { LocalFile } from '../../utils/device/types';

export type ChatApi = {
  [Name in 'listMessages' | 'markChatRead' | 'uploadPhoto']: (
    request: RequestOf<Name, LocalFile>,
    options?: { signal: AbortSignal; onProgress(fraction: number): void },
  ) => Promise<ResponseOf<Name>>;
};

export type ChatSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

export interface ChatTiming {
  now(): number;
  ackTimeoutMs: number;
  /** The wait after this many failures in a row. */
  retryDelayMs(failures: number): number;
}

export const realTiming: ChatTiming = {
  now: () => Date.now(),
  ackTimeoutMs: 10_000,
  // The jitter keeps the phones that lost one server from all coming back in the same instant.
  retryDelayMs: (failures) => Math.min(500 * 2 ** failures, 30_000) * (0.5 + Math.random() / 2),
};
