import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import SQLite from 'better-sqlite3';
import { Kysely } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { minute } from '../basics/time';
import { postgresDialect, postgresTypes, sqliteDialect, sqliteWaitMs } from './dialect';
import type { Database, Tables } from './tables';

export type DatabaseLocation =
  { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string; poolSize: number };

/** A new connection starts with cold caches and nothing prepared, so a lull does not close them. */
export const connectionIdleMs = 4 * minute;

export function openDatabase(location: DatabaseLocation, log: Logger): Database {
  const dialect =
    location.kind === 'sqlite'
      ? sqliteDialect(openFile(location.file))
      : postgresDialect(openPool(location.url, location.poolSize, log));
  return new Kysely<Tables>({ dialect });
}

/** Resolves when the database answers. */
export async function ping(db: Database): Promise<void> {
  await db.selectFrom('installation').select('id').execute();
}

function openFile(path: string): SQLite.Database {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const file = new SQLite(path, { timeout: sqliteWaitMs });
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // What a deleted account leaves behind is overwritten, not just unlinked.
  file.pragma('secure_delete = ON');
  return file;
}

function openPool(url: string, size: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    types: postgresTypes,
    application_name: 'renovasi',
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: connectionIdleMs,
    keepAlive: true,
    pipeline: true,
  });
  // Without listeners, a database restart would end the process. The pool drops the connection,
  // and a query that was using it fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
