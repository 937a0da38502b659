import type { Transaction } from 'kysely';

import { column } from '../columns';
import type { Untyped } from '../migration';
import { fold, keyOf, searchTextOf, searchWordsOf, wordsOf } from './catalogueFold';
import { addShelves } from './catalogueShelves';

interface Entry {
  id: string;
  name: string;
  active: boolean;
  key: string;
  searchText: string;
  nameEn?: string | null;
  keyEn?: string;
  searchWords?: string;
  unit?: string;
  phone?: string;
  city?: string;
}

const entryTables = ['trades', 'materials', 'packages', 'workers', 'cities'] as const;
type EntryTable = (typeof entryTables)[number];

type Folded = Record<EntryTable, Entry> & {
  users: { id: string; name: string | null; phone: string; foldedName: string };
  customerTerms: { customerId: string; term: string; searchText: string; latestAt: number };
  bookings: { customerId: string; searchText: string };
};

export async function upgradeCatalogue(trx: Untyped): Promise<void> {
  await trx.schema.alterTable('materials').addColumn('formerKeys', column.json).execute();
  const packages = trx.schema.alterTable('packages');
  await packages
    .addColumn('warrantyDays', column.integer, (it) => it.notNull().defaultTo(0))
    .execute();
  await packages
    .addColumn('dailyReports', column.boolean, (it) => it.notNull().defaultTo(false))
    .execute();
  await trx.schema.alterTable('settings').addColumn('warrantyDays', column.integer).execute();
  await trx.schema.alterTable('settings').addColumn('firm', column.json).execute();
  await addShelves(trx);

  // Accents, invisible characters and typographic signs no longer tell texts apart.
  const db = trx.withTables<Folded>();
  for (const table of entryTables) await refoldEntries(db, table);
  await refoldPeople(db);
}

const named = ({ name, nameEn }: Entry): [string, string] => [
  keyOf(name),
  searchTextOf(name, nameEn),
];

const keyAndSearchText: Record<EntryTable, (entry: Entry) => [string, string]> = {
  trades: named,
  packages: named,
  materials: ({ name, nameEn, unit = '' }) => [
    keyOf(name, unit.replace(/\.$/, '')),
    searchTextOf(name, nameEn, unit),
  ],
  workers: ({ name, city, phone = '' }) => [
    keyOf(name, phone),
    searchTextOf(name, city, phone, phone.replace('+62', '0')),
  ],
  cities: ({ name }) => [
    keyOf(fold(name).replace(/^kota (?:administrasi )?/, '')),
    searchTextOf(name),
  ],
};

/** Entries that now share a name are all kept. An active one gets the key, and the rest add their ids. */
async function refoldEntries(db: Transaction<Folded>, table: EntryTable): Promise<void> {
  const entries = db.selectFrom(table).selectAll().orderBy('active', 'desc').orderBy('key');
  const taken = new Set<string>();
  const changes = (await entries.execute()).map((entry) => {
    const [wanted, searchText] = keyAndSearchText[table](entry);
    const key = taken.has(wanted) ? `${wanted} ${entry.id}` : wanted;
    taken.add(key);
    const added = {
      ...('keyEn' in entry && { keyEn: keyOf(entry.nameEn ?? entry.name) }),
      ...('searchWords' in entry && { searchWords: searchWordsOf(searchText) }),
    };
    return { id: entry.id, folded: { key, searchText, ...added }, isRekeyed: key !== entry.key };
  });

  // Keys are unique after every statement, so the old ones are given up first.
  for (const { id } of changes.filter(({ isRekeyed }) => isRekeyed)) {
    await db.updateTable(table).set({ key: id }).where('id', '=', id).execute();
  }
  for (const { id, folded } of changes) {
    await db.updateTable(table).set(folded).where('id', '=', id).execute();
  }
}

async function refoldPeople(db: Transaction<Folded>): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'foldedName'])
    .execute();
  for (const user of users) {
    const foldedName = fold(user.name ?? '');
    if (foldedName === user.foldedName) continue;
    await db.updateTable('users').set({ foldedName }).where('id', '=', user.id).execute();
    await reindexCustomer(db, user);
  }
}

async function reindexCustomer(
  db: Transaction<Folded>,
  { id: customerId, name, phone }: Folded['users'],
): Promise<void> {
  const former = await db
    .deleteFrom('customerTerms')
    .where('customerId', '=', customerId)
    .returning('latestAt')
    .executeTakeFirst();
  if (!former) return;

  const words = wordsOf(name ?? '');
  const digits = phone.slice('+62'.length);
  const endings = Array.from({ length: digits.length - 3 }, (_, start) => digits.slice(start));
  const searchText = ` ${[...words, digits].join(' ')}`;
  const terms = [...new Set([...words, ...endings])];
  await db
    .insertInto('customerTerms')
    .values(terms.map((term) => ({ term, searchText, customerId, ...former })))
    .execute();
  await db
    .updateTable('bookings')
    .set({ searchText })
    .where('customerId', '=', customerId)
    .where('searchText', '!=', '')
    .execute();
}
