/** Listing, adding and changing, written once for every kind of catalogue entry. */
import { randomUUID } from 'node:crypto';

import { sql, type Expression, type Insertable, type SqlBool } from 'kysely';

import { roles, type CheckedOf, type Language, type Page } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import { mapPage, readPage, type Row, type Tables } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import { lock, type Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { matchesSearch, type RankedSearch } from './search';

type EntryTable = 'trades' | 'materials' | 'packages' | 'workers' | 'cities' | 'commonJobs';

interface AnyEntry {
  id: string;
  active: boolean;
}

export type SortColumns = Record<string, 'integer' | 'text'>;

/** What is particular to one kind of entry. */
export interface Kind<Table extends EntryTable, Entry extends AnyEntry> {
  table: Table;
  /** For the fields that a new entry may leave out. */
  defaults?: Partial<Entry>;
  /** By its key, unless it says otherwise. */
  order?(language?: Language): SortColumns;
  /** Left out, the words must be there as typed, and all matches are equal. */
  search?(typed: string): RankedSearch;
  toRow(entry: Entry): Insertable<Tables[Table]>;
  toEntry(row: Row<Table>): Entry;
  /** Refuses the entry, or makes room for it. `previous` is locked until the commit. */
  beforeSave?(tx: Tx, entry: Entry, previous: Entry | undefined, user: Caller): Promise<void>;
}

/** Catalogue writes are rare, so they take turns: no two can race for a name or a norm link. */
export function changeCatalogue<Result>(
  services: Services,
  user: Caller,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return transactAs(services, user, async (tx) => {
    await lock(tx, 'catalogue');
    tx.emit({ roles }, 'catalogue:changed', {});
    return work(tx);
  });
}

export async function listEntries<Table extends EntryTable, Entry extends AnyEntry>(
  { db }: Services,
  kind: Kind<Table, Entry>,
  { user, query }: { user: Caller; query: CheckedOf<'listTrades', 'query'> },
  filters: Expression<SqlBool>[] = [],
): Promise<Page<Entry>> {
  const { q, includeInactive, language, limit, cursor } = query;
  const search = q ? kind.search?.(q) : undefined;
  const found = db
    .selectFrom<EntryTable>(kind.table)
    .selectAll()
    .select(sql<number>`${search?.rank ?? sql.lit(0)}`.as('rank'))
    .where((eb) => eb.and([...filters, search?.matches ?? matchesSearch(q)]))
    .$if(!(includeInactive && user.role === 'operator'), (all) => all.where('active', '=', true));
  const rows = db.selectFrom(found.as('found')).selectAll().$castTo<{ rank: number }>();
  const by: SortColumns = {
    ...(search && { rank: 'integer' }),
    ...(kind.order?.(language) ?? { key: 'text' }),
  };
  const page = await readPage(rows, { by, direction: 'asc', limit, cursor });
  return mapPage(page, ({ rank: _rank, ...row }) => kind.toEntry(row as Row<Table>));
}

/** With the id of an entry that exists, it is a repeat, which saves what it says now. */
export function createEntry<Table extends EntryTable, Entry extends AnyEntry>(
  services: Services,
  kind: Kind<Table, Entry>,
  { user, body }: { user: Caller; body: NoInfer<Partial<Entry>> },
): Promise<Entry> {
  const id = body.id ?? randomUUID();
  return changeCatalogue(services, user, async (tx) => {
    const previous = await lockEntry(tx, kind, id);
    const entry = { active: true, ...kind.defaults, ...previous, ...body, id } as Entry;
    return save(tx, user, kind, entry, previous);
  });
}

export function updateEntry<Table extends EntryTable, Entry extends AnyEntry>(
  services: Services,
  kind: Kind<Table, Entry>,
  { user, params, body }: { user: Caller; params: { id: string }; body: NoInfer<Partial<Entry>> },
): Promise<Entry> {
  return changeCatalogue(services, user, async (tx) => {
    const previous = await lockEntry(tx, kind, params.id);
    if (!previous) throw notFound();
    return save(tx, user, kind, { ...previous, ...body }, previous);
  });
}

async function lockEntry<Table extends EntryTable, Entry extends AnyEntry>(
  { db }: Tx,
  kind: Kind<Table, Entry>,
  id: string,
): Promise<Entry | undefined> {
  const [row] = await db
    .selectFrom<EntryTable>(kind.table)
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .$castTo<never>()
    .execute();
  return row && kind.toEntry(row);
}

async function save<Table extends EntryTable, Entry extends AnyEntry>(
  tx: Tx,
  user: Caller,
  kind: Kind<Table, Entry>,
  entry: Entry,
  previous?: Entry,
): Promise<Entry> {
  const rowOf = (each: Entry): Insertable<Tables[EntryTable]> =>
    kind.toRow(each) as Insertable<Tables[EntryTable]>;
  const { key, ...columns } = rowOf(entry);
  // A key changes only with the name, since an upgrade may have left two entries of one name.
  const takesKey = !previous || rowOf(previous).key !== key;
  if (takesKey) await refuseTwin(tx, kind.table, key);

  await kind.beforeSave?.(tx, entry, previous, user);
  const row = takesKey ? { ...columns, key } : columns;
  const write = previous
    ? tx.db.updateTable<EntryTable>(kind.table).set(row).where('id', '=', entry.id).returningAll()
    : tx.db.insertInto<EntryTable>(kind.table).values(rowOf(entry)).returningAll();
  return kind.toEntry((await write.executeTakeFirstOrThrow()) as Row<Table>);
}

async function refuseTwin({ db }: Tx, table: EntryTable, key: string): Promise<void> {
  const twin = await db
    .selectFrom(table)
    .select(['id', 'active'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (twin) throw new Refusal('NAME_IN_USE', twin);
}
