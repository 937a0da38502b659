import {
  searchTextOf,
  type BookingReference,
  type Language,
  type PremiumPackage,
  type Trade,
  type Worker,
} from '#contract';

import { invalidInput, Refusal } from '../../basics/refusal';
import type { Tx } from '../../services/transact';
import type { Kind, SortColumns } from './entries';
import { englishKey, keyOf } from './keys';
import { unplaced } from './tradeOrder';

type Derived = 'key' | 'keyEn' | 'searchText';

export function ownFields<Stored extends { key: string; keyEn?: string; searchText: string }>(
  row: Stored,
): Omit<Stored, Derived> {
  const { key: _key, keyEn: _keyEn, searchText: _searchText, ...fields } = row;
  return fields;
}

export function byShownName(language?: Language): SortColumns {
  return language === 'en' ? { keyEn: 'text', id: 'text' } : { key: 'text' };
}

export const trades: Kind<'trades', Trade> = {
  table: 'trades',
  defaults: { nameEn: null, icon: 'hammer-wrench', normTrades: [], position: unplaced },
  order: (language) => ({ position: 'integer', ...byShownName(language) }),
  toRow: (trade) => ({
    ...trade,
    normTrades: JSON.stringify(trade.normTrades),
    key: keyOf(trade.name),
    keyEn: englishKey(trade),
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

export const packages: Kind<'packages', PremiumPackage> = {
  table: 'packages',
  defaults: { nameEn: null, descriptionEn: null, warrantyDays: 0, dailyReports: false },
  order: byShownName,
  toRow: (offer) => ({
    ...offer,
    key: keyOf(offer.name),
    keyEn: englishKey(offer),
    searchText: searchTextOf(offer.name, offer.nameEn),
  }),
  toEntry: ownFields,
};

export type LiveBookingsOf = (tx: Tx, workerId: string) => Promise<BookingReference[]>;

export function workerSearchText({ name, city, phone }: Worker): string {
  return searchTextOf(name, city, phone, phone.replace('+62', '0'));
}

export function workersWith(liveBookingsOf: LiveBookingsOf): Kind<'workers', Worker> {
  return {
    table: 'workers',
    toRow: (worker) => ({
      ...worker,
      // Two workers may well share a name.
      key: keyOf(worker.name, worker.phone),
      searchText: workerSearchText(worker),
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
