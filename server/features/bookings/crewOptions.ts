import { sql } from 'kysely';

import { cityKey, lastWorkDay, type CrewOption, type Page } from '#contract';

import { notFound } from '../../basics/refusal';
import { jsonArrayFrom, mapPage, readPage } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import { matchesSearch } from '../catalogue';
import { visibleTo } from './conditions';

/** The trade's workers: the crew first, then those who are free, locals ahead, then the busy. */
export async function listCrewOptions(
  { db }: Services,
  { user, params, query }: Call<'listCrewOptions'>,
): Promise<Page<CrewOption>> {
  const booking = await db
    .selectFrom('bookings')
    .select(['id', 'tradeId', 'startDate', 'days', 'city', 'assignedWorkerIds'])
    .where('id', '=', params.id)
    .where(visibleTo(user))
    .executeTakeFirstOrThrow(notFound);
  const startDate = query.startDate ?? booking.startDate;

  const clashes = db
    .selectFrom('workerDays')
    .select('bookingId')
    .where('workerId', '=', sql.ref<string>('worker.id'))
    .where('day', '>=', startDate)
    .where('day', '<=', lastWorkDay({ startDate, days: booking.days }))
    .where('bookingId', '!=', booking.id);

  // The rank is 64-bit, like every number that a cursor can hold.
  const ranked = db
    .selectFrom('workers as worker')
    .select(['id', 'name', 'tradeId', 'phone', 'city', 'active', 'key'])
    .select((eb) =>
      eb
        .case()
        .when(eb.or(booking.assignedWorkerIds.map((id) => eb('id', '=', id))))
        .then(sql<number>`cast(0 as bigint)`)
        .when(eb.exists(clashes))
        .then(sql.lit(3))
        .when('city', '=', booking.city ?? '')
        .then(sql.lit(1))
        .else(sql.lit(2))
        .end()
        .as('rank'),
    )
    .where('tradeId', '=', booking.tradeId)
    .where('active', '=', true)
    .where(matchesSearch(query.q));

  const busyWith = db
    .selectFrom('bookings')
    .select(['id', 'code', 'startDate', 'days'])
    .where('id', 'in', clashes)
    .orderBy('startDate');

  const page = await readPage(
    db.selectFrom(ranked.as('worker')).selectAll().select(jsonArrayFrom(busyWith).as('busyWith')),
    { ...query, by: { rank: 'integer', key: 'text' }, direction: 'asc' },
  );
  return mapPage(page, ({ key: _key, rank: _rank, ...worker }) => ({
    ...worker,
    busyWith: worker.busyWith.map((other) => ({ ...other, endDate: lastWorkDay(other) })),
    isFromAnotherCity: cityKey(worker.city) !== cityKey(booking.city ?? ''),
  }));
}
