import { sql } from 'kysely';

import { byDialect } from '../../dialect';
import { belongsTo, column, primaryKey, required } from '../columns';
import type { Untyped } from '../migration';

/** Earlier orders kept only their last crew, so that crew gets the order and its rating. */
export async function addWorkerRecords(trx: Untyped): Promise<void> {
  await trx.schema
    .createTable('workerOrders')
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('workerId', column.text, belongsTo('workers'))
    .addColumn('submittedAt', column.integer, required)
    .addColumn('status', column.text, required)
    .addColumn('rating', column.integer)
    .addColumn('problemCount', column.integer, required)
    .addColumn('lastStruckDay', column.text)
    .addPrimaryKeyConstraint('workerOrdersKey', ['bookingId', 'workerId'])
    .execute();
  await trx.schema
    .createTable('workerRatings')
    // No reference: checking it would lock the worker's row out of turn. Workers are never deleted.
    .addColumn('workerId', column.text, primaryKey)
    .addColumn('ratingSum', column.integer, required)
    .addColumn('ratingCount', column.integer, required)
    .execute();

  const crew = byDialect(sql`json_array_elements_text("workerIds")`, sql`json_each("workerIds")`);
  await sql`insert into "workerOrders" ("bookingId", "workerId", "submittedAt", status, rating, "problemCount")
    select bookings.id, crew.value, "submittedAt", status, rating, 0 from bookings, ${crew} as crew
    where "submittedAt" is not null`.execute(trx);
  await sql`insert into "workerRatings" ("workerId", "ratingSum", "ratingCount")
    select "workerId", sum(rating), count(*) from "workerOrders"
    where rating is not null group by "workerId"`.execute(trx);

  await trx.schema
    .createIndex('workerDaysByDay')
    .on('workerDays')
    .columns(['day', 'bookingId'])
    .execute();
  const inOrder = sql`on "workerOrders" ("workerId", "submittedAt", "bookingId")`;
  await sql`create index "ordersByWorker" ${inOrder}`.execute(trx);
  await sql`create index "ordersByWorkerAndStatus"
    on "workerOrders" ("workerId", status, "submittedAt", "bookingId")`.execute(trx);
  await sql`create index "ratingsByWorker" ${inOrder} where rating > 0`.execute(trx);
  await sql`create index "problemsByWorker" ${inOrder} where "problemCount" > 0`.execute(trx);
  await sql`create index "ordersByStruckDay" on "workerOrders" ("lastStruckDay")
    where "lastStruckDay" is not null`.execute(trx);
}
