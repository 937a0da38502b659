import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { migrate, openDatabase } from '../..';
import { createLog } from '../../../basics/log';
import { createStorage } from '../../../testing';
import type { Untyped } from '../migration';
import { upgradeAddresses } from './addresses';

const pins = {
  atBekasiCentre: { lat: -6.2349, lng: 106.9896 },
  atDefaultCentre: { lat: -6.1754, lng: 106.8272 },
  placed: { lat: -6.23491, lng: 106.9896 },
};

it("counts 0.1's pins as placed unless they are at a centre, in addresses and in orders", async () => {
  const storage = await createStorage('template0');
  const db = openDatabase(storage.database, createLog('silent'));
  onTestFinished(() => db.destroy().then(storage.remove));

  await db.transaction().execute(async (trx) => {
    await migrate(trx, 1);
    const tables = await trx.introspection.getTables();
    /** Fills the required columns that do not matter here. */
    async function insert(table: string, given: object) {
      const required = tables
        .find(({ name }) => name === table)!
        .columns.filter((one) => !one.isNullable);
      const row = { ...Object.fromEntries(required.map(({ name }) => [name, '0'])), ...given };
      const names = sql.join(Object.keys(row).map((name) => sql.id(name)));
      await sql`insert into ${sql.id(table)} (${names}) values (${sql.join(Object.values(row))})`.execute(
        trx,
      );
    }

    await insert('users', { id: 'her' });
    await insert('cities', pins.atBekasiCentre);
    await insert('bookings', { id: 'without', code: 'without' });
    for (const [id, pin] of Object.entries(pins)) {
      await insert('addresses', { id, userId: 'her', ...pin });
      await insert('bookings', {
        id,
        code: id,
        address: JSON.stringify({ line: 'Jl. Mawar', ...pin }),
      });
    }
    await upgradeAddresses(trx as unknown as Untyped);
  });

  const addresses = await db.selectFrom('addresses').select('pinPlaced').orderBy('id').execute();
  expect(addresses.map(({ pinPlaced }) => pinPlaced)).toEqual([false, false, true]);
  const bookings = await db.selectFrom('bookings').select('address').orderBy('id').execute();
  expect(bookings.map(({ address }) => address)).toEqual([
    { line: 'Jl. Mawar', ...pins.atBekasiCentre, pinPlaced: false },
    { line: 'Jl. Mawar', ...pins.atDefaultCentre, pinPlaced: false },
    { line: 'Jl. Mawar', ...pins.placed, pinPlaced: true },
    null,
  ]);
});
