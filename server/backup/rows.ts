import { sql, type Kysely } from 'kysely';

import { readPages, type Database, type Tables } from '../database';
import type { RowsEntry } from './format';

type Key<Table> = { [Column in keyof Table]?: 'integer' | 'text' };

const byId = { id: 'text' } as const;

/** Every table with its primary key, each after those that it refers to. Leaving one out fails to compile. */
export const tableKeys: { [Name in keyof Tables]: Key<Tables[Name]> } = {
  installation: { id: 'integer' },
  housekeeping: { chore: 'text' },
  users: byId,
  sessions: byId,
  knownDevices: { userId: 'text', deviceHash: 'text' },
  accountChanges: byId,
  signInCodes: { phone: 'text', asker: 'text' },
  codeSends: byId,
  addresses: byId,
  uploads: byId,
  attachments: { recordId: 'text', uploadId: 'text' },
  trades: byId,
  materials: byId,
  categories: { name: 'text' },
  packages: byId,
  commonJobs: byId,
  workers: byId,
  cities: byId,
  settings: byId,
  notifications: { userId: 'text', createdAt: 'integer', id: 'text' },
  consultations: byId,
  plans: byId,
  messages: { consultationId: 'text', seq: 'integer' },
  bookings: byId,
  payments: byId,
  timelineEntries: { bookingId: 'text', version: 'integer' },
  ledgerEntries: byId,
  tasks: { bookingId: 'text', kind: 'text' },
  changes: byId,
  reports: { bookingId: 'text', id: 'text' },
  problems: { bookingId: 'text', id: 'text' },
  crews: { jobId: 'text', workerId: 'text' },
  workerDays: { workerId: 'text', day: 'text' },
  daysOff: { workerId: 'text', day: 'text' },
  workerOrders: { bookingId: 'text', workerId: 'text' },
  workerRatings: { workerId: 'text' },
  customerTerms: { customerId: 'text', term: 'text' },
};

/** What a server writes merely by starting. */
const bookkeeping = ['installation', 'housekeeping'] as const;

/** Few enough that a batch of the widest table stays within both databases' limits on parameters. */
const batchSize = 200;

type AnyTables = Record<string, Record<string, RowsEntry['values'][number][number]>>;

function untyped(db: Database): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

export async function* readRows(db: Database): AsyncGenerator<RowsEntry> {
  const tables = await db.introspection.getTables();
  for (const [table, by] of Object.entries(tableKeys)) {
    const found = tables.find(({ name }) => name === table)?.columns ?? [];
    const columns = found.map(({ name }) => name);
    const selections = found.map(({ name, dataType }) =>
      (dataType.startsWith('json') ? sql`cast(${sql.ref(name)} as text)` : sql.ref(name)).as(name),
    );
    const query = untyped(db).selectFrom(table).select(selections).$castTo<AnyTables[string]>();

    for await (const rows of readPages(query, by, batchSize)) {
      const values = rows.map((row) => columns.map((name) => row[name] ?? null));
      yield { type: 'rows', table, columns, values };
    }
  }
}

export function recordsOf({ columns, values }: RowsEntry): AnyTables[string][] {
  return values.map((row) =>
    Object.fromEntries(columns.map((name, index) => [name, row[index] ?? null])),
  );
}

export async function insertRows(db: Database, rows: RowsEntry): Promise<void> {
  await untyped(db).insertInto(rows.table).values(recordsOf(rows)).execute();
}

export async function findTableWithData(db: Database): Promise<string | undefined> {
  for (const { name } of await db.introspection.getTables()) {
    if (!(name in tableKeys) || bookkeeping.some((table) => table === name)) continue;
    const anyRow = untyped(db).selectFrom(name).select(sql.lit(1).as('found')).limit(1);
    if (await anyRow.executeTakeFirst()) return name;
  }
  return undefined;
}

export async function clearBookkeeping(db: Database): Promise<void> {
  for (const table of bookkeeping) await db.deleteFrom(table).execute();
}
