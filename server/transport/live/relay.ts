import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';

import { second } from '../../basics/time';
import type { Emit, Signals } from '../../services';
import { openChannel } from './channel';
import type { Hub, LinkedHub } from './hub';
import { trackPeers, type Frame } from './peers';

type Item = { event: Parameters<Emit> } | { signal: Parameters<Signals['send']> };

const heartbeat = 1.5 * second;
/** Events wait this long for company, so that a busy process sends one NOTIFY for many. */
const gatherMs = 10;

/**
 * Extends a hub to every process on the same PostgreSQL database. This process's own sockets are
 * served first and never wait for the database. Whatever may have been lost becomes `changesMissed`.
 */
export async function relayThroughPostgres(
  local: Hub,
  connection: { url: string; log: Logger },
): Promise<LinkedHub> {
  const from = randomUUID();
  let number = 0;
  let items: Item[] = [];
  let gathering: NodeJS.Timeout | undefined;
  let isClosed = false;

  function publish(): void {
    const frame: Frame<Item> = { from, number: number++, items, isLast: isClosed };
    channel.send(JSON.stringify(frame));
    clearTimeout(gathering);
    [items, gathering] = [[], undefined];
  }

  function publishSoon(): void {
    if (!isClosed) gathering ??= setTimeout(publish, gatherMs);
  }

  function share(item: Item): void {
    if (isClosed) return;
    items.push(item);
    publishSoon();
  }

  function deliver(item: Item): void {
    if ('event' in item) local.live.emit(...item.event);
    else local.signals.send(...item.signal);
  }

  const onGap = (): void => local.signals.send('changesMissed', {});
  // A newcomer is answered, so that it knows whose silence to notice.
  const peers = trackPeers({ deliver, onGap, onNewPeer: publishSoon });
  const channel = await openChannel({
    ...connection,
    onListeningAgain: onGap,
    onText(text) {
      const frame = JSON.parse(text) as Frame<Item>;
      if (frame.from !== from) peers.receive(frame);
    },
  });
  publish();
  const beating = setInterval(() => {
    publish();
    peers.tick();
  }, heartbeat);

  return {
    io: local.io,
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
      await channel.close();
    },
  };
}
