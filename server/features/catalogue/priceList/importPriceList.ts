import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { sql, type CompiledQuery } from 'kysely';

import type { PriceListImport } from '#contract';

import type { Database } from '../../../database';
import type { Services } from '../../../services';
import type { Call } from '../../../services/handlers';
import { changeCatalogue } from '../entries';
import { materialRow } from '../materials';
import { matchMaterials, type KnownMaterial } from './matching';
import { readInThread } from './readInThread';
import type { ListedMaterial } from './rows';

type ComparedRow = PriceListImport['rows'][number];

const batchSize = 500;

/** Compares the file with the catalogue and, when asked, applies it whole or not at all. */
export async function importPriceList(
  services: Services,
  { user, file, body, query }: Call<'importPriceList'>,
): Promise<PriceListImport> {
  const { db } = services;
  const applied = query.apply ?? false;
  const { materials: listed, ...report } = await readInThread({ bytes: file.bytes, choices: body });
  const known = await matchMaterials(db, listed);
  const leftOut = new Map(body.sheets?.map(({ index, leaveOut }) => [index, new Set(leaveOut)]));
  const isLeftOut = ({ sheetIndex, line }: ListedMaterial): boolean =>
    leftOut.get(sheetIndex)?.has(line) ?? false;
  const rows = listed.map((row) => ({
    ...compare(row, known.get(row)),
    isLeftOut: isLeftOut(row),
  }));

  // SQLite has one connection, so all that can be done before the transaction is done here.
  const wanted = applied ? listed.filter((row) => !isLeftOut(row)) : [];
  const writes: CompiledQuery[] = [];
  for (let start = 0; start < wanted.length; start += batchSize) {
    const batch = wanted.slice(start, start + batchSize);
    const added = batch.filter((row) => !known.has(row));
    const repriced = batch.flatMap((row) => {
      const { id, priceIdr } = known.get(row) ?? {};
      return id && priceIdr !== row.priceIdr ? [{ id, priceIdr: row.priceIdr }] : [];
    });
    if (added.length > 0) writes.push(insertOf(db, added));
    if (repriced.length > 0) writes.push(repricingOf(db, repriced));
    await letOthersRun();
  }

  if (writes.length > 0) {
    await changeCatalogue(services, user, async (tx) => {
      for (const write of writes) await tx.db.executeQuery(write);
    });
  }
  return { rows, ...report, applied };
}

function compare(
  { key, bareKey: _bareKey, ...row }: ListedMaterial,
  known: KnownMaterial | undefined,
): Omit<ComparedRow, 'isLeftOut'> {
  if (!known) {
    return { ...row, change: 'new', previousPriceIdr: null, isLargeMove: false, knownAs: null };
  }
  return {
    ...row,
    change: known.priceIdr === row.priceIdr ? 'same' : 'changed',
    previousPriceIdr: known.priceIdr,
    isLargeMove: Math.abs(row.priceIdr - known.priceIdr) > known.priceIdr / 2,
    knownAs: known.key === key ? null : { name: known.name, unit: known.unit },
  };
}

/** One that a colleague has added meanwhile takes the price. */
function insertOf(db: Database, batch: ListedMaterial[]): CompiledQuery {
  const blank = { nameEn: null, normLink: null, photoUrl: null, active: true };
  return db
    .insertInto('materials')
    .values(
      batch.map(({ name, unit, priceIdr, category }) =>
        materialRow({ id: randomUUID(), name, unit, priceIdr, category, ...blank }),
      ),
    )
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ priceIdr: eb.ref('excluded.priceIdr') })),
    )
    .compile();
}

/** A known material takes only the price: its spelling, links and state are the operator's. */
function repricingOf(db: Database, batch: { id: string; priceIdr: number }[]): CompiledQuery {
  const prices = batch.map(({ id, priceIdr }) => sql`(${id}, ${sql.lit(priceIdr)})`);
  return sql`
    with "listed" ("id", "priceIdr") as (values ${sql.join(prices)})
    update "materials" set "priceIdr" = "listed"."priceIdr"
    from "listed" where "listed"."id" = "materials"."id"
  `.compile(db);
}
