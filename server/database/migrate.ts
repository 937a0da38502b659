import { sql, type Transaction } from 'kysely';

import { SetupError } from '../basics/setupError';
import { column, namedLock } from './dialect';
import { createInitialTables } from './migrations/001-initial';
import { upgradeToRenovations } from './migrations/002-renovations';
import type { Migration, Untyped } from './migrations/migration';
import type { Database, Tables } from './tables';

/** Each gets the transaction, so it can move data too. None may import a rule that can change. */
const migrations: Migration[] = [(trx) => createInitialTables(trx.schema), upgradeToRenovations];

export const schemaVersion = migrations.length;

type History = { migrations: { version: number } };

/** Runs under a lock, so of several processes that start together, one does the work. */
export async function migrate(trx: Transaction<Tables>, upTo = schemaVersion): Promise<void> {
  await sql`select ${namedLock('migrations')}`.execute(trx);
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('version', column.integer, (it) => it.primaryKey())
    .execute();

  const history = trx.withTables<History>();
  const applied = await countApplied(trx);
  if (applied > migrations.length) {
    throw new SetupError(
      `The database is at version ${applied}, and this program knows only up to ${migrations.length}. Install the newer program.`,
    );
  }
  for (const [index, apply] of migrations.slice(0, upTo).entries()) {
    if (index < applied) continue;
    await apply(trx as unknown as Untyped);
    await history
      .insertInto('migrations')
      .values({ version: index + 1 })
      .execute();
  }
}

/** Zero for a database that no server has used. */
export async function readSchemaVersion(db: Database): Promise<number> {
  const tables = await db.introspection.getTables();
  return tables.some(({ name }) => name === 'migrations') ? countApplied(db) : 0;
}

async function countApplied(db: Database): Promise<number> {
  return (await db.withTables<History>().selectFrom('migrations').selectAll().execute()).length;
}
