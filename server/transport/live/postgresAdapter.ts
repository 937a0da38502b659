/** Socket.IO's Postgres adapter, on connections of its own that can be lost without harm. */
import { setImmediate } from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

import { second } from '../../basics/time';
import { namedLock, type Database } from '../../database';

/** A process hears its own heartbeat too, so a longer silence means a connection that died unnoticed. */
const longestSilence = 15 * second;

interface AdapterOptions {
  url: string;
  db: Database;
  log: Logger;
  /** What was published while this process was not listening is gone. */
  onListeningAgain(): void;
}

/** Resolves once this process is listening, to a function that sends what is left and closes. */
export async function usePostgresAdapter(
  io: Pick<Server, 'adapter' | 'sockets'>,
  { url, db, log, onListeningAgain }: AdapterOptions,
): Promise<() => Promise<void>> {
  await createAttachmentsTable(db);
  const config = {
    connectionString: url,
    application_name: 'renovasi-live',
    connectionTimeoutMillis: 5 * second,
    query_timeout: 5 * second,
  };
  const report = (err: unknown): void => log.warn({ err }, 'The link to other processes failed');
  const publisher = openPublisher(config, report);
  const listener = openListener(config, report, onListeningAgain);

  // These two are all that the adapter calls. From a real pool it would take a connection for
  // LISTEN that it never gives back, and whose errors it leaves to end the process.
  const pool = { connect: listener.connect, query: publisher.query } as pg.Pool;
  io.adapter(createAdapter(pool, { payloadThreshold: 7000, errorHandler: report }));

  async function close(): Promise<void> {
    await io.sockets.adapter.close();
    listener.close();
    await publisher.close();
  }
  await listener.started.catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return close;
}

/** Holds what is too large for NOTIFY, for a minute at most. It is no part of the business's data. */
async function createAttachmentsTable(db: Database): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await sql`select ${namedLock('migrations')}`.execute(trx);
    await sql`create unlogged table if not exists socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea
    )`.execute(trx);
  });
}

type Report = (error: unknown) => void;

interface Publisher {
  query(text: string, values?: unknown[]): Promise<pg.QueryResult>;
  close(): Promise<void>;
}

function openPublisher(config: pg.ClientConfig, report: Report): Publisher {
  const pool = new pg.Pool({ ...config, max: 1 }).on('error', report);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const unfinished = new Set<Promise<unknown>>();

  return {
    query(text, values) {
      const result = pool.query(text, values).finally(() => unfinished.delete(result));
      unfinished.add(result);
      return result;
    },
    async close() {
      // An attachment's NOTIFY starts only after its INSERT has finished.
      while (unfinished.size > 0) await Promise.allSettled(unfinished).then(() => setImmediate());
      await pool.end();
    },
  };
}

interface Listener {
  /** The adapter calls this again whenever its connection has ended. */
  connect(): Promise<pg.PoolClient>;
  started: Promise<void>;
  close(): void;
}

function openListener(config: pg.ClientConfig, report: Report, onAgain: () => void): Listener {
  let current: pg.Client | undefined;
  let isClosed = false;
  let onListening: () => void;
  let onRefused: Report;
  const started = new Promise<void>((resolve, reject) => {
    [onListening, onRefused] = [resolve, reject];
  });
  const watchdog = setTimeout(() => current?.connection.stream.destroy(), longestSilence);

  /** Without its `end` listener, the adapter does not ask for yet another. */
  function discard(): void {
    void current?.removeAllListeners('end').end();
    current = undefined;
  }

  async function connect(): Promise<pg.PoolClient> {
    // Any answer would keep the adapter trying, and the process alive.
    if (isClosed) return new Promise(() => undefined);
    const client = new pg.Client(config).on('error', report);
    await client.connect().catch((error: unknown) => {
      onRefused(error);
      throw error;
    });
    discard();
    current = client;
    if (isClosed) return Promise.resolve(discard()).then(connect);

    watchdog.refresh();
    client.on('notification', () => watchdog.refresh());
    // LISTEN is the only query that this connection runs.
    client.once('drain', () => {
      onListening();
      onListening = onAgain;
    });
    return Object.assign(client, { release: discard });
  }

  return {
    connect,
    started,
    close() {
      isClosed = true;
      clearTimeout(watchdog);
      discard();
    },
  };
}
