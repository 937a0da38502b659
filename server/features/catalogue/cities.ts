import type { Expression, SqlBool } from 'kysely';

import { cityCentre, cityKey, findCity, liveStatuses, searchTextOf, type City } from '#contract';

import { invalidInput } from '../../basics/refusal';
import { isOneOf, type Database } from '../../database';
import type { Tx } from '../../services/transact';
import type { Kind } from './entries';
import { keyOf } from './keys';
import { ownFields, workerSearchText } from './kinds';

export const cities: Kind<'cities', City> = {
  table: 'cities',
  toRow: (city) => ({
    ...city,
    key: keyOf(cityKey(city.name)),
    searchText: searchTextOf(city.name),
  }),
  toEntry: ownFields,
  async beforeSave(tx, city, previous) {
    const hasMoved = city.lat !== previous?.lat || city.lng !== previous.lng;
    if (hasMoved && !cityCentre.safeParse(city).success) {
      throw invalidInput({ path: 'lat', issue: 'OUTSIDE_INDONESIA' });
    }
    if (!previous || previous.name === city.name) return;
    // An upgrade may have left a second city of the old name, which then keeps its people.
    const servedAs = (await findServedCity(tx.db, previous.name)) ?? previous;
    if (servedAs.id !== city.id) return;
    await moveOpenBookings(tx, previous.name, city.name);
    await moveWorkers(tx, previous.name, city.name);
    await moveAddresses(tx, previous.name, city.name);
  },
};

/** By the same rule as the app, so that the two agree on what is served. */
export async function findServedCity(db: Database, typedName: string): Promise<City | undefined> {
  const served = db.selectFrom('cities').selectAll().where('active', '=', true).orderBy('key');
  const row = findCity(await served.execute(), typedName);
  return row && cities.toEntry(row);
}

/** The rows that name a city, however each spells it. */
async function inCity(
  db: Database,
  table: 'addresses' | 'workers',
  name: string,
): Promise<Expression<SqlBool>> {
  const rows = await db.selectFrom(table).select('city').distinct().execute();
  const spellings = rows.map(({ city }) => city).filter((city) => cityKey(city) === cityKey(name));
  return isOneOf('city', spellings);
}

async function moveAddresses(tx: Tx, from: string, to: string): Promise<void> {
  await tx.db
    .updateTable('addresses')
    .set({ city: to })
    .where(await inCity(tx.db, 'addresses', from))
    .execute();
  tx.emit({ roles: ['customer'] }, 'addresses:changed', {});
}

/** So that its workers stay local to them. The address on a booking stays as it was written. */
async function moveOpenBookings(tx: Tx, from: string, to: string): Promise<void> {
  const open = await tx.db
    .selectFrom('bookings')
    .select(['id', 'customerId'])
    .where('status', 'in', liveStatuses)
    .where('city', '=', from)
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const { id, customerId } of open) {
    await tx.db.updateTable('bookings').set({ city: to }).where('id', '=', id).execute();
    tx.emit({ userIds: [customerId], roles: ['operator'] }, 'booking:changed', { id });
  }
}

async function moveWorkers({ db }: Tx, from: string, to: string): Promise<void> {
  const workers = await db
    .selectFrom('workers')
    .selectAll()
    .where(await inCity(db, 'workers', from))
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const worker of workers) {
    await db
      .updateTable('workers')
      .set({ city: to, searchText: workerSearchText({ ...worker, city: to }) })
      .where('id', '=', worker.id)
      .execute();
  }
}
