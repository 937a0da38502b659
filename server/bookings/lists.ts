import { sql, type RawBuilder } from 'kysely';

import {
  bookingStatuses,
  limits,
  liveStatuses,
  operatorTasks,
  parseRupiah,
  type Booking,
  type BookingCounts,
  type BookingStatus,
  type CheckedOf,
  type Page,
} from '#contract';

import { mapPage, readPage, type Database } from '../database';
import type { Call } from '../handlers';
import type { Services } from '../services';
import { matchCustomers, type Match } from './customerSearch';
import { readOrderCode } from './orderCode';
import { presentBooking } from './present';
import { listColumns, type Condition } from './rows';
import { taskRanges, type TaskRange } from './tasks';

type Query = CheckedOf<'listBookings', 'query'>;

const newestFirst = { by: { submittedAt: 'integer', id: 'text' }, direction: 'desc' } as const;
const longestWaitingFirst = { by: { taskDueAt: 'integer', id: 'text' }, direction: 'asc' } as const;

/**
 * A list is read as one or more runs, each an unbroken stretch of one index. With several, the head
 * of each is read and the page is cut from those, so no page costs more as the history grows.
 */
export async function listBookings(
  services: Services,
  { user, query }: Call<'listBookings'>,
): Promise<Page<Booking>> {
  const { db } = services;
  const isOwn = user.role === 'customer';
  const isQueue = query.view === 'needsAction' || query.task !== undefined;
  const { limit, cursor } = query;
  const paging = { ...(isQueue ? longestWaitingFirst : newestFirst), limit, cursor };

  const everything = db.selectFrom('bookings').where('submittedAt', 'is not', null);
  const visible = isOwn ? everything.where('customerId', '=', user.id) : everything;
  const matches = query.q ? await search(db, query.q) : [unsearched];
  const runs = matches.flatMap((match) => {
    const filters = filtersOf(query, services.clock.now(), isOwn || match.isIndexed);
    return filters.map((filter) =>
      visible.where((eb) => eb.and([match.where(eb), ...filter.map((each) => each(eb))])),
    );
  });

  let source = runs.length === 1 ? runs[0] : undefined;
  if (!source) {
    const heads = await Promise.all(
      runs.map((run) =>
        readPage(run.select(['id', isQueue ? 'taskDueAt' : 'submittedAt']), {
          ...paging,
          limit: limit + 1,
        }),
      ),
    );
    const ids = heads.flatMap(({ items }) => items.map(({ id }) => id));
    if (ids.length === 0) return { items: [], nextCursor: null };
    source = db.selectFrom('bookings').where('id', 'in', ids);
  }
  const page = await readPage(source.select(listColumns), paging);
  return mapPage(page, (row) => presentBooking(services, row));
}

const unsearched: Match = { where: (eb) => eb.and([]), isIndexed: false };

/** What is typed may be a code, an amount, a name or a phone, and is tried as each. */
async function search(db: Database, typed: string): Promise<Match[]> {
  const matches = await matchCustomers(db, typed);
  const code = readOrderCode(typed);
  if (code) matches.push({ where: (eb) => eb('code', '=', code), isIndexed: true });
  const amount = parseRupiah(typed);
  if (amount.ok)
    matches.push({ where: (eb) => eb('totalIdr', '=', amount.value), isIndexed: true });
  return matches;
}

/** The filters as alternatives, each a list of conditions. One, where another index leads the way. */
function filtersOf({ status, view, task }: Query, now: number, isLed: boolean): Condition[][] {
  let statuses: readonly BookingStatus[] | undefined = status && [status];
  if (view === 'active') statuses = liveStatuses.filter((live) => !status || live === status);
  if (statuses?.length === 0) return [];

  const queues: Condition[] = task
    ? taskRanges(task, now).map((range) => inRange(range, isLed))
    : [];
  if (!task && view === 'needsAction')
    queues.push((eb) => eb(column('taskDueAt', isLed), '<=', now));

  if (queues.length === 0 && !isLed) return statuses?.map((each) => [hasStatus(each)]) ?? [[]];
  const inStatus: Condition[] = statuses
    ? [(eb) => eb(column('status', true), 'in', statuses)]
    : [];
  return queues.length === 0 ? [inStatus] : queues.map((queue) => [queue, ...inStatus]);
}

/** Wrapping a column keeps a planner from leaving the index that is meant to lead. */
function column(name: 'status' | 'taskKind' | 'taskDueAt', isLed: boolean): RawBuilder<unknown> {
  return isLed ? sql`coalesce(${sql.ref(name)}, null)` : sql.ref(name);
}

function hasStatus(status: BookingStatus): Condition {
  return (eb) => eb('status', '=', status);
}

function inRange({ kind, dueAfter, dueBy }: TaskRange, isLed: boolean): Condition {
  return (eb) =>
    eb.and([
      eb(column('taskKind', isLed), '=', kind),
      eb.between(column('taskDueAt', isLed), dueAfter + 1, dueBy),
    ]);
}

export async function countBookings({ db, clock }: Services): Promise<BookingCounts> {
  // The order keeps PostgreSQL on the index, where it would otherwise scan for a common status.
  const count = (where: Condition, order: 'submittedAt' | 'taskDueAt'): RawBuilder<number> => {
    const rows = db.selectFrom('bookings').select(order).where(where).orderBy(order, 'desc');
    return sql`(select count(*) from ${rows.limit(limits.countedBookings)} as counted)`;
  };
  const statuses = bookingStatuses.filter((status) => status !== 'draft');
  const now = clock.now();

  const counts = await db
    .selectNoFrom([
      ...statuses.map((status) => count(hasStatus(status), 'submittedAt').as(status)),
      ...operatorTasks.map((task) => {
        const parts = taskRanges(task, now).map((range) =>
          count(inRange(range, false), 'taskDueAt'),
        );
        return sql<number>`${sql.join(parts, sql` + `)}`.as(task);
      }),
    ])
    .executeTakeFirstOrThrow();

  const pick = <Key extends keyof typeof counts>(keys: readonly Key[]): Record<Key, number> =>
    Object.fromEntries(
      keys.map((key) => [key, Math.min(counts[key], limits.countedBookings)]),
    ) as Record<Key, number>;
  return { statuses: pick(statuses), tasks: pick(operatorTasks) };
}
