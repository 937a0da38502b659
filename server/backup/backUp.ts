import { SetupError } from '../basics/setupError';
import { toInstant } from '../basics/time';
import { readSchemaVersion, schemaVersion, type Database } from '../database';
import type { Clock } from '../services';
import type { Copying } from './copying';
import { writeBackupFile } from './file';
import {
  addTo,
  formatName,
  formatVersion,
  type Entry,
  type Header,
  type PhotoEntry,
  type RowsEntry,
  type Totals,
} from './format';
import { photoCopier, storedUploads } from './photos';
import { readRows } from './rows';

interface BackingUp extends Copying {
  clock: Clock;
  /** Goes on when the store has lost photos that the database names. */
  allowsMissingPhotos: boolean;
}

/** Writes the business as it stood at one moment, while servers go on using it. */
export async function backUp(copying: BackingUp): Promise<Totals> {
  await checkSchemaVersion(copying.db);
  const totals: Totals = { rows: 0, photos: 0 };

  async function* lines(): AsyncGenerator<Header | Entry> {
    const createdAt = toInstant(copying.clock.now());
    yield { format: formatName, version: formatVersion, schemaVersion, createdAt };
    for await (const entry of readBusiness(copying)) {
      copying.signal.throwIfAborted();
      yield entry;
      addTo(totals, entry);
      copying.onProgress('Copying', totals);
    }
    yield { type: 'end', ...totals };
  }
  await writeBackupFile(copying.file, lines());
  return totals;
}

/** A backup is what one takes before an upgrade, so it never migrates. */
async function checkSchemaVersion(db: Database): Promise<void> {
  const found = await readSchemaVersion(db);
  if (found === schemaVersion) return;
  throw new SetupError(
    found === 0
      ? 'The database at DATABASE_URL, or else in DATA_DIR, holds nothing to back up.'
      : `The database is at version ${found}, and this program at ${schemaVersion}. Back it up with the program that serves it.`,
  );
}

/**
 * A photo never changes, but it can be erased, and the store has no snapshots. So the photos go
 * first, and the rows come from the first snapshot of the database whose photos are all in hand.
 */
async function* readBusiness(copying: BackingUp): AsyncGenerator<PhotoEntry | RowsEntry> {
  const photos = photoCopier(copying.photoStore);
  yield* photos.copyNew(copying.db);

  for (let isDone = false; !isDone;) {
    const snapshot = await copying.db
      .startTransaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute();
    try {
      // Erasing commits before the files go, so these, if the snapshot still has them, are lost.
      const missedEarlier = new Set(photos.missing);
      if (!copying.allowsMissingPhotos) await refuseIfAnyIsStored(snapshot, missedEarlier);
      yield* photos.copyNew(snapshot);
      isDone = photos.missing.size === missedEarlier.size;
      if (isDone) yield* readRows(snapshot);
    } finally {
      await snapshot.rollback().execute();
    }
  }
}

async function refuseIfAnyIsStored(db: Database, missing: Set<string>): Promise<void> {
  if (missing.size === 0) return;
  const lost: string[] = [];
  for await (const ids of storedUploads(db)) lost.push(...ids.filter((id) => missing.has(id)));
  if (lost.length === 0) return;
  throw new SetupError(
    `The photo store lacks ${lost.length} of the photos that the database names, such as ${lost[0]}. Check DATA_DIR and the S3 settings. If they are really lost, add --allow-missing-photos.`,
  );
}
