import { sql, type JSONColumnType } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createLog } from '../basics/log';
import { createStorage, serverForTest } from '../testing';
import {
  emptyJournal,
  isOneOf,
  isUniqueViolation,
  jsonArrayFrom,
  migrate,
  openDatabase,
  ping,
  precompiled,
  type Slots,
  schemaVersion,
  startsWith,
} from '.';
import { column } from './dialect';

type Samples = {
  samples: { id: string; amount: number; isOn: boolean; extra: JSONColumnType<{ list: number[] }> };
};

async function withSamples(...ids: string[]) {
  const db = (await serverForTest()).services.db.withTables<Samples>();
  await db.schema
    .createTable('samples')
    .addColumn('id', column.text, (it) => it.primaryKey())
    .addColumn('amount', column.integer)
    .addColumn('isOn', column.boolean)
    .addColumn('extra', column.json)
    .execute();
  const insert = (id: string) =>
    db
      .insertInto('samples')
      .values({ id, amount: 2_500_000_000, isOn: true, extra: '{"list":[1]}' })
      .returningAll()
      .executeTakeFirstOrThrow();
  for (const id of ids) await insert(id);
  return { db, insert };
}

describe('either database', () => {
  it('gives back large amounts, booleans and JSON as they were written', async () => {
    const { db, insert } = await withSamples();
    const row = { id: 'a', amount: 2_500_000_000, isOn: true, extra: { list: [1] } };
    expect(await insert('a')).toEqual(row);
    const query = db.selectFrom('samples').selectAll().where('isOn', '=', true);
    expect(await query.forUpdate().skipLocked().execute()).toEqual([row]);
  });

  it('gives counts and sums as numbers, and a subquery as an array', async () => {
    const { db } = await withSamples('a', 'b');
    const ids = db.selectFrom('samples').select('id').orderBy('id', 'desc');
    const totals = db
      .selectFrom('samples')
      .select(({ fn }) => [fn.countAll().as('count'), fn.sum('amount').as('sum')])
      .select([jsonArrayFrom(ids).as('all'), jsonArrayFrom(ids.limit(0)).as('none')]);
    expect(await totals.execute()).toEqual([
      { count: 2, sum: 5_000_000_000, all: [{ id: 'b' }, { id: 'a' }], none: [] },
    ]);
  });

  it('gives each of many prepared reads its own answer or failure, and a transaction its own writes', async () => {
    const ids = Array.from({ length: 50 }, (_, index) => `row${index}`);
    const { db: samples } = await withSamples(...ids);
    const db = samples as never;
    const find = precompiled((within, { id, json }: Slots<{ id: string; json: string }>) =>
      within
        .withTables<Samples>()
        .selectFrom('samples')
        .select(['id', 'amount', 'isOn', 'extra'])
        .where('id', '=', id)
        .where(isOneOf('id', json)),
    );
    const row = (id: string) => ({ id, amount: 2_500_000_000, isOn: true, extra: { list: [1] } });

    const answers = await Promise.all(
      ids.map((id, index) =>
        find(db, { id, json: index % 7 ? JSON.stringify([id]) : '[' }).catch(() => 'failed'),
      ),
    );
    expect(answers).toEqual(ids.map((id, index) => (index % 7 ? [row(id)] : 'failed')));

    await samples.transaction().execute(async (trx) => {
      await trx.deleteFrom('samples').execute();
      expect(await find(trx as never, { id: 'row1', json: '["row1"]' })).toEqual([]);
    });
  });

  it('sorts text and matches prefixes byte by byte', async () => {
    const { db } = await withSamples('aé', 'ab', 'a z', 'aB', 'b');
    const rows = db.selectFrom('samples').select('id').where(startsWith('id', 'a')).orderBy('id');
    expect((await rows.execute()).map(({ id }) => id)).toEqual(['a z', 'aB', 'ab', 'aé']);
  });

  it('empties its journal without disturbing a backup that is reading', async () => {
    const { services, storage } = await serverForTest();
    const backup = openDatabase(storage.database, createLog('silent'));
    const reading = backup
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read');
    const seen = await reading
      .execute(async (trx) => {
        await ping(trx);
        await services.db
          .insertInto('housekeeping')
          .values({ chore: 'late', nextRunAt: 0 })
          .execute();
        await emptyJournal(services.db);
        return trx.selectFrom('housekeeping').selectAll().execute();
      })
      .finally(() => backup.destroy());
    expect(seen).toEqual([]);
  });

  it('reports a repeated key as such', async () => {
    const { insert } = await withSamples('a');
    expect(await insert('a').catch(isUniqueViolation)).toBe(true);
  });
});

describe('starting', () => {
  it('migrates once when several connections try together', async () => {
    const storage = await createStorage('template0');
    onTestFinished(storage.remove);
    const open = () => openDatabase(storage.database, createLog('silent'));
    const db = open();
    // SQLite waits for a lock by blocking the thread, so within one process it must share a connection.
    const others = storage.database.kind === 'postgres' ? [open(), open()] : [db, db];
    onTestFinished(
      async () => void (await Promise.all([...new Set([db, ...others])].map((it) => it.destroy()))),
    );

    await Promise.all([db, ...others].map((it) => it.transaction().execute(migrate)));
    expect((await sql`select version from migrations`.execute(db)).rows).toHaveLength(
      schemaVersion,
    );
  });

  it('refuses a database that a newer program has migrated', async () => {
    const { services, storage } = await serverForTest();
    await sql`insert into migrations values (${schemaVersion + 1})`.execute(services.db);
    await expect(serverForTest({ storage })).rejects.toThrow('Install the newer program');
  });
});
