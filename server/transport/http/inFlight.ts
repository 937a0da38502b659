import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { noRoom } from '../capacity';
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

/** Bounds the memory that requests hold. Only one that is waiting for its client is ever cut off. */
export function boundInFlight(app: FastifyInstance, limits: RoomLimits): void {
  const enter = createRoom(limits);
  app.decorateRequest('flight', undefined);

  // After the route's own check of its caller.
  app.addHook('preParsing', (request, reply, payload, done) => {
    const { raw, address, caller } = request;
    if (raw.socket.destroyed) return done(noRoom());
    request.flight = follow(request, reply, enter({ address, userId: caller?.id }));
    done(null, payload);
  });

  app.addHook('onSend', (request, _reply, payload, done) => {
    request.flight?.beginAnswer(payload);
    done(null, payload);
  });
}

function follow({ raw }: FastifyRequest, reply: FastifyReply, place: Place): Flight {
  const { socket } = raw;
  const hangUp = (): void => void socket.destroy();
  let stage: 'arriving' | 'working' | 'answering' = 'arriving';
  let weight = bytesPerRequest;

  function refuseBody(): void {
    stage = 'answering';
    place.leave();
    reply.header('connection', 'close').send(noRoom());
    // What has arrived is freed with the connection, even if the refusal is never read.
    setImmediate(hangUp);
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
      else place.hold(weight + sizeOf(payload), hangUp);
    },
  };
}

function sizeOf(payload: unknown): number {
  if (typeof payload === 'string' || Buffer.isBuffer(payload)) return payload.length;
  return payload ? bytesPerStream : 0;
}
