import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';

import { keepPrepared } from './preparing';
import type { Database } from './tables';

/** A query's arguments while it is being built, before they have values. */
export type Slots<Args> = { [Name in keyof Args]: Expression<Args[Name]> };

/** For the parts that precompiled and ordinary queries share. */
export type OrSlot<Value> = Value | Expression<Value>;

class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the busiest queries, where building and planning cost more than running. The SQL is built once
 * for each database, so `build` cannot depend on values and every call must name the same arguments.
 * Name the columns too: PostgreSQL refuses a prepared `select *` once a migration has added one.
 */
export function precompiled<Args extends object, Row>(
  build: (db: Database, slots: Slots<Args>) => Compilable<Row>,
): (db: Database, args: Args) => Promise<Row[]> {
  const compiled = new WeakMap<object, CompiledQuery<Row>>();

  function compile(db: Database, args: Args): CompiledQuery<Row> {
    const slots = Object.keys(args).map((name) => [name, sql.val(new Slot(name))]);
    const query = build(db, Object.fromEntries(slots) as Slots<Args>).compile();
    keepPrepared(query);
    return query;
  }

  return async (db, args) => {
    // A database and its transactions share one adapter.
    const { adapter } = db.getExecutor();
    const query = compiled.get(adapter) ?? compile(db, args);
    compiled.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
