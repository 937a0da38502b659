import { setImmediate } from 'node:timers/promises';

import type pg from 'pg';

/** More would make the last wait long for the others, while other connections stand idle. */
const readsTogether = 8;

/**
 * Gives a way to run a read that waits for no lock. Those of one turn of the event loop share a
 * connection and one write to it, which under load costs more than the reads do. Each fails alone.
 */
export function pipelining(
  pool: pg.Pool,
): <Result>(read: (client: pg.PoolClient) => Promise<Result>) => Promise<Result> {
  let gathering: { connected: Promise<pg.PoolClient>; size: number; open: number } | undefined;

  async function connectAfterTurn(): Promise<pg.PoolClient> {
    await setImmediate();
    gathering = undefined;
    const client = await pool.connect();
    client.connection.stream.cork();
    // By then each read that waits for this client has been written.
    process.nextTick(() => client.connection.stream.uncork());
    return client;
  }

  return async (read) => {
    if (!gathering || gathering.size === readsTogether) {
      gathering = { connected: connectAfterTurn(), size: 0, open: 0 };
    }
    const group = gathering;
    group.size++;
    group.open++;
    const client = await group.connected;
    try {
      return await read(client);
    } finally {
      if (--group.open === 0) client.release();
    }
  };
}
