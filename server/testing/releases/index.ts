import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { unzipSync } from 'fflate';

export const releasedFile = (name: string) =>
  fileURLToPath(new URL(`./0.1.0/${name}`, import.meta.url));

/** Lays out the data folder as 0.1.0 left it. */
export async function unpackReleasedData(dataDir: string) {
  for (const [name, bytes] of Object.entries(unzipSync(await readFile(releasedFile('data.zip'))))) {
    await mkdir(dirname(join(dataDir, name)), { recursive: true });
    await writeFile(join(dataDir, name), bytes);
  }
}
