import { io, type Socket } from 'socket.io-client';

import type { ClientToServerEvents, ServerToClientEvents } from '#contract';

import { serverUrl } from '../../utils/device/serverUrl';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

interface SocketOptions {
  token: string;
  closed: AbortSignal;
  /** The server could not be reached. Socket.IO keeps trying. */
  onUnreachable: () => void;
  /** The server turned the socket away, perhaps because the session has ended. */
  onRefused: () => void;
}

const retryAfterRefusalMs = 3_000;

/** A socket that, once connected, keeps coming back until `closed` fires. */
export function createSocket({
  token,
  closed,
  onUnreachable,
  onRefused,
}: SocketOptions): AppSocket {
  const socket: AppSocket = io(serverUrl, {
    auth: { token, reportQuiet: true },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO gives up by itself after a refusal, even a passing one such as a database outage.
  function retryRefused(): void {
    onRefused();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), retryAfterRefusalMs);
  }

  socket.on('connect_error', () => (socket.active ? onUnreachable() : retryRefused()));
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retryRefused();
  });
  closed.addEventListener('abort', () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  });
  return socket;
}
