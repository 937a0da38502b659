import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { SetupError } from '../basics/setupError';
import { isDatabaseUnavailable } from '../database';
import { addTo, entry, header, type Entry, type Header, type Totals } from './format';

const longestLine = 100_000_000;

/** The file gets its name only once it is whole and on disk, and only its owner can read it. */
export async function writeBackupFile(
  path: string,
  lines: AsyncIterable<Header | Entry>,
): Promise<void> {
  const partial = `${path}.${randomUUID().slice(0, 8)}.partial`;
  try {
    await refuseToReplaceOtherFile(path);
    await pipeline(
      async function* () {
        for await (const line of lines) yield `${JSON.stringify(line)}\n`;
      },
      // Most of the bytes are JPEGs, which no higher level shrinks.
      createGzip({ level: 1 }),
      createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true }),
    );
    await rename(partial, path);
    const folder = await open(dirname(path));
    await folder.sync().finally(() => folder.close());
  } catch (error) {
    await rm(partial, { force: true }).catch(() => undefined);
    throw isFileError(error)
      ? new SetupError(`${path} cannot be written: ${error.message}`)
      : error;
  }
}

async function refuseToReplaceOtherFile(path: string): Promise<void> {
  const existing = await stat(path).catch(() => undefined);
  if (!existing || (existing.isFile() && (existing.size === 0 || (await findHeader(path))))) return;
  throw new SetupError(`${path} exists and is not a backup, so it is left as it is.`);
}

export async function readHeader(path: string): Promise<Header> {
  const found = await findHeader(path);
  if (!found) throw new SetupError(`${path} is not a Renovasi backup, or is cut short or damaged.`);
  return found;
}

async function findHeader(path: string): Promise<Header | undefined> {
  try {
    for await (const line of readLines(path)) return header.parse(JSON.parse(line));
  } catch (error) {
    if (isFileError(error)) throw new SetupError(`${path} cannot be read: ${error.message}`);
  }
  return undefined;
}

/** The photos and rows. It throws at the end of a file that is not whole, if not before. */
export async function* readEntries(path: string): AsyncGenerator<Exclude<Entry, { type: 'end' }>> {
  const damaged = new SetupError(`${path} is cut short or damaged. Nothing was restored.`);
  const totals: Totals = { rows: 0, photos: 0 };
  let isWhole = false;
  try {
    let isHeader = true;
    for await (const line of readLines(path)) {
      const read = isHeader ? undefined : entry.parse(JSON.parse(line));
      isHeader = false;
      isWhole = read?.type === 'end' && read.rows === totals.rows && read.photos === totals.photos;
      if (!read || read.type === 'end') continue;
      addTo(totals, read);
      yield read;
    }
  } catch (error) {
    throw isFileError(error) ? new SetupError(`${path} cannot be read: ${error.message}`) : damaged;
  }
  if (!isWhole) throw damaged;
}

/** Not `readline`, which also breaks lines at characters that JSON leaves inside a string. */
async function* readLines(path: string): AsyncGenerator<string> {
  // A failure of either stream comes out of the loop below.
  const text = pipe(createReadStream(path), createGunzip(), () => undefined).setEncoding('utf8');
  let started = '';
  for await (const chunk of text) {
    const pieces = String(chunk).split('\n');
    const rest = pieces.pop() ?? '';
    for (const piece of pieces) {
      yield started + piece;
      started = '';
    }
    started += rest;
    if (started.length > longestLine) throw new RangeError('The line is too long');
  }
}

function isFileError(error: unknown): error is Error {
  const syscall = error instanceof Error && 'syscall' in error ? String(error.syscall) : '';
  return (
    ['open', 'read', 'write', 'fsync', 'rename'].includes(syscall) && !isDatabaseUnavailable(error)
  );
}
