import { sql, type CreateIndexBuilder, type RawBuilder } from 'kysely';

import { byDialect } from '../../dialect';
import { belongsTo, column, primaryKey, required } from '../columns';
import type { Untyped } from '../migration';

type Sql = RawBuilder<unknown>;

export async function addLedger(trx: Untyped): Promise<void> {
  await createLedger(trx);
  await enterPastMoney(trx);
  await sumPastMoney(trx);
}

async function createLedger({ schema }: Untyped): Promise<void> {
  await schema
    .createTable('ledgerEntries')
    .addColumn('id', column.text, primaryKey)
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('version', column.integer, required)
    .addColumn('position', column.integer, required)
    .addColumn('action', column.text, required)
    .addColumn('kind', column.text, required)
    .addColumn('amountIdr', column.integer, required)
    // Unique, so no entry can be reversed twice.
    .addColumn('reversesId', column.text, (it) => it.unique())
    .addColumn('paymentId', column.text)
    .addColumn('method', column.text)
    .addColumn('reference', column.text)
    .addColumn('staffName', column.text)
    .addColumn('at', column.integer, required)
    .addUniqueConstraint('ledgerEntriesByBooking', ['bookingId', 'version', 'position'])
    .execute();
  const index = (name: string): CreateIndexBuilder => schema.createIndex(name).on('ledgerEntries');
  await index('ledgerEntriesByTime').columns(['at', 'bookingId', 'version', 'position']).execute();
  await index('transfersByAmount')
    .columns(['amountIdr', 'at'])
    .where(sql.ref('method'), 'is not', null)
    .execute();

  for (const name of ['chargedIdr', 'creditedIdr', 'askedIdr']) {
    await schema
      .alterTable('bookings')
      .addColumn(name, column.integer, (it) => it.notNull().defaultTo(0))
      .execute();
  }
  await schema
    .alterTable('payments')
    .addColumn('method', column.text, (it) => it.notNull().defaultTo('transfer'))
    .execute();
  for (const [table, type, names] of [
    ['bookings', column.integer, ['depositPercent', 'depositIdr']],
    ['bookings', column.text, ['reminded']],
    ['payments', column.text, ['reviewerName', 'toBank', 'toHolder', 'toNumber']],
    ['timelineEntries', column.text, ['commandId']],
    ['settings', column.integer, ['depositPercent', 'depositFromIdr']],
  ] as const) {
    for (const name of names) await schema.alterTable(table).addColumn(name, type).execute();
  }
}

/** The step that decided a proof is the first decision after it, since one proof waited at a time. */
const decisionOf = sql`(
  select min(step.version) from "timelineEntries" step
  where step."bookingId" = payments."bookingId" and step.version > payments.version
    and step.action in ('verifyPayment', 'rejectPayment'))`;

/** Each entry's id is its booking's, with the end replaced by its step and place. */
function entryId(position: number): Sql {
  return sql`substr(step."bookingId", 1, 29) || cast(1000000 + step.version * 10 + ${sql.lit(position)} as text)`;
}

async function enterPastMoney(trx: Untyped): Promise<void> {
  const enter = (
    kind: string,
    position: number,
    amountIdr: Sql,
    rest: Sql,
    details = sql`null, null, null, step.at`,
  ): Promise<unknown> =>
    sql`
      insert into "ledgerEntries" (id, "bookingId", version, position, action, kind, "amountIdr",
        "staffName", "paymentId", method, reference, at)
      select ${entryId(position)}, step."bookingId", step.version, ${sql.lit(position)}, step.action,
        ${sql.lit(kind)}, ${amountIdr}, step."staffName", ${details}
      from bookings join "timelineEntries" step on step."bookingId" = bookings.id
      ${rest} and ${amountIdr} <> 0`.execute(trx);

  await enter('charge', 0, sql`bookings."totalIdr"`, sql`where step.action = 'confirm'`);
  // Dated by its proof, as exports have shown it.
  await enter(
    'receipt',
    0,
    sql`payments."receivedIdr"`,
    sql`join payments on payments."bookingId" = bookings.id where step.version = ${decisionOf}`,
    sql`payments.id, 'transfer', null, payments."createdAt"`,
  );
  await enter(
    'refund',
    0,
    sql`step."amountIdr"`,
    sql`where step.action = 'recordRefund'`,
    sql`null, 'transfer', step.note, step.at`,
  );

  // Verifying made a booking paid whatever had arrived, so nobody starts to owe the rest now.
  await enter(
    'credit',
    1,
    sql`bookings."totalIdr" - bookings."receivedIdr"`,
    sql`where step.action = 'verifyPayment' and bookings.status in ('paid', 'in_progress', 'completed')
      and bookings."receivedIdr" < bookings."totalIdr"`,
  );
  // The firm keeps what it retained, but no more than it still held, nor than the total.
  const heldIdr = sql`(bookings."receivedIdr" - bookings."refundedIdr")`;
  const least = (...amounts: Sql[]): Sql =>
    sql`${byDialect(sql`least`, sql`min`)}(${sql.join(amounts)})`;
  const keptIdr = sql`case when ${heldIdr} < 0 then 0
    else ${least(sql`bookings."retainedIdr"`, heldIdr, sql`bookings."totalIdr"`)} end`;
  await enter(
    'credit',
    0,
    sql`bookings."totalIdr" - (${keptIdr})`,
    sql`where step.action = 'cancel' and bookings."cancelledFrom" <> 'submitted'`,
  );
}

async function sumPastMoney(trx: Untyped): Promise<void> {
  const sumOf = (kind: string): Sql => sql`(
    select coalesce(sum(entry."amountIdr"), 0) from "ledgerEntries" entry
    where entry."bookingId" = bookings.id and entry.kind = ${sql.lit(kind)})`;
  const balance = sql`("chargedIdr" - "creditedIdr" - "receivedIdr" + "refundedIdr")`;

  for (const statement of [
    sql`update bookings set "chargedIdr" = ${sumOf('charge')}, "creditedIdr" = ${sumOf('credit')}
      where status not in ('draft', 'submitted')`,
    sql`update bookings set "askedIdr" = ${balance} where ${balance} > 0`,
    // A rejected proof that was later noted as received in full had left her asked for Rp0.
    sql`update bookings set status = 'paid' where status = 'confirmed' and ${balance} <= 0`,
    sql`update bookings set "latestProof" = case when (
        select coalesce(payments."receivedIdr", 0) from payments where "bookingId" = bookings.id
        order by payments.version desc limit 1
      ) > 0 then 'verified' else 'rejected' end
      where "latestProof" <> 'pending'`,
    sql`update payments set "reviewerName" = (
        select "staffName" from "timelineEntries" decided
        where decided."bookingId" = payments."bookingId" and decided.version = ${decisionOf})`,
    sql`alter table bookings drop column "retainedIdr"`,
    sql`drop index "refundsByTime"`,
    sql`drop index "paymentsByTime"`,
    sql`create index "bookingsByAskedAmount" on bookings ("askedIdr") where "askedIdr" > 0`,
    ...[2, 3, 4].map(
      (start) => sql`create index ${sql.id(`bookingsByCodeFrom${start}`)}
        on bookings (substr(code, ${sql.lit(start)})) where "submittedAt" is not null`,
    ),
  ]) {
    await statement.execute(trx);
  }
}
