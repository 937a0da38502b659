import { sql } from 'kysely';

import { second } from '../../basics/time';
import type { Database } from '../../database';
import type { Hub, LinkedHub } from './hub';

/**
 * SQLite carries no messages between processes, but it does tell that another one has written,
 * as `renovasi add-operator` does beside a running server.
 */
export async function noticeOtherWriters(local: Hub, db: Database): Promise<LinkedHub> {
  async function readVersion(): Promise<number | undefined> {
    const { rows } = await sql<{ data_version: number }>`pragma data_version`.execute(db);
    return rows[0]?.data_version;
  }

  let seen = await readVersion();
  async function look(): Promise<void> {
    // A database that cannot be read is reported by the calls that need it.
    const version = await readVersion().catch(() => seen);
    if (version === seen) return;
    seen = version;
    local.signals.send('changesMissed', {});
  }

  const looking = setInterval(() => void look(), second);
  return { ...local, close: () => Promise.resolve(clearInterval(looking)) };
}
