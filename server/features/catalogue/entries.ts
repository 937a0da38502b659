/** Listing, adding and changing, written once for every kind of catalogue entry. */
import { randomUUID } from 'node:crypto';

import type { Expression, Insertable, SqlBool } from 'kysely';

import { roles, type CheckedOf, type Page } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import { mapPage, readPage, type Row, type Tables } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import { lock, type Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { matchesSearch } from './search';

type EntryTable = 'trades' | 'materials' | 'packages' | 'workers' | 'cities' | 'commonJobs';

interface AnyEntry {
  id: string;
  active: boolean;
}

/** What is particular to one kind of entry. */
export interface Kind<Table extends EntryTable, Entry extends AnyEntry> {
  table: Table;
  /** For the fields that a new entry may leave out. */
  defaults?: Partial<Entry>;
  toRow(entry: Entry): Insertable<Tables[Table]>;
  toEntry(row: Row<Table>): Entry;
  /** Refuses the entry, or makes room for it. `previous` is locked until the commit. */
  beforeSave?(tx: Tx, entry: Entry, previous?: Entry): Promise<void>;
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
  const { q, includeInactive, limit, cursor } = query;
  const rows = db
    .selectFrom<EntryTable>(kind.table)
    .selectAll()
    .where((eb) => eb.and([...filters, matchesSearch(q)]))
    .$if(!(includeInactive && user.role === 'operator'), (all) => all.where('active', '=', true))
    .$castTo<Row<Table>>();
  const page = await readPage(rows, { by: { key: 'text' }, direction: 'asc', limit, cursor });
  return mapPage(page, kind.toEntry);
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
    return save(tx, kind, entry, previous);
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
    return save(tx, kind, { ...previous, ...body }, previous);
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

  await kind.beforeSave?.(tx, entry, previous);
  const row = takesKey ? { ...columns, key } : columns;
  await (previous
    ? tx.db.updateTable<EntryTable>(kind.table).set(row).where('id', '=', entry.id).execute()
    : tx.db.insertInto<EntryTable>(kind.table).values(rowOf(entry)).execute());
  return entry;
}

async function refuseTwin({ db }: Tx, table: EntryTable, key: string): Promise<void> {
  const twin = await db
    .selectFrom(table)
    .select(['id', 'active'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (twin) throw new Refusal('NAME_IN_USE', twin);
}
