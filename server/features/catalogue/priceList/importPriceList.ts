import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { CompiledQuery } from 'kysely';

import type { PriceListImport } from '#contract';

import type { Database } from '../../../database';
import type { Services } from '../../../services';
import type { Call } from '../../../services/handlers';
import { changeCatalogue } from '../entries';
import { materials } from '../kinds';
import { readInThread } from './readInThread';
import type { ListedMaterial } from './rows';

const batchSize = 500;

/** Compares the file with the catalogue and, when asked, applies it whole or not at all. */
export async function importPriceList(
  services: Services,
  { user, file, body, query }: Call<'importPriceList'>,
): Promise<PriceListImport> {
  const { db } = services;
  const applied = query.apply ?? false;
  const { materials: listed, ...report } = await readInThread({ bytes: file.bytes, choices: body });

  // SQLite has one connection, so all that can be done before the transaction is done here.
  const rows: PriceListImport['rows'] = [];
  const writes: CompiledQuery[] = [];
  for (let start = 0; start < listed.length; start += batchSize) {
    const batch = listed.slice(start, start + batchSize);
    const prices = await currentPrices(db, batch);
    rows.push(...batch.map((material) => compare(material, prices.get(material.key))));
    const differing = batch.filter((material) => prices.get(material.key) !== material.priceIdr);
    if (applied && differing.length > 0) writes.push(upsertOf(db, differing));
    await letOthersRun();
  }

  if (writes.length > 0) {
    await changeCatalogue(services, user, async (tx) => {
      for (const write of writes) await tx.db.executeQuery(write);
    });
  }
  return { rows, ...report, applied };
}

async function currentPrices(db: Database, batch: ListedMaterial[]): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('materials')
    .select(['key', 'priceIdr'])
    .where(
      'key',
      'in',
      batch.map((material) => material.key),
    )
    .execute();
  return new Map(rows.map((row) => [row.key, row.priceIdr]));
}

function compare(
  { line, name, unit, priceIdr }: ListedMaterial,
  previous: number | undefined,
): PriceListImport['rows'][number] {
  const change = previous === undefined ? 'new' : previous === priceIdr ? 'same' : 'changed';
  return { line, name, unit, priceIdr, change, previousPriceIdr: previous ?? null };
}

/** A known material takes only the price: its spelling, links and state are the operator's. */
function upsertOf(db: Database, batch: ListedMaterial[]): CompiledQuery {
  const blank = { nameEn: null, category: null, normLink: null, active: true };
  return db
    .insertInto('materials')
    .values(
      batch.map(({ name, unit, priceIdr }) =>
        materials.toRow({ id: randomUUID(), name, unit, priceIdr, ...blank }),
      ),
    )
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ priceIdr: eb.ref('excluded.priceIdr') })),
    )
    .compile();
}
