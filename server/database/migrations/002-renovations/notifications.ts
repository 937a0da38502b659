import { column } from '../columns';
import type { Untyped } from '../migration';

export async function upgradeNotifications(trx: Untyped): Promise<void> {
  await trx.schema.alterTable('notifications').addColumn('pushedAt', column.integer).execute();
}
