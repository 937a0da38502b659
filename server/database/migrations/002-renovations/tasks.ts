import { sql } from 'kysely';

import { belongsTo, column, required } from '../columns';
import type { Untyped } from '../migration';

const hourMs = 3_600_000;
const dayMs = 24 * hourMs;
const never = Number.MAX_SAFE_INTEGER;
const offsetHours: Record<string, number> = { 'Asia/Makassar': 8, 'Asia/Jayapura': 9 };

interface Booking {
  id: string;
  status: string;
  startDate: string;
  days: number;
  workerCount: number;
  assignedWorkerIds: string[];
  timeZone: string;
  latestProof: string | null;
  balanceIdr: number;
  refundedIdr: number;
  canBeRefunded: number;
  waitingSince: number;
}

interface Task {
  bookingId: string;
  kind: string;
  showsFrom: number;
  showsUntil: number;
}

/** A booking had one task in its own row. It now has several, in a table. */
export async function addTasks(trx: Untyped): Promise<void> {
  const { schema } = trx;
  await schema
    .createTable('tasks')
    .addColumn('bookingId', column.text, belongsTo('bookings'))
    .addColumn('kind', column.text, required)
    .addColumn('showsFrom', column.integer, required)
    .addColumn('showsUntil', column.integer, required)
    .addPrimaryKeyConstraint('tasksKey', ['bookingId', 'kind'])
    .execute();
  await schema.createIndex('tasksByWait').on('tasks').columns(['showsFrom', 'bookingId']).execute();

  const balance = sql`("chargedIdr" - "creditedIdr" - "receivedIdr" + "refundedIdr")`;
  const { rows } = await sql<Booking>`
    select id, status, "startDate", days, "workerCount", "assignedWorkerIds", "timeZone", "latestProof", "refundedIdr",
      ${balance} as "balanceIdr",
      case when "refundAccount" is not null or "customerId" is null then 1 else 0 end as "canBeRefunded",
      case when "taskKind" in ('toConfirm', 'proofToCheck', 'refundDue') then "taskDueAt"
        else "updatedAt" end as "waitingSince"
    from bookings
    where status in ('submitted', 'confirmed', 'paid', 'in_progress')
      or "latestProof" = 'pending' or ${balance} <> 0`.execute(trx);
  for (const tasks of rows.map(tasksOf).filter(({ length }) => length > 0)) {
    await trx.withTables<{ tasks: Task }>().insertInto('tasks').values(tasks).execute();
  }

  for (const index of ['bookingsByDueTime', 'bookingsByStatusAndDueTime', 'bookingsByTask']) {
    await schema.dropIndex(index).execute();
  }
  for (const name of ['taskKind', 'taskDueAt']) {
    await schema.alterTable('bookings').dropColumn(name).execute();
  }
}

/** The rules as they are in this version of the schema. */
function tasksOf(booking: Booking): Task[] {
  const { status, balanceIdr, waitingSince } = booking;
  const start = Date.parse(booking.startDate) - (offsetHours[booking.timeZone] ?? 7) * hourMs;
  const isAwaitingStart = status === 'confirmed' || status === 'paid';
  const isBeingChecked = booking.latestProof === 'pending';
  const isOverdue = balanceIdr > 0 && (status !== 'confirmed' || booking.refundedIdr > 0);

  const candidates: [applies: boolean, kind: string, showsFrom: number, showsUntil?: number][] = [
    [isBeingChecked, 'proofToCheck', waitingSince],
    [status === 'submitted', 'toConfirm', waitingSince],
    [status === 'paid', 'startsToday', start, start + dayMs],
    [isAwaitingStart, 'startPassed', start + dayMs],
    [balanceIdr < 0, booking.canBeRefunded ? 'refundDue' : 'awaitingAccount', waitingSince],
    [status === 'in_progress', 'canComplete', start + (booking.days + 2) * dayMs],
    [
      isAwaitingStart && booking.assignedWorkerIds.length < booking.workerCount,
      'crewShort',
      start - 3 * dayMs,
    ],
    [isOverdue && !isBeingChecked, 'balanceDue', waitingSince],
  ];
  return candidates
    .filter(([applies]) => applies)
    .map(([, kind, showsFrom, showsUntil = never]) => ({
      bookingId: booking.id,
      kind,
      showsFrom,
      showsUntil,
    }));
}
