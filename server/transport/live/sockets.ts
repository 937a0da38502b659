import type { Server as HttpServer } from 'node:http';

import type { DefaultEventsMap, Socket } from 'socket.io';

import type { Authenticate } from '../../features/accounts';
import type { SocketHandlers } from '../../services/handlers';
import { refusalFor } from '../failures';
import { createRateLimiter } from '../rateLimiter';
import { checkedCalls } from './calls';
import { guardConnections, type GuardOptions } from './connections';
import { closeOnExpiry, expiryOf } from './expiry';
import { rooms, type SocketData, type SocketServer } from './hub';
import { resyncAfterGaps } from './resync';

type Client = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

interface SocketOptions extends GuardOptions {
  io: SocketServer;
  authenticate: Authenticate;
  handlers: SocketHandlers;
}

/** Serves Socket.IO on an HTTP server. Gives a function that closes the sockets and lets calls finish. */
export function serveSockets(httpServer: HttpServer, options: SocketOptions): () => Promise<void> {
  const { io, services, authenticate, handlers } = options;
  const { log, clock, allowances, signals } = services;
  const check = checkedCalls(handlers);
  const countCall = createRateLimiter(allowances.socketCallsPerMinutePerUser, clock);
  const unfinished = new Set<Promise<void>>();

  io.attach(httpServer);
  const seat = guardConnections(io, options);

  async function admit(socket: Client): Promise<void> {
    const given: unknown = socket.handshake.auth.token;
    const token = typeof given === 'string' ? given : '';
    const { id: userId, sessionId, role } = await authenticate(token);
    seat(socket.conn, userId);
    socket.data = {
      token,
      userId,
      sessionId,
      role,
      expiresAt: await expiryOf(services, sessionId),
    };
  }

  function receive(socket: Client, name: unknown, args: unknown[]): void {
    const last = args.at(-1);
    const acknowledge =
      typeof last === 'function' ? (last as (result: unknown) => void) : undefined;
    const refuse = (error: unknown): void => {
      const { body } = refusalFor(error, log, { socketId: socket.id });
      acknowledge?.(body);
    };

    try {
      // Counted on arrival, which also bounds how many calls can be waiting.
      countCall(socket.data.userId);
    } catch (error) {
      return refuse(error);
    }
    const answer = check(name, args[0]);
    const call = Promise.resolve(socket.data.lastCall)
      .then(async () => answer(await authenticate(socket.data.token)))
      .then(acknowledge)
      .catch(refuse)
      .finally(() => unfinished.delete(call));
    unfinished.add(call);
    socket.data.lastCall = call;
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const { body } = refusalFor(error, log, { socketId: socket.id });
        next(Object.assign(new Error(body.code), { data: body }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { token, userId, sessionId, role, expiresAt } = socket.data;
    void socket.join([rooms.user(userId), rooms.session(sessionId), rooms.role(role)]);
    socket.onAny((name: unknown, ...args: unknown[]) => receive(socket, name, args));
    // Left open, the connection would keep its user's seat.
    socket.on('disconnect', () => socket.conn.close());
    closeOnExpiry(socket, expiresAt, clock);
    // The session may have ended after it was checked and before its room was joined.
    authenticate(token).catch(() => socket.conn.close());
  });

  signals.on('userChanged', ({ endedSessionIds }) => {
    for (const id of endedSessionIds) io.local.in(rooms.session(id)).disconnectSockets(true);
  });

  resyncAfterGaps(io, services, authenticate);

  return async () => {
    // Closing the transport, unlike a Socket.IO disconnect, leaves clients trying to reconnect.
    io.engine.close();
    await Promise.all(unfinished);
  };
}
