import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';

import { second } from '../../basics/time';
import type { Database } from '../../database';
import type { Emit, Signals } from '../../services';
import type { Hub, LinkedHub } from './hub';
import { trackPeers, type Frame } from './peers';
import { usePostgresAdapter } from './postgresAdapter';

type Item = { event: Parameters<Emit> } | { signal: Parameters<Signals['send']> };

const heartbeat = 1.5 * second;
/** Events wait this long for company, so that a busy process sends one NOTIFY for many. */
const gatherMs = 10;
/** Leaves room for escaping, so that a frame rarely needs the adapter's attachments table. */
const frameLength = 5_000;

/**
 * Extends a hub to every process on the same PostgreSQL database. This process's own sockets are
 * served first and never wait for the database. Whatever may have been lost becomes `changesMissed`.
 */
export async function relayThroughPostgres(
  local: Hub,
  connection: { url: string; db: Database; log: Logger },
): Promise<LinkedHub> {
  const { io } = local;
  const from = randomUUID();
  let number = 0;
  let items: string[] = [];
  let length = 0;
  let gathering: NodeJS.Timeout | undefined;
  let isClosed = false;

  function publish(): void {
    io.serverSideEmit('frame', { from, number: number++, items, isLast: isClosed } satisfies Frame);
    clearTimeout(gathering);
    [items, length, gathering] = [[], 0, undefined];
  }

  function publishSoon(): void {
    if (!isClosed) gathering ??= setTimeout(publish, gatherMs);
  }

  function share(item: Item): void {
    if (isClosed) return;
    const text = JSON.stringify(item);
    if (length > 0 && length + text.length > frameLength) publish();
    items.push(text);
    length += text.length;
    publishSoon();
  }

  function deliver(text: string): void {
    const item = JSON.parse(text) as Item;
    if ('event' in item) local.live.emit(...item.event);
    else local.signals.send(...item.signal);
  }

  const onGap = (): void => local.signals.send('changesMissed', {});
  // A newcomer is answered, so that it knows whose silence to notice.
  const peers = trackPeers({ deliver, onGap, onNewPeer: publishSoon });
  const closeAdapter = await usePostgresAdapter(io, { ...connection, onListeningAgain: onGap });
  io.on('frame', peers.receive);
  publish();
  const beating = setInterval(() => {
    publish();
    peers.tick();
  }, heartbeat);

  return {
    io,
    live: {
      emit(audience, event, payload) {
        local.live.emit(audience, event, payload);
        share({ event: [audience, event, payload] });
      },
    },
    signals: {
      on: local.signals.on,
      send(name, payload) {
        local.signals.send(name, payload);
        share({ signal: [name, payload] });
      },
    },
    async close() {
      isClosed = true;
      clearInterval(beating);
      publish();
      await closeAdapter();
    },
  };
}
