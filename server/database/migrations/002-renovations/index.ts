import type { Untyped } from '../migration';

/** Tables are added to and never rebuilt: on SQLite, dropping one empties those that refer to it. */
export async function upgradeToRenovations(trx: Untyped): Promise<void> {
  await trx.schema.alterTable('housekeeping').renameColumn('job', 'chore').execute();
}
