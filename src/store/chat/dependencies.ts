import type { Socket } from 'socket.io-client';

import type { ClientToServerEvents, RequestOf, ResponseOf, ServerToClientEvents } from '#contract';

export type ChatApi = {
  [Name in 'listMessages' | 'markChatRead']: (
    request: RequestOf<Name>,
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
