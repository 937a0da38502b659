import { sql, type Compilable, type SqlBool } from 'kysely';

import {
  isLive,
  liveStatuses,
  type Booking,
  type BookingStatus,
  type CheckedOf,
  type Page,
} from '#contract';

import {
  cutPage,
  isOneOf,
  lastKeysOf,
  mapPage,
  precompiled,
  type Database,
  type Slots,
} from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import { hasStatus, unindexed, type Condition } from './conditions';
import { presentBooking } from './present';
import { kindsIn, waitingTasks } from './queue';
import { listColumns, type ListRow } from './rows';
import {
  leads,
  matchesFor,
  matching,
  nothingSought,
  workerMatchesFor,
  type Match,
  type Sought,
  type Way,
} from './search';

/** A list's rows are in the order of `at`: when each was submitted or, in a queue, began to wait. */
type Listed = ListRow & { at: number };

/** What decides a run's SQL. There are few enough shapes to keep each prepared. */
interface Shape {
  isQueue: boolean;
  isOwn: boolean;
  way: Way | null;
  /** One status whose index leads, or several that are checked along another index. */
  byStatus: 'leads' | 'checked' | null;
}

interface Values extends Sought {
  customerId: string;
  status: BookingStatus;
  statusesAsJson: string;
  kindsAsJson: string;
  now: number;
  lastAt: number;
  lastId: string;
  count: number;
}

/**
 * A list is read as one or more runs, each an unbroken stretch of one index. The page is cut from the
 * head of each, so no page costs more as the history grows.
 */
export async function listBookings(
  services: Services,
  { user, query }: Call<'listBookings'>,
): Promise<Page<Booking>> {
  const { db, clock } = services;
  const { limit, cursor, q } = query;
  const [kinds, statuses] = [kindsIn(query), statusesIn(query)];
  const [isQueue, isOwn] = [kinds !== null, user.role === 'customer'];
  const paging = {
    by: { at: 'integer', id: 'text' },
    direction: isQueue ? 'asc' : 'desc',
    limit,
    cursor,
  } as const;
  const [lastAt = isQueue ? -1 : Number.MAX_SAFE_INTEGER, lastId = ''] = lastKeysOf(paging) ?? [];
  const values: Values = {
    ...nothingSought,
    customerId: user.id,
    status: 'draft',
    statusesAsJson: JSON.stringify(statuses),
    kindsAsJson: JSON.stringify(kinds),
    now: clock.now(),
    lastAt: Number(lastAt),
    lastId: String(lastId),
    count: limit + 1,
  };

  // Queues and live orders are few enough to check one by one. The history is not.
  const history =
    isOwn || isQueue || statuses?.every(isLive)
      ? undefined
      : {
          count: values.count,
          before: values.lastAt,
          beforeId: values.lastId,
          status: query.status,
        };
  const matches: Partial<Match>[] = q
    ? (
        await Promise.all([
          matchesFor(db, q, statuses ? undefined : history),
          isOwn ? [] : workerMatchesFor(db, q, history),
        ])
      ).flat()
    : [{}];
  const runs = matches.flatMap(({ way = null, ...sought }) => {
    const isLed = isOwn || isQueue || leads(way);
    const byStatus = statuses && (isLed ? 'checked' : 'leads');
    const read = runOf({ isQueue, isOwn, way, byStatus });
    const leaders = byStatus === 'leads' && statuses ? statuses : [values.status];
    return leaders.map((status) => read(db, { ...values, ...sought, status }));
  });

  const page = cutPage(merged(await Promise.all(runs), isQueue ? 1 : -1), paging);
  return mapPage(page, (row) => {
    const booking = presentBooking(services, row);
    return query.withoutCrews ? withoutCrews(booking) : booking;
  });
}

function withoutCrews(booking: Booking): Booking {
  const none = { assignedWorkerIds: [] };
  return { ...booking, ...none, jobs: booking.jobs.map((job) => ({ ...job, ...none })) };
}

function statusesIn({ status, view }: CheckedOf<'listBookings', 'query'>): BookingStatus[] | null {
  if (view === 'active') return liveStatuses.filter((live) => !status || live === status);
  return status ? [status] : null;
}

function merged(runs: Listed[][], direction: 1 | -1): Listed[] {
  const byId = new Map(runs.flat().map((row) => [row.id, row]));
  return [...byId.values()].sort((a, b) => direction * (a.at - b.at || (a.id < b.id ? -1 : 1)));
}

const runs = new Map<string, (db: Database, values: Values) => Promise<Listed[]>>();

function runOf(shape: Shape): (db: Database, values: Values) => Promise<Listed[]> {
  const key = Object.values(shape).join();
  const build = shape.isQueue ? longestWaitingFirst : newestFirst;
  const run = runs.get(key) ?? precompiled((db, slots: Slots<Values>) => build(db, shape, slots));
  runs.set(key, run);
  return run;
}

function conditionOf({ isQueue, isOwn, way, byStatus }: Shape, slots: Slots<Values>): Condition {
  const conditions: Condition[] = [(eb) => eb('submittedAt', 'is not', null)];
  if (isOwn) conditions.push((eb) => eb('customerId', '=', slots.customerId));
  if (way) conditions.push(isOwn ? unindexed(matching(way, slots)) : matching(way, slots));
  if (byStatus === 'leads') conditions.push(hasStatus(slots.status));
  if (byStatus === 'checked') {
    conditions.push(unindexed((eb) => eb.parens(isOneOf('status', slots.statusesAsJson))));
  }
  const all: Condition = (eb) => eb.and(conditions.map((each) => each(eb)));
  return isQueue ? unindexed(all) : all;
}

function newestFirst(db: Database, shape: Shape, slots: Slots<Values>): Compilable<Listed> {
  const bookings = db.selectFrom('bookings');
  const head = bookings
    .where(conditionOf(shape, slots))
    .where(sql<SqlBool>`("submittedAt", id) < (${slots.lastAt}, ${slots.lastId})`)
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(slots.count);
  // A search may sort many rows that the page will not show, so it goes by keys first.
  const rows = shape.way ? bookings.where('id', 'in', head.select('id')) : head;
  return rows.select(listColumns).select(sql.ref<number>('submittedAt').as('at'));
}

function longestWaitingFirst(db: Database, shape: Shape, slots: Slots<Values>): Compilable<Listed> {
  const waiting = waitingTasks(db, slots.kindsAsJson, slots.now).select(['bookingId', 'showsFrom']);
  return db
    .selectFrom('bookings')
    .where(conditionOf(shape, slots))
    .innerJoin(waiting.as('waiting'), 'waiting.bookingId', 'bookings.id')
    .where(sql<SqlBool>`("showsFrom", "bookingId") > (${slots.lastAt}, ${slots.lastId})`)
    .orderBy('showsFrom')
    .orderBy('bookingId')
    .limit(slots.count)
    .select(listColumns)
    .select('showsFrom as at');
}
