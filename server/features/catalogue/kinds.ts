import {
  type BookingReference,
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

export function ownFields<Stored extends { key: string; searchText: string }>(
  row: Stored,
): Omit<Stored, 'key' | 'searchText'> {
  const { key: _key, searchText: _searchText, ...fields } = row;
  return fields;
}

export const trades: Kind<'trades', Trade> = {
  table: 'trades',
  defaults: { nameEn: null, icon: 'hammer-wrench', normTrades: [] },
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
  defaults: { nameEn: null, category: null, normLink: null },
  toRow: ({ normLink, ...material }) => ({
    ...material,
    normMaterial: normLink?.normMaterial ?? null,
    unitHolds: normLink?.unitHolds ?? null,
    key: materialKey(material),
    searchText: searchTextOf(material.name, material.nameEn, material.unit),
  }),
  toEntry: ({ normMaterial, unitHolds, formerKeys: _formerKeys, ...row }) => ({
    ...ownFields(row),
    normLink: normMaterial && unitHolds ? { normMaterial, unitHolds } : null,
  }),
  async beforeSave({ db }, material, previous) {
    if (previous && materialKey(previous) !== materialKey(material)) {
      await rememberKey(db, previous);
    }
    const { normLink } = material;
    if (!normLink) return;
    // It takes its norm material over from the previous default.
    await db
      .updateTable('materials')
      .set({ normMaterial: null, unitHolds: null })
      .where('normMaterial', '=', normLink.normMaterial)
      .execute();
  },
};

async function rememberKey(db: Tx['db'], material: Material): Promise<void> {
  const { formerKeys } = await db
    .selectFrom('materials')
    .select('formerKeys')
    .where('id', '=', material.id)
    .executeTakeFirstOrThrow();
  const keys = new Set(formerKeys).add(materialKey(material));
  await db
    .updateTable('materials')
    .set({ formerKeys: JSON.stringify([...keys]) })
    .where('id', '=', material.id)
    .execute();
}

export const packages: Kind<'packages', PremiumPackage> = {
  table: 'packages',
  defaults: { nameEn: null, descriptionEn: null, warrantyDays: 0, dailyReports: false },
  toRow: (offer) => ({
    ...offer,
    key: keyOf(offer.name),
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
