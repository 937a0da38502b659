import type { FastifyInstance, FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Clock } from '../../services';
import { noRoom, retryAfterMs } from '../capacity';
import { createRoom, type Place, type RoomLimits } from '../room';

declare module 'fastify' {
  interface FastifyRequest {
    flight: Flight | undefined;
  }
}

interface Flight {
  /** The body is in. From here the request keeps its place until it is answered. */
  beginWork(): void;
  beginAnswer(payload: unknown): void;
}

// Roughly what each costs in memory beside its content. A body may come a byte at a time.
const bytesPerRequest = 16_000;
const bytesPerChunk = 200;
const bytesPerStream = 64_000;
/** Anything but a file is smaller. */
const largeBody = 64_000;

/** Bounds the memory that requests hold. Only one that is waiting for its client is ever cut off. */
export function boundInFlight(app: FastifyInstance, limits: RoomLimits, clock: Clock): void {
  const enter = createRoom(limits);
  const lastCutOff = new LRUCache<string, number>({ max: 10_000 });
  app.decorateRequest('flight', undefined);

  // After the route's own check of its caller.
  app.addHook('preParsing', (request, reply, payload, done) => {
    const { raw, address, caller } = request;
    const sender = caller?.id ?? address;
    // Reading body after body only to drop them would keep the process from everyone else.
    const isTooSoon =
      Number(raw.headers['content-length']) > largeBody &&
      Math.abs(clock.now() - (lastCutOff.get(sender) ?? 0)) < retryAfterMs;
    if (isTooSoon || raw.socket.destroyed) return refuseAndHangUp(reply);

    const place = enter({ address, userId: caller?.id });
    request.flight = follow(reply, place, () => lastCutOff.set(sender, clock.now()));
    done(null, payload);
  });

  app.addHook('onSend', (request, _reply, payload, done) => {
    request.flight?.beginAnswer(payload);
    done(null, payload);
  });
}

function refuseAndHangUp(reply: FastifyReply): void {
  const { socket } = reply.request.raw;
  reply.header('connection', 'close').send(noRoom());
  // What has arrived is freed with the connection, even if the refusal is never read.
  setImmediate(() => socket.destroy());
}

function follow(reply: FastifyReply, place: Place, onCutOff: () => void): Flight {
  const { raw } = reply.request;
  const { socket } = raw;
  let stage: 'arriving' | 'working' | 'answering' = 'arriving';
  let weight = bytesPerRequest;

  function refuseBody(): void {
    stage = 'answering';
    place.leave();
    onCutOff();
    refuseAndHangUp(reply);
  }

  function weighChunk({ length }: Buffer): void {
    if (stage !== 'arriving') return;
    weight += length + bytesPerChunk;
    if (!place.hold(weight, refuseBody)) refuseBody();
  }

  if (!place.hold(weight, refuseBody)) {
    place.leave();
    throw noRoom();
  }
  // Listening before the body's reader does would set it flowing with nobody to keep it.
  raw.once('resume', () => raw.on('data', weighChunk));
  // A handler keeps its body in memory even when its client has gone.
  reply.raw.once('close', () => stage === 'working' || place.leave());

  return {
    beginWork() {
      stage = 'working';
      if (!place.hold(weight)) throw noRoom();
    },
    beginAnswer(payload) {
      stage = 'answering';
      // The work is done, so its answer goes out whether or not it fits.
      if (socket.destroyed) place.leave();
      else place.hold(weight + sizeOf(payload), () => socket.destroy());
    },
  };
}

function sizeOf(payload: unknown): number {
  if (typeof payload === 'string' || Buffer.isBuffer(payload)) return payload.length;
  return payload ? bytesPerStream : 0;
}
