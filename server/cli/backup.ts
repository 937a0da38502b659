import { existsSync } from 'node:fs';

import type { ServiceOptions } from '../app/openServices';
import { backUp, restore, type Copying, type Totals } from '../backup';
import { SetupError } from '../basics/setupError';
import { second } from '../basics/time';
import { openDatabase } from '../database';

export async function runBackup(
  options: ServiceOptions,
  file: string,
  allowsMissingPhotos: boolean,
): Promise<void> {
  const { database, clock } = options;
  if (database.kind === 'sqlite' && !existsSync(database.file)) {
    throw new SetupError(
      `There is no database at ${database.file}. Check DATA_DIR or DATABASE_URL.`,
    );
  }
  const totals = await run(options, file, (copying) =>
    backUp({ ...copying, clock, allowsMissingPhotos }),
  );
  console.log(`Backed up ${describe(totals)} to ${file}.`);
}

export async function runRestore(options: ServiceOptions, file: string): Promise<void> {
  console.log(`Restored ${describe(await run(options, file, restore))} from ${file}.`);
}

async function run(
  { database, photoStore, log, clock }: ServiceOptions,
  file: string,
  work: (copying: Copying) => Promise<Totals>,
): Promise<Totals> {
  const stopping = new AbortController();
  const stop = (): void => stopping.abort(new SetupError('Stopped. Nothing was kept.'));
  process.once('SIGINT', stop).once('SIGTERM', stop);

  let shown = { stage: '', at: 0 };
  const onProgress: Copying['onProgress'] = (stage, done) => {
    if (stage === shown.stage && clock.now() - shown.at < second) return;
    shown = { stage, at: clock.now() };
    console.log(`${stage}: ${describe(done)} so far`);
  };

  const db = openDatabase(database, log);
  try {
    return await work({ file, db, photoStore, signal: stopping.signal, onProgress });
  } finally {
    await db.destroy();
  }
}

function describe({ rows, photos }: Totals): string {
  const count = (number: number, noun: string): string =>
    `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;
  return `${count(photos, 'photo')} and ${count(rows, 'row')}`;
}
