import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import type { DatabaseLocation } from '../database';

/** A database and a folder of a test's own. */
export interface TestStorage {
  dataDir: string;
  database: DatabaseLocation;
  /** The same, as the settings of a `renovasi` command. */
  environment: Record<string, string>;
  remove(): Promise<void>;
}

/** On PostgreSQL when `TEST_DATABASE_URL` is set, cloned from a template, and otherwise on SQLite. */
export async function createStorage(
  template = process.env.TEST_DATABASE_TEMPLATE ?? 'template0',
  clusterUrl = process.env.TEST_DATABASE_URL,
): Promise<TestStorage> {
  const dataDir = await mkdtemp(join(tmpdir(), 'renovasi-'));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  if (!clusterUrl) {
    const database = { kind: 'sqlite', file: join(dataDir, 'renovasi.sqlite') } as const;
    return { dataDir, database, environment: { DATA_DIR: dataDir }, remove: removeFolder };
  }

  const name = `renovasi_test_${randomUUID().replaceAll('-', '')}`;
  await administer(clusterUrl, `create database ${name} template ${template}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return {
    dataDir,
    database: { kind: 'postgres', url, poolSize: 10 },
    environment: { DATA_DIR: dataDir, DATABASE_URL: url },
    async remove() {
      await administer(clusterUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

export async function administer(clusterUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
