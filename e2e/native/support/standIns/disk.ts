import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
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
  return readFileSync(decodeURI(uri.replace('file://', '')));
}

export function removeFiles(): void {
  rmSync(cacheFolder, { recursive: true, force: true });
}
