import { SetupError } from '../basics/setupError';
import { readPages, type Database } from '../database';
import { photoKey, photoSizes } from '../features/uploads';
import type { PhotoStore } from '../services';
import type { PhotoEntry } from './format';

/** How many photos go to or from the store at once. */
const batchSize = 16;

export interface PhotoCopier {
  /** Yields the stored photos that it has not yet tried to read. */
  copyNew(db: Database): AsyncGenerator<PhotoEntry>;
  /** Uploads that had no files when they were tried. */
  missing: ReadonlySet<string>;
}

export function photoCopier(store: PhotoStore): PhotoCopier {
  const tried = new Set<string>();
  const missing = new Set<string>();

  async function read(id: string): Promise<PhotoEntry[]> {
    tried.add(id);
    const get = (size: 'full' | 'thumb'): Promise<Buffer | undefined> =>
      reach(store.get(photoKey(id, size)));
    const [full, thumb] = await Promise.all([get('full'), get('thumb')]);
    if (!full || !thumb) {
      missing.add(id);
      return [];
    }
    const jpegs = { full: full.toString('base64'), thumb: thumb.toString('base64') };
    return [{ type: 'photo', id, jpegs }];
  }

  return {
    missing,
    async *copyNew(db) {
      for await (const ids of storedUploads(db)) {
        const fresh = ids.filter((id) => !tried.has(id));
        while (fresh.length > 0) {
          yield* (await Promise.all(fresh.splice(0, batchSize).map(read))).flat();
        }
      }
    },
  };
}

export async function* storedUploads(db: Database): AsyncGenerator<string[]> {
  const query = db.selectFrom('uploads').select('id').where('status', '=', 'stored');
  for await (const rows of readPages(query, { id: 'text' }, 2_000)) yield rows.map(({ id }) => id);
}

export interface PhotoWriter {
  /** May hold the photo back until `finish`, so as to write several at once. */
  add(photo: PhotoEntry): Promise<void>;
  finish(): Promise<void>;
  /** Removes the files that this writer added. */
  undo(): Promise<void>;
}

/** The store may be the one that the backed-up server still uses, so what it holds is kept. */
export function photoWriter(store: PhotoStore): PhotoWriter {
  const waiting: PhotoEntry[] = [];
  const added: string[] = [];

  async function write({ id, jpegs }: PhotoEntry): Promise<void> {
    for (const size of photoSizes) {
      const key = photoKey(id, size);
      const bytes = Buffer.from(jpegs[size], 'base64');
      const present = await reach(store.get(key));
      if (!present) added.push(key);
      if (!present?.equals(bytes)) await reach(store.put(key, bytes));
    }
  }

  async function finish(): Promise<void> {
    const writes = waiting.splice(0).map(write);
    // None may still be under way when a failure is undone.
    await Promise.allSettled(writes);
    await Promise.all(writes);
  }

  return {
    finish,
    async add(photo) {
      if (waiting.push(photo) === batchSize) await finish();
    },
    async undo() {
      for (const key of added) await store.delete(key);
    },
  };
}

function reach<Result>(use: Promise<Result>): Promise<Result> {
  return use.catch((error: Error) => {
    const cause = error.cause instanceof Error ? error.cause.message : error.message;
    throw new SetupError(
      `The photo store at S3_BUCKET_URL, or else in DATA_DIR, cannot be used: ${cause}`,
    );
  });
}
