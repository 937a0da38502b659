import { EventEmitter } from 'node:events';

import { Server, type DefaultEventsMap } from 'socket.io';

import type { Role } from '#contract';

import type { Live, Signals } from '../../services';
import { maxPayloadBytes } from '../validation';
import { createQuiet } from './quiet';

export interface SocketData {
  token: string;
  userId: string;
  sessionId: string;
  role: Role;
  expiresAt: number;
  /** The socket's latest call. The next one waits for it, so messages are stored as they were sent. */
  lastCall?: Promise<void>;
}

/** The contract's types are applied where events are sent and calls are checked. */
export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export const rooms = {
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
  role: (role: Role): string => `role:${role}`,
};

export interface Hub {
  io: SocketServer;
  live: Live;
  signals: Signals;
}

/** A hub that also knows of the other processes on its database. */
export interface LinkedHub extends Hub {
  close(): Promise<void>;
}

/** Carries events to sockets, and signals between the parts of the server. */
export function createHub(): Hub {
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: maxPayloadBytes,
    connectTimeout: 10_000,
  });
  const emitter = new EventEmitter();

  const quiet = createQuiet();
  emitter.on('changesMissed', quiet.heardEverywhere);
  // A socket joins its rooms in this same turn, so no event falls between the two.
  io.on('connection', (socket) => {
    if (socket.handshake.auth.reportQuiet !== true) return;
    const { userId, role } = socket.data;
    socket.emit('quiet', { forMs: quiet.forMs([rooms.user(userId), rooms.role(role)]) });
  });

  return {
    io,
    live: {
      emit({ userIds = [], roles = [] }, event, payload) {
        const audience = [
          ...userIds.filter((id) => id !== null).map(rooms.user),
          ...roles.map(rooms.role),
        ];
        quiet.heardIn(audience);
        // To Socket.IO, no rooms at all means everyone.
        if (audience.length > 0) io.local.to(audience).emit<string>(event, payload);
      },
    },
    signals: {
      send: (name, payload) => void emitter.emit(name, payload),
      on: (name, listener) => void emitter.on(name, listener),
    },
  };
}
