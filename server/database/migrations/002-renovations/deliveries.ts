import { sql } from 'kysely';

import { column } from '../columns';
import type { Untyped } from '../migration';

/** A paid order's materials are due at its start. Nobody knows what came for work that has begun, so it is left out. */
export async function addDeliveries(trx: Untyped): Promise<void> {
  const { schema } = trx;
  const bookings = schema.alterTable('bookings');
  await bookings.addColumn('deliveryNotes', column.json).execute();
  await bookings.addColumn('firstDeliveryOn', column.text).execute();
  for (const name of ['deliveryDate', 'lapsedChangeBy']) {
    await schema.alterTable('timelineEntries').addColumn(name, column.text).execute();
  }

  await sql`
    update bookings set "deliveryNotes" = '{"first":{"isUntracked":true}}'
    where status = 'in_progress'`.execute(trx);
  await sql`
    update bookings set "firstDeliveryOn" = "startDate"
    where status = 'paid' and cast(materials as text) <> '[]'`.execute(trx);
  await schema
    .createIndex('bookingsByDelivery')
    .on('bookings')
    .column('firstDeliveryOn')
    .where(sql.ref('firstDeliveryOn'), 'is not', null)
    .execute();
}
