import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { createLog } from '../../../server/basics/log';
import { openDatabase } from '../../../server/database';
import { startPostgres, type PostgresCluster } from '../../../server/testing/postgres';
import { startSeaweedFs, type TestBucket } from '../../../server/testing/seaweedFs';
import { createStorage, type TestStorage } from '../../../server/testing/storage';
import type { Settings } from '../../support/serverProcess';
import { serve } from './business';

/** A PostgreSQL of this file's own, which its tests may stop. */
export function withPostgres(): () => PostgresCluster {
  let cluster: PostgresCluster;
  beforeAll(async () => void (cluster = await startPostgres(['fsync=off'])));
  afterAll(() => cluster?.destroy());
  return () => cluster;
}

export function withBucket(): () => Settings {
  let bucket: TestBucket;
  beforeAll(async () => void (bucket = await startSeaweedFs()));
  afterAll(() => bucket?.destroy());
  return () => bucket.environment;
}

/** An empty database and folder: in the cluster, or without one on SQLite. */
export async function storageForTest(cluster?: PostgresCluster): Promise<TestStorage> {
  const storage = await createStorage('template0', cluster?.url ?? '');
  onTestFinished(storage.remove);
  return storage;
}

export async function serveForTest(settings: Settings) {
  const server = await serve(settings);
  onTestFinished(() => server.stop());
  return server;
}

export function inspect({ database }: Pick<TestStorage, 'database'>) {
  const db = openDatabase(database, createLog('silent'));
  onTestFinished(() => db.destroy());
  return db;
}
