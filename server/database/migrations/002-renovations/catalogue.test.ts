import { randomUUID } from 'node:crypto';

import type { Kysely } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { searchIndexOf } from '#contract';

import { createLog } from '../../../basics/log';
import { searchEntryOf } from '../../../features/bookings/customerSearch';
import { createStorage, serverForTest } from '../../../testing';
import { migrate, openDatabase } from '../..';

// Keys and search texts are written out as the first release made them.
const material = (name: string, key: string, active = true) => ({
  id: randomUUID(),
  name,
  unit: 'dus',
  priceIdr: 50_000,
  active,
  key: `${key} dus`,
  searchText: `${name.toLowerCase()} dus`,
});
const person = (name: string, role: string, phone: string) => ({
  id: randomUUID(),
  name,
  foldedName: name.toLowerCase(),
  role,
  phone,
  language: 'id',
  notificationsEnabled: true,
  active: true,
  createdAt: 0,
});

it('finds what the first release stored by the new fold, and keeps names that now collide', async () => {
  const withdrawn = material('Keramik 3x4', 'keramik3x4', false);
  const onSale = material('Keramik 3×4', 'keramik3×4');
  // Its words meet every spelling rule.
  const plywood = {
    ...material('Tripleks paralon sekrup keran plafond list alumunium', 'tripleks'),
    nameEn: 'A thin hollow triplex box, shower valve, gypsum closet',
  };
  const customer = person('Si\u200Bti', 'customer', '+6281234567890');
  const bekasi = { name: 'Bekasi\u200B', key: 'bekasi\u200B', searchText: 'bekasi\u200B' };
  const place = { active: true, lat: -6.2, lng: 107, timeZone: 'Asia/Jakarta' };
  const stored = {
    materials: [withdrawn, onSale, material('Cat ÉPOXY', 'catépoxy'), plywood],
    cities: [{ id: randomUUID(), ...bekasi, ...place }],
    users: [customer, person('André', 'consultant', '+6281234567891')],
    customerTerms: [
      { customerId: customer.id, term: 'si', searchText: ' si ti 81234567890', latestAt: 7 },
    ],
  };
  const storage = await createStorage('template0');
  onTestFinished(storage.remove);
  const old = openDatabase(storage.database, createLog('silent'));
  await old.transaction().execute((trx) => migrate(trx, 1));
  for (const [table, rows] of Object.entries(stored)) {
    await (old as unknown as Kysely<Record<string, object>>)
      .insertInto(table)
      .values(rows)
      .execute();
  }
  await old.destroy();

  const server = await serverForTest({ storage });
  const operator = await server.signIn('operator');
  const found = async (q: string) =>
    (await operator.call('listMaterials', { query: { q, includeInactive: true } })).items;
  expect(await found('epoxy')).toMatchObject([{ name: 'Cat ÉPOXY' }]);
  expect(await found('kran gipsum')).toMatchObject([{ id: plywood.id, photoUrl: null }]);
  const inEnglish = await operator.call('listMaterials', { query: { language: 'en' } });
  expect(inEnglish.items.map(({ name }) => name)).toEqual([plywood.name, 'Cat ÉPOXY', onSale.name]);
  const indexed = server.services.db.selectFrom('materials').select(['searchText', 'searchWords']);
  expect(await indexed.where('id', '=', plywood.id).executeTakeFirst()).toEqual(
    searchIndexOf(plywood.name, plywood.nameEn, plywood.unit),
  );
  expect((await operator.call('listStaff', { query: { q: 'andre' } })).items).toHaveLength(1);
  const body = { name: 'Bekasi', lat: -6.2, lng: 107, timeZone: 'Asia/Jakarta' } as const;
  expect(await operator.refusal('createCity', { body })).toMatchObject({ code: 'NAME_IN_USE' });
  const terms = await server.services.db.selectFrom('customerTerms').selectAll().execute();
  const entry = searchEntryOf(customer).terms.map((term) => ({ ...term, latestAt: 7 }));
  expect(new Set(terms)).toEqual(new Set(entry));

  await operator.call('updateMaterial', { params: { id: withdrawn.id }, body: { priceIdr: 1 } });
  const bytes = Buffer.from('Nama;Satuan;Harga\nKeramik 3 x 4;dus;60000\nCat ÉPOXY;dus;50000');
  const file = { name: 'harga.csv', bytes };
  const { rows } = await operator.call('importPriceList', { file, query: { apply: true } });
  expect(rows).toMatchObject([{ change: 'changed' }, { change: 'same' }]);
  expect(await found('3x4')).toMatchObject([
    { id: onSale.id, priceIdr: 60_000 },
    { id: withdrawn.id, priceIdr: 1 },
  ]);
});
