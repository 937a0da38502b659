import { sql } from 'kysely';

import type { Database } from '../database';
import { photoKey, photoSizes } from '../features/uploads';
import type { PhotoStore } from '../services';

/** Every row of every table that the database has, and every photo, in a form fit for comparing. */
export async function contentsOf(db: Database, store: PhotoStore) {
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }

  const photos: Record<string, string | undefined> = {};
  for (const { id } of await db.selectFrom('uploads').select('id').execute()) {
    for (const key of photoSizes.map((size) => photoKey(id, size))) {
      photos[key] = (await store.get(key))?.toString('base64');
    }
  }
  return { tables, photos };
}
