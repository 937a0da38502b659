import { chmod, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { DataPaths } from './options';

const othersAccess = 0o077;

/** What this process writes from now on is its user's alone, and so is what was written before. */
export async function keepFilesPrivate({ database, photos }: DataPaths): Promise<void> {
  process.umask(othersAccess);
  const paths = [database, `${database}-wal`, `${database}-shm`, photos];
  const wereOpen = await Promise.all(paths.map(close));
  // A closed folder hides what is in it, so a long walk is not needed at every start.
  if (wereOpen.includes(true)) {
    const names = await readdir(photos, { recursive: true }).catch(() => []);
    for (const name of names) await close(join(photos, name));
  }
}

/** True if it was open. One that cannot be closed, as on a disk without modes, is no reason to stop. */
async function close(path: string): Promise<boolean> {
  const found = await stat(path).catch(() => undefined);
  if (!found || (found.mode & othersAccess) === 0) return false;
  return chmod(path, found.mode & ~othersAccess).then(
    () => true,
    ({ message }: Error) => {
      console.error(`Other users can read ${path}, and it could not be closed: ${message}`);
      return false;
    },
  );
}
