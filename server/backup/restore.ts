import { SetupError } from '../basics/setupError';
import { migrate, readSchemaVersion, schemaVersion, type Database } from '../database';
import type { Copying } from './copying';
import { readEntries, readHeader } from './file';
import { addTo, formatVersion, type Totals } from './format';
import { photoWriter } from './photos';
import { clearBookkeeping, findTableWithData, insertRows, recordsOf } from './rows';

/** Fills an empty database and its photo store from a backup: all of it, or none. */
export async function restore(copying: Copying): Promise<Totals> {
  const header = await readHeader(copying.file);
  if (header.version > formatVersion || header.schemaVersion > schemaVersion) {
    throw new SetupError(
      `${copying.file} was made by a newer program. Install that one to restore it.`,
    );
  }
  await refuseIfInUse(copying.db);
  if ((await readSchemaVersion(copying.db)) > header.schemaVersion) {
    throw new SetupError(
      'The database is newer than the backup. Use one that no server has opened.',
    );
  }
  const wantedPhotos = await checkWhole(copying);

  const photos = photoWriter(copying.photoStore);
  const totals: Totals = { rows: 0, photos: 0 };
  let isCommitting = false;
  try {
    await copying.db.transaction().execute(async (trx) => {
      // This takes the lock that a starting server waits for.
      await migrate(trx, header.schemaVersion);
      await refuseIfInUse(trx);
      await clearBookkeeping(trx);

      for await (const entry of readEntries(copying.file)) {
        copying.signal.throwIfAborted();
        if (entry.type === 'rows') await photos.finish().then(() => insertRows(trx, entry));
        else if (wantedPhotos.has(entry.id)) await photos.add(entry);
        else continue;
        addTo(totals, entry);
        copying.onProgress('Restoring', totals);
      }
      await photos.finish();
      await migrate(trx);
      isCommitting = true;
    });
  } catch (error) {
    // A commit whose answer was lost may have gone through, and then its photos are needed.
    const mayHaveCommitted =
      isCommitting && (await findTableWithData(copying.db).catch(() => true));
    if (!mayHaveCommitted) await photos.undo().catch(() => undefined);
    throw error;
  }
  return totals;
}

async function refuseIfInUse(db: Database): Promise<void> {
  const table = await findTableWithData(db);
  if (!table) return;
  throw new SetupError(
    `The database already holds data (${table}). Point DATA_DIR or DATABASE_URL at an empty one.`,
  );
}

/**
 * Reads the file to its end before anything is written. Gives the photos that its rows name, which
 * leaves out any that were erased while the backup ran.
 */
async function checkWhole({ file, signal, onProgress }: Copying): Promise<Set<unknown>> {
  const stored = new Set<unknown>();
  const totals: Totals = { rows: 0, photos: 0 };
  for await (const entry of readEntries(file)) {
    signal.throwIfAborted();
    addTo(totals, entry);
    onProgress('Checking', totals);
    if (entry.type !== 'rows' || entry.table !== 'uploads') continue;
    for (const { id, status } of recordsOf(entry)) if (status === 'stored') stored.add(id);
  }
  return stored;
}
