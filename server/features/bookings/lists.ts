import type { SelectQueryBuilder } from 'kysely';

import { liveStatuses, parseRupiah, type Booking, type CheckedOf, type Page } from '#contract';

import {
  cutPage,
  inKeyOrder,
  lastKeysOf,
  mapPage,
  precompiled,
  readPage,
  type Database,
  type Slots,
  type Tables,
} from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import {
  allOf,
  always,
  hasStatus,
  inRange,
  unindexed,
  visibleTo,
  type Condition,
  type Viewer,
} from './conditions';
import { matchCustomers, type Match, type Newest } from './customerSearch';
import { readOrderCode } from './orderCode';
import { presentBooking } from './present';
import { listColumns, type ListRow } from './rows';
import { taskRanges } from './tasks';

type Query = CheckedOf<'listBookings', 'query'>;

const newestFirst = { by: { submittedAt: 'integer', id: 'text' }, direction: 'desc' } as const;
const longestWaitingFirst = { by: { taskDueAt: 'integer', id: 'text' }, direction: 'asc' } as const;

export async function listBookings(
  services: Services,
  call: Call<'listBookings'>,
): Promise<Page<Booking>> {
  const { limit, ...narrowing } = call.query;
  const isOrdersScreen = call.user.role === 'customer' && Object.keys(narrowing).length === 0;
  const page = isOrdersScreen
    ? await readLatest(services.db, call.user.id, limit)
    : await readRuns(services, call);
  return mapPage(page, (row) => presentBooking(services, row));
}

function submittedTo(db: Database, viewer: Viewer): SelectQueryBuilder<Tables, 'bookings', object> {
  const submitted = db.selectFrom('bookings').where('submittedAt', 'is not', null);
  return viewer.role === 'customer' ? submitted.where(visibleTo(viewer)) : submitted;
}

const findLatest = precompiled((db, { id, count }: Slots<{ id: string; count: number }>) =>
  inKeyOrder(submittedTo(db, { role: 'customer', id }), newestFirst)
    .select(listColumns)
    .limit(count),
);

/** A customer's first page, which is read far more often than any other. */
async function readLatest(db: Database, id: string, limit: number): Promise<Page<ListRow>> {
  return cutPage(await findLatest(db, { id, count: limit + 1 }), { ...newestFirst, limit });
}

/**
 * A list is read as one or more runs, each an unbroken stretch of one index. With several, the head
 * of each is read and the page is cut from those, so no page costs more as the history grows.
 */
async function readRuns(
  { db, clock }: Services,
  { user, query }: Call<'listBookings'>,
): Promise<Page<ListRow>> {
  const isOwn = user.role === 'customer';
  const isQueue = query.view === 'needsAction' || query.task !== undefined;
  const { limit, cursor } = query;
  const paging = { ...(isQueue ? longestWaitingFirst : newestFirst), limit, cursor };

  const visible = submittedTo(db, user);
  const newest =
    isOwn || isFiltered(query)
      ? undefined
      : { count: limit + 1, before: Number(lastKeysOf(paging)?.[0] ?? Infinity) };
  const matches = query.q
    ? await search(db, query.q, newest)
    : [{ where: always, isIndexed: false }];
  const runs = matches.flatMap((match) =>
    filtersOf(query, clock.now(), isOwn || match.isIndexed).map((filter) =>
      visible.where(allOf(isOwn && query.q ? unindexed(match.where) : match.where, filter)),
    ),
  );

  // A search goes by keys too, since it may sort many rows that the page will not show.
  let source = runs.length === 1 && !query.q ? runs[0] : undefined;
  if (!source) {
    const keys = ['id', isQueue ? 'taskDueAt' : 'submittedAt'] as const;
    const heads = await Promise.all(
      runs.map((run) => readPage(run.select(keys), { ...paging, limit: limit + 1 })),
    );
    const ids = heads.flatMap(({ items }) => items.map(({ id }) => id));
    if (ids.length === 0) return { items: [], nextCursor: null };
    source = db.selectFrom('bookings').where('id', 'in', ids);
  }
  return readPage(source.select(listColumns), paging);
}

/** What is typed may be a code, an amount, a name or a phone, and is tried as each. */
async function search(db: Database, typed: string, newest?: Newest): Promise<Match[]> {
  const matches = await matchCustomers(db, typed, newest);
  const code = readOrderCode(typed);
  if (code) matches.push({ where: (eb) => eb('code', '=', code), isIndexed: true });
  const amount = parseRupiah(typed);
  if (amount.ok)
    matches.push({ where: (eb) => eb('totalIdr', '=', amount.value), isIndexed: true });
  return matches;
}

function isFiltered({ status, view, task }: Query): boolean {
  return Boolean(status ?? view ?? task);
}

/** One filter for each run. Where a customer or a search leads, they are checked along its index. */
function filtersOf(query: Query, now: number, isLed: boolean): Condition[] {
  const { status, view, task } = query;
  let statuses = status ? [hasStatus(status)] : [always];
  if (view === 'active') {
    statuses = liveStatuses.filter((live) => !status || live === status).map(hasStatus);
  }
  let queues = [always];
  if (view === 'needsAction') queues = [(eb) => eb('taskDueAt', '<=', now)];
  if (task) queues = taskRanges(task, now).map(inRange);

  const filters = statuses.flatMap((first) => queues.map((second) => allOf(first, second)));
  if (!isLed || !isFiltered(query)) return filters;
  return [unindexed((eb) => eb.or(filters.map((filter) => filter(eb))))];
}
