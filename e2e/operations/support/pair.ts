import { onTestFinished } from 'vitest';

import type { PostgresCluster } from '../../../server/testing/postgres';
import type { ApiUser } from '../../support/apiUser';
import type { ServerProcess, Settings } from '../../support/serverProcess';
import { on, openBusiness } from './business';
import { cableTo } from './cable';
import { inspect, serveForTest, storageForTest } from './fixtures';

/**
 * Two processes that start together on one empty database, with no folder in common.
 * Everyone signs in on the first, and the second reaches the database by a cable.
 */
export async function startPair(cluster: PostgresCluster, shared: Settings = {}) {
  const storage = await storageForTest(cluster);
  const settings: Settings = { ...storage.environment, ...shared };
  const cable = await cableTo(settings.DATABASE_URL!);
  const [first, second] = await Promise.all([
    serveForTest(settings),
    serveForTest({ ...settings, DATABASE_URL: cable.url, DATA_DIR: `${storage.dataDir}/second` }),
  ]);
  const business = await openBusiness(first, settings);
  return { ...business, first, second, settings, cable, db: inspect(storage) };
}

export async function socketOn(server: ServerProcess, person: ApiUser) {
  const socket = await on(server, person).connect();
  onTestFinished(socket.close);
  await socket.catchUp();
  return socket;
}
