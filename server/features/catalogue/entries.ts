/** Listing, adding and changing, written once for the five kinds of catalogue entry. */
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

type EntryTable = 'trades' | 'materials' | 'packages' | 'workers' | 'cities';

interface AnyEntry {
  id: string;
  active: boolean;
}

/** What is particular to one kind of entry. */
export interface Kind<Table extends EntryTable, Entry extends AnyEntry> {
  table: Table;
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

export function createEntry<Table extends EntryTable, Entry extends AnyEntry>(
  services: Services,
  kind: Kind<Table, Entry>,
  user: Caller,
  fields: NoInfer<Omit<Entry, keyof AnyEntry>>,
): Promise<Entry> {
  const entry = { id: randomUUID(), active: true, ...fields } as Entry;
  return changeCatalogue(services, user, (tx) => save(tx, kind, entry));
}

export function updateEntry<Table extends EntryTable, Entry extends AnyEntry>(
  services: Services,
  kind: Kind<Table, Entry>,
  { user, params, body }: { user: Caller; params: { id: string }; body: NoInfer<Partial<Entry>> },
): Promise<Entry> {
  return changeCatalogue(services, user, async (tx) => {
    const row = await tx.db
      .selectFrom<EntryTable>(kind.table)
      .selectAll()
      .where('id', '=', params.id)
      .forUpdate()
      .$castTo<never>()
      .executeTakeFirstOrThrow(notFound);
    const previous = kind.toEntry(row);
    return save(tx, kind, { ...previous, ...body }, previous);
  });
}

async function save<Table extends EntryTable, Entry extends AnyEntry>(
  tx: Tx,
  kind: Kind<Table, Entry>,
  entry: Entry,
  previous?: Entry,
): Promise<Entry> {
  const row = kind.toRow(entry) as Insertable<Tables[EntryTable]>;
  const twin = await tx.db
    .selectFrom<EntryTable>(kind.table)
    .select(['id', 'active'])
    .where('key', '=', row.key)
    .where('id', '!=', entry.id)
    .executeTakeFirst();
  if (twin) throw new Refusal('NAME_IN_USE', twin);

  await kind.beforeSave?.(tx, entry, previous);
  await tx.db
    .insertInto<EntryTable>(kind.table)
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return entry;
}
