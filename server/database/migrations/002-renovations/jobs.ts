import { sql } from 'kysely';

import { belongsTo, column, primaryKey, required } from '../columns';
import type { Untyped } from '../migration';

const dayMs = 86_400_000;
const offsetHours: Record<string, number> = { 'Asia/Makassar': 8, 'Asia/Jayapura': 9 };
const rowsAtOnce = 500;

interface OneTrade {
  id: string;
  tradeId: string;
  trade: object;
  workerCount: number;
  days: number;
  laborIdr: number;
}

interface Booking extends OneTrade {
  status: string;
  cancelledFrom: string | null;
  startDate: string;
  timeZone: string;
  workerIds: string[];
  endedAt: number | null;
}

/** An order or a plan had one trade in its own columns. Each now has a list of jobs. */
export async function addJobs(trx: Untyped): Promise<void> {
  await addColumns(trx);
  await giveBookingsTheirJob(trx);
  await givePlansTheirJob(trx);
  for (const table of ['bookings', 'plans']) {
    for (const name of ['tradeId', 'trade', 'workerCount', 'days']) {
      await trx.schema.alterTable(table).dropColumn(name).execute();
    }
  }
  await sql`update "timelineEntries" set "orderStartDate" = (
    select step."startDate" from "timelineEntries" step
    where step."bookingId" = "timelineEntries"."bookingId" and step.version <= "timelineEntries".version
      and step."startDate" is not null
    order by step.version desc limit 1)`.execute(trx);
  await sql`create unique index "oneOrderForAPlan" on bookings ("firstPlanId")
    where "firstPlanId" is not null and status not in ('draft', 'cancelled')`.execute(trx);
}

async function addColumns({ schema }: Untyped): Promise<void> {
  await schema.alterTable('bookings').renameColumn('assignedWorkerIds', 'workerIds').execute();
  for (const [table, type, names, initial] of [
    ['bookings', column.text, ['title', 'finishedOn', 'changeBy', 'planId', 'firstPlanId']],
    ['bookings', column.text, ['endDate'], ''],
    ['bookings', column.integer, ['labourSettledIdr', 'addedWhenPaidIdr'], 0],
    ['bookings', column.json, ['fromPlan']],
    ['bookings', column.json, ['jobs'], '[]'],
    ['plans', column.text, ['title']],
    ['plans', column.text, ['firstId'], ''],
    ['plans', column.boolean, ['isWithdrawn'], false],
    ['plans', column.json, ['measurements']],
    ['plans', column.json, ['jobs'], '[]'],
    ['workerDays', column.text, ['jobId'], ''],
    [
      'timelineEntries',
      column.text,
      ['endDate', 'orderStartDate', 'tradeName', 'tradeNameEn', 'workerNames'],
    ],
    ['settings', column.json, ['restDays', 'closedDates', 'workingHours']],
  ] as const) {
    for (const name of names) {
      await schema
        .alterTable(table)
        .addColumn(name, type, (it) =>
          initial === undefined ? it : it.notNull().defaultTo(initial),
        )
        .execute();
    }
  }

  await schema
    .createTable('crews')
    .addColumn('jobId', column.text, required)
    .addColumn('workerId', column.text, belongsTo('workers'))
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('lastDay', column.text)
    .addPrimaryKeyConstraint('crewsKey', ['jobId', 'workerId'])
    .execute();
  await schema.createIndex('crewsByWorker').on('crews').column('workerId').execute();
  await schema.createIndex('crewsByBooking').on('crews').column('bookingId').execute();

  await schema
    .createTable('changes')
    .addColumn('id', column.text, primaryKey)
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('status', column.text, required)
    .addColumn('proposedBy', column.text, required)
    .addColumn('authorName', column.text)
    .addColumn('reason', column.text)
    .addColumn('createdAt', column.integer, required)
    .addColumn('decidedAt', column.integer)
    .addColumn('proposal', column.json, required)
    .addColumn('before', column.json, required)
    .addColumn('after', column.json, required)
    .execute();
  await schema.createIndex('changesByBooking').on('changes').column('bookingId').execute();
  await schema
    .createIndex('oneChangeWaits')
    .on('changes')
    .column('bookingId')
    .unique()
    .where(sql.ref('status'), '=', 'pending')
    .execute();
}

