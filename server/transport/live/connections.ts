import type { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';

import type { Socket } from 'socket.io';

import { notFound } from '../../basics/refusal';
import type { Services } from '../../services';
import type { AddressOf } from '../addresses';
import { noRoom, type Capacity } from '../capacity';
import { createTally } from '../rateLimiter';
import { createRoom } from '../room';
import { maxPayloadBytes } from '../validation';
import type { SocketServer } from './hub';

type Connection = Socket['conn'];
type WebSocket = EventEmitter & { bufferedAmount: number };

/** Counts a connection as its user's from now on, or throws `RATE_LIMITED`. */
export type Seat = (connection: Connection, userId: string) => void;

export interface GuardOptions {
  services: Services;
  capacity: Capacity;
  addressOf: AddressOf;
  countRequest(address: string): void;
}

interface Packet {
  type: string;
  data?: string | Buffer;
}

/** A stranger has one thing to say, which is her token. */
const strangerMaySend = { packets: 4, bytes: 4_000 };
/** Calls past a user's allowance are refused one by one. This many more, and she is not listening. */
const sparePackets = 1_000;
/** The longest message, in the widest characters. */
const bytesPerCall = 16_000;
const spareBytes = 1_000_000;
const maxUnreadBytes = 1_000_000;

/**
 * Closes connections that no client of ours would make: those that repeat the handshake, send too
 * much or do not read. Socket.IO itself buffers for them without limit.
 */
export function guardConnections(
  io: SocketServer,
  { services: { clock, allowances }, capacity, addressOf, countRequest }: GuardOptions,
): Seat {
  const enterAsStranger = createRoom(capacity.handshakes);
  const enterAsUser = createRoom(capacity.sockets);
  const calls = allowances.socketCallsPerMinutePerUser;
  const userMaySend = { packets: calls + sparePackets, bytes: calls * bytesPerCall + spareBytes };
  const sentByUsers = { packets: createTally(clock), bytes: createTally(clock) };
  const seats = new WeakMap<Connection, (userId: string) => void>();

  io.engine.use((request: IncomingMessage, _response: unknown, next: () => void) => {
    countRequest(addressOf(request));
    // That would move an open connection to a new wire, which nothing below would watch.
    if (new URL(request.url ?? '', 'http://localhost').searchParams.has('sid')) throw notFound();
    next();
  });

  io.engine.on('connection', (connection: Connection) => {
    const request = connection.request as IncomingMessage & { websocket: WebSocket };
    const { socket: wire, websocket } = request;
    const address = addressOf(request);
    // Each connection would otherwise keep its whole HTTP request in memory.
    Object.assign(connection, { request: null });

    const sentAsStranger = { packets: 0, bytes: 0 };
    let place = enterAsStranger({ address });
    let userId: string | undefined;

    /** A polite close would wait for the client to read what is queued. */
    function cut(): void {
      connection.close(true);
      wire.destroy();
    }

    function count(unit: 'packets' | 'bytes', amount: number): void {
      const isTooMuch = userId
        ? sentByUsers[unit](userId, amount) > userMaySend[unit]
        : (sentAsStranger[unit] += amount) > strangerMaySend[unit];
      if (isTooMuch) cut();
    }

    if (wire.destroyed || !place.hold(1, cut)) {
      place.leave();
      return cut();
    }
    wire.once('close', () => place.leave());
    // Otherwise the wire stays for half a minute, until the client agrees to close it.
    connection.once('close', () => wire.destroySoon());
    wire.prependListener('data', ({ length }: Buffer) => count('bytes', length));
    websocket.on('message', () => count('packets', 1)).on('ping', () => count('packets', 1));
    allowOnlyCalls(connection, cut);
    boundUnread(connection, websocket, cut);

    seats.set(connection, (id) => {
      if (wire.destroyed) return;
      const seat = enterAsUser({ address, userId: id });
      if (!seat.hold(1)) {
        seat.leave();
        throw noRoom();
      }
      place.leave();
      [place, userId] = [seat, id];
    });
  });

  return (connection, userId) => seats.get(connection)?.(userId);
}

/** Socket.IO's packets begin with their type: 0 connects, 1 disconnects, and 2 and 5 are calls. */
function allowOnlyCalls(connection: Connection, cut: () => void): void {
  let expected = /^0/;
  // No call takes binary parts, and Socket.IO keeps them for as long as one is still to come.
  let binaryBytes = 0;

  connection.on('packet', ({ type, data = '' }: Packet) => {
    if (type !== 'message') return;
    const isAllowed =
      typeof data === 'string'
        ? expected.test(data)
        : (binaryBytes += data.length) <= maxPayloadBytes;
    expected = /^[125]/;
    if (!isAllowed) cut();
  });
}

function boundUnread(connection: Connection, websocket: WebSocket, cut: () => void): void {
  let queued = 0;
  connection.on('flush', () => (queued = 0));
  connection.on('packetCreate', ({ data }: Packet) => {
    queued += data?.length ?? 0;
    if (queued + websocket.bufferedAmount > maxUnreadBytes) cut();
  });
}
