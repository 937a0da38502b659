import type { TestProject } from 'vitest/node';

import { createLog } from '../basics/log';
import { migrate, openDatabase } from '../database';
import { startPostgres } from './postgres';
import { createStorage } from './storage';

/** On PostgreSQL, makes the template that tests clone, in a throwaway cluster unless one is named. */
export async function setup({ vite }: TestProject): Promise<() => Promise<void>> {
  const needsCluster = vite.config.mode === 'postgres' && !process.env.TEST_DATABASE_URL;
  const cluster = needsCluster ? await startPostgres(['fsync=off']) : undefined;
  if (cluster) process.env.TEST_DATABASE_URL = cluster.url;

  const template = await createStorage();
  const teardown = async (): Promise<void> => {
    await template.remove();
    await cluster?.destroy();
  };

  if (template.database.kind === 'postgres') {
    const db = openDatabase(template.database, createLog('error'));
    try {
      await db
        .transaction()
        .execute(migrate)
        .finally(() => db.destroy());
    } catch (error) {
      await teardown();
      throw error;
    }
    process.env.TEST_DATABASE_TEMPLATE = new URL(template.database.url).pathname.slice(1);
  }
  return teardown;
}