function dateOf(utcMs: number): string {
  return new Date(utcMs).toISOString().slice(0, 10);
}

function plannedJobOf({ tradeId, trade, workerCount, days, laborIdr }: OneTrade): object {
  return { tradeId, trade, workerCount, days, alongside: false, waitDays: 0, laborIdr };
}

/** Each booking gets one job under its own id, on the consecutive days that it had. */
async function giveBookingsTheirJob(trx: Untyped): Promise<void> {
  await sql`update "workerDays" set "jobId" = "bookingId"`.execute(trx);
  for (let lastId = '', isDone = false; !isDone;) {
    const { rows } = await sql<Booking>`
      select id, "tradeId", trade, "workerCount", days, "laborIdr", status, "cancelledFrom", "startDate",
        "timeZone", "workerIds", (
          select min(at) from "timelineEntries" where "bookingId" = bookings.id and action in ('complete', 'cancel')
        ) as "endedAt"
      from bookings where id > ${lastId} order by id limit ${rowsAtOnce}`.execute(trx);
    for (const booking of rows) await giveJob(trx, booking);
    lastId = rows.at(-1)?.id ?? lastId;
    isDone = rows.length < rowsAtOnce;
  }
}

async function giveJob(trx: Untyped, booking: Booking): Promise<void> {
  const { id, status, workerIds, endedAt } = booking;
  const workDays = Array.from({ length: booking.days }, (_, index) =>
    dateOf(Date.parse(booking.startDate) + index * dayMs),
  );
  const endDate = workDays.at(-1);
  const wasWorked = status === 'completed' || booking.cancelledFrom === 'in_progress';
  const finishedOn =
    wasWorked && endedAt
      ? dateOf(endedAt + (offsetHours[booking.timeZone] ?? 7) * 3_600_000)
      : null;
  const state = wasWorked ? 'finished' : status === 'in_progress' ? 'started' : 'planned';
  const stints = workerIds.map((workerId) => ({ workerId }));
  const jobs = JSON.stringify([
    { ...plannedJobOf(booking), id, state, workDays, stints, finishedOn },
  ]);

  // Orders that are over are not opened again for labour that was short.
  await sql`update bookings set jobs = ${jobs}, "endDate" = ${endDate},
      "finishedOn" = ${status === 'completed' ? finishedOn : null}, "labourSettledIdr" = ${wasWorked ? booking.laborIdr : 0}
    where id = ${id}`.execute(trx);

  const isLive = ['submitted', 'confirmed', 'paid', 'in_progress'].includes(status);
  for (const workerId of workerIds) {
    if (isLive) {
      await sql`insert into crews ("jobId", "workerId", "bookingId", "lastDay")
        values (${id}, ${workerId}, ${id}, ${state === 'started' ? endDate : null})`.execute(trx);
    }
    // Ending an order used to free all its days, so one may since have gone to another order.
    const worked = workDays.filter((day) => finishedOn !== null && day <= finishedOn);
    if (worked.length === 0) continue;
    await sql`insert into "workerDays" ("workerId", day, "bookingId", "jobId")
      values ${sql.join(worked.map((day) => sql`(${workerId}, ${day}, ${id}, ${id})`))}
      on conflict do nothing`.execute(trx);
  }
}

async function givePlansTheirJob(trx: Untyped): Promise<void> {
  const { rows } = await sql<OneTrade & { replacesId: string | null }>`
    select id, "replacesId", "tradeId", trade, "workerCount", days, "laborIdr" from plans`.execute(
    trx,
  );
  const replaces = new Map(rows.map(({ id, replacesId }) => [id, replacesId]));
  for (const plan of rows) {
    let firstId = plan.id;
    for (let earlier = plan.replacesId; earlier; earlier = replaces.get(earlier) ?? null)
      firstId = earlier;
    await sql`update plans set jobs = ${JSON.stringify([plannedJobOf(plan)])}, "firstId" = ${firstId} where id = ${plan.id}`.execute(
      trx,
    );
  }
}
