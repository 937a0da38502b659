import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import * as files from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The app's cache folder. */
export const cacheFolder = mkdtempSync(join(tmpdir(), 'renovasi-phone-'));
let filesWritten = 0;

/** Returns the new file's uri. */
export function writeFile(bytes: Uint8Array | string): string {
  const path = join(cacheFolder, `file-${++filesWritten}`);
  writeFileSync(path, bytes);
  return `file://${path}`;
}

export function readFile(uri: string): Buffer {
  return readFileSync(pathOf(uri));
}

function pathOf(uri: string): string {
  return decodeURI(uri.replace('file://', ''));
}

/** react-native-file-access, as strict as the stricter of its two platforms. */
export const fileAccess = {
  Dirs: { CacheDir: cacheFolder, DocumentDir: join(cacheFolder, 'documents') },
  FileSystem: {
    writeFile: files.writeFile,
    ls: files.readdir,
    exists: async (path: string) => existsSync(path),
    unlink: (path: string) => files.rm(path, { recursive: true }),
    cp: (from: string, to: string) =>
      files.copyFile(pathOf(from), to, files.constants.COPYFILE_EXCL),
    async mkdir(path: string) {
      if (!(await files.mkdir(path, { recursive: true }))) throw new Error('EEXIST');
    },
  },
};

export function removeFiles(): void {
  rmSync(cacheFolder, { recursive: true, force: true });
}
