import { sql, type Transaction } from 'kysely';

import { SetupError } from '../setupError';
import { column, namedLock } from './dialect';
import { createInitialTables } from './migrations/001-initial';
import type { Tables } from './tables';

const migrations = [createInitialTables];

/** Runs under a lock, so of several processes that start together, one does the work. */
export async function migrate(trx: Transaction<Tables>): Promise<void> {
  await sql`select ${namedLock('migrations')}`.execute(trx);
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('version', column.integer, (it) => it.primaryKey())
    .execute();

  const history = trx.withTables<{ migrations: { version: number } }>();
  const applied = (await history.selectFrom('migrations').select('version').execute()).length;
  if (applied > migrations.length) {
    throw new SetupError(
      `The database is at version ${applied}, and this program knows only up to ${migrations.length}. Install the newer program.`,
    );
  }
  for (const [index, apply] of migrations.entries()) {
    if (index < applied) continue;
    await apply(trx.schema);
    await history
      .insertInto('migrations')
      .values({ version: index + 1 })
      .execute();
  }
}
