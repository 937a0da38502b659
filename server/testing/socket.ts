import { io, type Socket } from 'socket.io-client';

import type { ErrorBody, LiveEvents, SocketCalls } from '#contract';

export interface TestSocket {
  raw: Socket;
  /** Resolves to the acknowledgement, a refusal included. */
  call<Name extends keyof SocketCalls>(
    name: Name,
    payload: SocketCalls[Name]['payload'],
  ): Promise<SocketCalls[Name]['result'] | ErrorBody>;
  /** The first such event that `next` has not yet given, whether it has come or is still to come. */
  next<Name extends keyof LiveEvents>(
    name: Name,
    matches?: (payload: LiveEvents[Name]) => boolean,
  ): Promise<LiveEvents[Name]>;
  received<Name extends keyof LiveEvents>(name: Name): LiveEvents[Name][];
  /** A round trip, after which everything that the server has sent so far is in `received`. */
  catchUp(): Promise<void>;
  /** Resolves to the reason once the connection has ended. */
  closed: Promise<string>;
  close(): void;
}

/** Rejects with the server's refusal in `data`. */
export async function connectSocket(url: string, token: unknown): Promise<TestSocket> {
  const raw = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events: { name: string; payload: never; isTaken: boolean }[] = [];
  raw.onAny((name: string, payload: unknown) =>
    events.push({ name, payload: payload as never, isTaken: false }),
  );
  const closed = new Promise<string>((resolve) => raw.once('disconnect', resolve));

  await new Promise<void>((resolve, reject) => {
    raw.once('connect', resolve).once('connect_error', (error) => {
      raw.close();
      reject(error);
    });
  });

  return {
    raw,
    closed,
    call: (name, payload) => raw.emitWithAck<string>(name, payload),
    async next(name, matches = () => true) {
      for (;;) {
        const event = events.find((it) => it.name === name && !it.isTaken && matches(it.payload));
        if (event) return Object.assign(event, { isTaken: true }).payload;
        await new Promise((resolve) => raw.once<string>(name, resolve));
      }
    },
    received: (name) => events.filter((it) => it.name === name).map(({ payload }) => payload),
    catchUp: async () => void (await raw.emitWithAck('no such call')),
    close: () => void raw.close(),
  };
}
