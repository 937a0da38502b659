import {
  cityKey,
  type BookingReference,
  type City,
  type Material,
  type PremiumPackage,
  type Trade,
  type Worker,
} from '#contract';

import { invalidInput, Refusal } from '../../basics/refusal';
import type { Tx } from '../../services/transact';
import type { Kind } from './entries';
import { keyOf, materialKey } from './keys';
import { searchTextOf } from './search';

function ownFields<Stored extends { key: string; searchText: string }>(
  row: Stored,
): Omit<Stored, 'key' | 'searchText'> {
  const { key: _key, searchText: _searchText, ...fields } = row;
  return fields;
}

export const trades: Kind<'trades', Trade> = {
  table: 'trades',
  toRow: (trade) => ({
    ...trade,
    normTrades: JSON.stringify(trade.normTrades),
    key: keyOf(trade.name),
    searchText: searchTextOf(trade.name, trade.nameEn),
  }),
  toEntry: ownFields,
  /** Takes its norm trades over from whichever trades had them. */
  async beforeSave({ db }, trade) {
    if (trade.normTrades.length === 0) return;
    const others = db.selectFrom('trades').select(['id', 'normTrades']).where('id', '!=', trade.id);
    for (const { id, normTrades } of await others.execute()) {
      const kept = normTrades.filter((normTrade) => !trade.normTrades.includes(normTrade));
      if (kept.length === normTrades.length) continue;
      await db
        .updateTable('trades')
        .set({ normTrades: JSON.stringify(kept) })
        .where('id', '=', id)
        .execute();
    }
  },
};

export const materials: Kind<'materials', Material> = {
  table: 'materials',
  toRow: ({ normLink, ...material }) => ({
    ...material,
    normMaterial: normLink?.normMaterial ?? null,
    unitHolds: normLink?.unitHolds ?? null,
    key: materialKey(material),
    searchText: searchTextOf(material.name, material.nameEn, material.unit),
  }),
  toEntry: ({ normMaterial, unitHolds, ...row }) => ({
    ...ownFields(row),
    normLink: normMaterial && unitHolds ? { normMaterial, unitHolds } : null,
  }),
  /** Takes its norm material over from the previous default. */
  async beforeSave({ db }, { normLink }) {
    if (!normLink) return;
    await db
      .updateTable('materials')
      .set({ normMaterial: null, unitHolds: null })
      .where('normMaterial', '=', normLink.normMaterial)
      .execute();
  },
};

export const packages: Kind<'packages', PremiumPackage> = {
  table: 'packages',
  toRow: (offer) => ({
    ...offer,
    key: keyOf(offer.name),
    searchText: searchTextOf(offer.name, offer.nameEn),
  }),
  toEntry: ownFields,
};

export const cities: Kind<'cities', City> = {
  table: 'cities',
  toRow: (city) => ({
    ...city,
    key: keyOf(cityKey(city.name)),
    searchText: searchTextOf(city.name),
  }),
  toEntry: ownFields,
};

export type LiveBookingsOf = (tx: Tx, workerId: string) => Promise<BookingReference[]>;

export function workersWith(liveBookingsOf: LiveBookingsOf): Kind<'workers', Worker> {
  return {
    table: 'workers',
    toRow: (worker) => ({
      ...worker,
      // Two workers may well share a name.
      key: keyOf(worker.name, worker.phone),
      searchText: searchTextOf(
        worker.name,
        worker.city,
        worker.phone,
        worker.phone.replace('+62', '0'),
      ),
    }),
    toEntry: ownFields,
    async beforeSave(tx, worker, previous) {
      await tx.db
        .selectFrom('trades')
        .select('id')
        .where('id', '=', worker.tradeId)
        .executeTakeFirstOrThrow(() => invalidInput({ path: 'tradeId', issue: 'INVALID' }));

      if (!previous?.active || (worker.active && worker.tradeId === previous.tradeId)) return;
      // An assignment locks the worker's row too, so it is either seen here or sees this change.
      const bookings = await liveBookingsOf(tx, worker.id);
      if (bookings.length > 0) throw new Refusal('WORKER_ASSIGNED', { bookings });
    },
  };
}
