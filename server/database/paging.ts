import { setImmediate } from 'node:timers/promises';

import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';

import type { Page } from '#contract';

import { invalidInput } from '../basics/refusal';

type KeyKind = 'integer' | 'text';
type KeyValue = number | string;

interface KeyOrder<Column extends string> {
  /** The sort columns in order, the last one unique. Each is selected under its own name. */
  by: Partial<Record<Column, KeyKind>>;
  direction: 'asc' | 'desc';
}

interface Keyset<Column extends string> extends KeyOrder<Column> {
  limit: number;
  cursor?: string | undefined;
}

/** Reads one page by keyset, so a page costs the same however deep it lies and ties are never skipped. */
export async function readPage<Db, Table extends keyof Db, Row extends object>(
  query: SelectQueryBuilder<Db, Table, Row>,
  keyset: Keyset<StringReference<Db, Table>>,
): Promise<Page<Row>> {
  const { by, direction, limit } = keyset;
  const last = lastKeysOf(keyset);
  let paged = inKeyOrder(query, keyset);
  if (last) {
    const keys = Object.keys(by).map((name) => sql.ref(name));
    const beyond = direction === 'asc' ? sql`>` : sql`<`;
    paged = paged.where(sql<SqlBool>`(${sql.join(keys)}) ${beyond} (${sql.join(last)})`);
  }

  const rows: Row[] = await paged
    .limit(limit + 1)
    .$castTo<never>()
    .execute();
  return cutPage(rows, keyset);
}

/**
 * Every row of a query, a page at a time, so that memory stays level however many there are.
 * `from` is the least first key. As part of the query, SQLite would seek to it for every page.
 */
export async function* readPages<Db, Table extends keyof Db, Row extends object>(
  query: SelectQueryBuilder<Db, Table, Row>,
  by: KeyOrder<StringReference<Db, Table>>['by'],
  limit: number,
  from?: KeyValue,
): AsyncGenerator<Row[]> {
  const [firstKey = ''] = Object.keys(by);
  const first = from === undefined ? query : query.where(sql.ref(firstKey), '>=', from);
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor ? query : first, { by, direction: 'asc', limit, cursor });
    if (page.items.length > 0) yield page.items;
    cursor = page.nextCursor ?? undefined;
    // SQLite answers without yielding, so a long read would otherwise hold up other requests.
    await setImmediate();
  } while (cursor);
}

function inKeyOrder<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { by, direction }: KeyOrder<StringReference<Db, Table>>,
): SelectQueryBuilder<Db, Table, Row> {
  return Object.keys(by).reduce((sorted, key) => sorted.orderBy(sql.ref(key), direction), query);
}

/** Makes a page of rows in key order. A row beyond the limit means that another page follows. */
export function cutPage<Row extends object>(rows: Row[], { by, limit }: Keyset<string>): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastRow ? encodeCursor(Object.keys(by).map((name) => keyOf(lastRow, name))) : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}

function keyOf(row: object, column: string): KeyValue {
  const value: unknown = Reflect.get(row, column.slice(column.indexOf('.') + 1));
  if (typeof value === 'string' || typeof value === 'number') return value;
  throw new Error(`The page's key ${column} is not selected`);
}

function encodeCursor(values: KeyValue[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** The keys of the row that the previous page ended on. */
export function lastKeysOf({ by, cursor }: Keyset<string>): KeyValue[] | undefined {
  if (!cursor) return undefined;
  const kinds = Object.values(by);
  const values = parseJson(Buffer.from(cursor, 'base64url').toString());
  const fits = (value: unknown, index: number): boolean =>
    kinds[index] === 'integer'
      ? Number.isSafeInteger(value)
      : typeof value === 'string' && !value.includes('\0');
  if (Array.isArray(values) && values.length === kinds.length && values.every(fits)) return values;
  throw invalidInput({ path: 'cursor', issue: 'INVALID' });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
