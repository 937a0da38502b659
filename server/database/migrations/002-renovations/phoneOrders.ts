import { sql } from 'kysely';

import { column } from '../columns';
import type { Untyped } from '../migration';

export async function addPhoneOrders(trx: Untyped): Promise<void> {
  const bookings = trx.schema.alterTable('bookings');
  await bookings.addColumn('draftedBy', column.text).execute();
  await bookings
    .addColumn('requestedWorkers', column.json, (it) => it.notNull().defaultTo('[]'))
    .execute();
  await trx.schema
    .createIndex('draftsByOperator')
    .on('bookings')
    .column('draftedBy')
    .where(sql.ref('draftedBy'), 'is not', null)
    .execute();
  await trx.schema.alterTable('problems').addColumn('recordedBy', column.text).execute();
}
