import type { CreateTableBuilder } from 'kysely';

import { belongsTo, column, required } from '../columns';
import type { Untyped } from '../migration';

/** Earlier orders were sold no warranty or reports that the product knew of, and get none. */
export async function addAftercare(trx: Untyped): Promise<void> {
  const bookings = trx.schema.alterTable('bookings');
  for (const name of ['warrantyDays', 'reportCount', 'problemCount', 'openProblemCount']) {
    await bookings.addColumn(name, column.integer, (it) => it.notNull().defaultTo(0)).execute();
  }
  for (const name of ['warrantyUntil', 'reportedOn']) {
    await bookings.addColumn(name, column.text).execute();
  }
  await bookings
    .addColumn('dailyReports', column.boolean, (it) => it.notNull().defaultTo(false))
    .execute();
  await bookings.addColumn('revisitOf', column.json).execute();

  await notes(trx, 'reports')
    .addColumn('jobId', column.text)
    .addColumn('authorName', column.text)
    .execute();
  await notes(trx, 'problems')
    .addColumn('status', column.text, required)
    .addColumn('rating', column.integer)
    .addColumn('steps', column.json, required)
    .execute();
}

function notes({ schema }: Untyped, table: string): CreateTableBuilder<string, string> {
  return schema
    .createTable(table)
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('id', column.text, required)
    .addColumn('position', column.integer, required)
    .addColumn('text', column.text, required)
    .addColumn('photoIds', column.json, required)
    .addColumn('createdAt', column.integer, required)
    .addPrimaryKeyConstraint(`${table}Key`, ['bookingId', 'id'])
    .addUniqueConstraint(`${table}InOrder`, ['bookingId', 'position']);
}
