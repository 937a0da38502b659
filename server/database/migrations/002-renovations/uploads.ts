import { column } from '../columns';
import type { Untyped } from '../migration';

export async function upgradeUploads(trx: Untyped): Promise<void> {
  await trx.schema
    .alterTable('uploads')
    .addColumn('bytes', column.integer, (it) => it.notNull().defaultTo(0))
    .execute();
}
