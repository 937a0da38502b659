/** All that differs between SQLite and PostgreSQL. Queries elsewhere are written once, for both. */
import SQLite from 'better-sqlite3';
import {
  CompiledQuery,
  ExpressionWrapper,
  FunctionNode,
  PostgresDialect,
  PostgresQueryCompiler,
  sql,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Expression,
  type SelectModifierNode,
  type SelectQueryBuilder,
  type SqlBool,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { jsonArrayFrom as postgresJsonArray } from 'kysely/helpers/postgres';
import { jsonArrayFrom as sqliteJsonArray } from 'kysely/helpers/sqlite';
import { LRUCache } from 'lru-cache';
import pg from 'pg';

import { preparing } from './preparing';

import type { Database } from './tables';

/** How long a statement waits for another process that holds the file. */
export const sqliteWaitMs = 5_000;

const choice = 'byDialect';

/** SQL in two spellings. Each database's compiler keeps its own. */
export function byDialect<Value>(
  postgres: Expression<unknown>,
  sqlite: Expression<unknown>,
): ExpressionWrapper<unknown, never, Value> {
  return new ExpressionWrapper(
    FunctionNode.create(choice, [postgres.toOperationNode(), sqlite.toOperationNode()]),
  );
}

export const column = {
  /** Compared byte by byte, so both databases sort alike. Ids and calendar dates are text too. */
  text: byDialect(sql`text collate "C"`, sql`text`),
  /** 64 bits: counts, amounts, and instants as epoch milliseconds. */
  integer: byDialect(sql`bigint`, sql`integer`),
  real: sql`double precision`,
  boolean: sql`boolean`,
  /** Written as a JSON string, read back parsed. */
  json: byDialect(sql`json`, sql`json_text`),
};

type Flat<Row> = { [Key in keyof Row]: Row[Key] extends boolean ? SqlBool : Row[Key] };

/** A subquery's rows as one column. Name each selected column; none of them may hold JSON. */
export function jsonArrayFrom<Db, Table extends keyof Db, Row>(
  rows: SelectQueryBuilder<Db, Table, Row>,
): ExpressionWrapper<unknown, never, Flat<Row>[]> {
  // No table holds a blob, so on SQLite a blob marks a result that has to be parsed.
  return byDialect(postgresJsonArray(rows), sql`cast(${sqliteJsonArray(rows)} as blob)`);
}

/** The column holds one of these strings, or of those in a JSON array, which its index then finds one by one. */
export function isOneOf(
  column: string,
  strings: string[] | Expression<unknown>,
): Expression<SqlBool> {
  const jsonArray = Array.isArray(strings) ? JSON.stringify(strings) : strings;
  // With `in`, PostgreSQL would expect a hundred strings and read the whole table instead.
  return byDialect(
    sql`${sql.ref(column)} = any(array(select json_array_elements_text(${jsonArray})))`,
    sql`${sql.ref(column)} in (select value from json_each(${jsonArray}))`,
  );
}

/** Waits for a lock that lasts until the transaction ends. SQLite has one writer as it is. */
export function namedLock(name: string | Expression<string>): Expression<unknown> {
  return byDialect(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`, sql`1`);
}

/**
 * SQLite's write-ahead log keeps old copies of erased rows until it is emptied. This gives way at
 * once to a backup that is reading, and housekeeping tries again.
 */
export async function emptyJournal(db: Database): Promise<void> {
  await db.connection().execute(async (held) => {
    const run = (pragma: string): Promise<unknown> =>
      sql`${byDialect(sql`select 1`, sql.raw(`pragma ${pragma}`))}`.execute(held);
    await run('busy_timeout = 0');
    await run('wal_checkpoint(truncate)').finally(() => run(`busy_timeout = ${sqliteWaitMs}`));
  });
}

function failsWith(codes: RegExp): (error: unknown) => boolean {
  return (error) =>
    (error instanceof pg.DatabaseError || error instanceof SQLite.SqliteError) &&
    codes.test(error.code ?? '');
}

export const isDatabaseError = failsWith(/./);
export const isUniqueViolation = failsWith(/^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/);
export const isForeignKeyViolation = failsWith(/^(23503|SQLITE_CONSTRAINT_FOREIGNKEY)$/);
export const isDeadlock = failsWith(/^40P01$/);

const reportsOutage = failsWith(/^(08|53|57P|58|25006|SQLITE_(FULL|IOERR|CANTOPEN|READONLY|BUSY))/);

// pg gives these no code.
const lostConnection =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Query read timeout|(connect|read|write|getaddrinfo) E)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  return reportsOutage(error) || (error instanceof Error && lostConnection.test(error.message));
}

class PostgresCompiler extends PostgresQueryCompiler {
  protected override visitFunction(node: FunctionNode): void {
    if (node.func === choice) this.compileList(node.arguments.slice(0, 1));
    else super.visitFunction(node);
  }
}

/** pg reads 64-bit integers and sums as strings. Ours all fit a JavaScript number. */
export const postgresTypes = new pg.TypeOverrides();
postgresTypes.setTypeParser(pg.types.builtins.INT8, Number);
postgresTypes.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function postgresDialect(pool: pg.Pool): Dialect {
  return Object.assign(new PostgresDialect({ pool: preparing(pool) }), {
    createQueryCompiler: () => new PostgresCompiler(),
  });
}

class SqliteCompiler extends SqliteQueryCompiler {
  protected override visitFunction(node: FunctionNode): void {
    if (node.func === choice) this.compileList(node.arguments.slice(1));
    else super.visitFunction(node);
  }

  /** A transaction holds the whole database, so `forUpdate()` and `skipLocked()` add nothing. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.rawModifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

class WritingSqliteDriver extends SqliteDriver {
  /** Taking the write lock at once lets a transaction wait for another process instead of failing. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  /** SQLite rolls back by itself when the disk is full; a second rollback would hide that error. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await super.rollbackTransaction(connection).catch(() => undefined);
  }
}

type SqliteRow = Record<string, unknown>;

/** Gives a statement the booleans and JSON that PostgreSQL has. */
function withRichTypes(statement: SQLite.Statement<unknown[], SqliteRow>): SqliteStatement {
  const columns = statement.reader ? statement.columns() : [];
  const bind = (values: readonly unknown[]): unknown[] =>
    values.map((value) => (typeof value === 'boolean' ? Number(value) : value));

  function read(row: SqliteRow): SqliteRow {
    for (const { name, type } of columns) {
      const value = row[name];
      if (value === null) continue;
      if (type === 'boolean') row[name] = value === 1;
      else if (type === 'json_text' || value instanceof Buffer)
        row[name] = JSON.parse(String(value));
    }
    return row;
  }

  return {
    reader: statement.reader,
    run: (values) => statement.run(bind(values)),
    all: (values) => statement.all(bind(values)).map(read),
    *iterate(values) {
      for (const row of statement.iterate(bind(values))) yield read(row);
    },
  };
}

export function sqliteDialect(file: SQLite.Database): Dialect {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (text) => withRichTypes(file.prepare(text)),
  });
  const config = {
    database: { prepare: (text: string) => statements.memo(text), close: () => file.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WritingSqliteDriver(config),
    createQueryCompiler: () => new SqliteCompiler(),
  });
}
