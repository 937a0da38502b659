import { join } from 'node:path';

import { InvalidArgumentError, Option, program } from 'commander';

import { createLog } from '../../../server/basics/log';
import { openDatabase } from '../../../server/database';
import { diskStore } from '../../../server/features/uploads';
import { startPostgres } from '../../../server/testing/postgres';
import { createStorage } from '../../../server/testing/storage';
import { audit } from './audit';
import { runDrill } from './drill';

function wholeNumber(text: string): number {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('It takes a whole number from 1 up.');
}

const databases = ['sqlite', 'postgres'];
const { kills, seed, database } = program
  .name('npm run drill --')
  .description('Kill a throwaway server under load, then check all that it acknowledged.')
  .option('--kills <N>', 'how often to kill it on each database', wholeNumber, 100)
  .option('--seed <N>', 'chooses the load and the moments', wholeNumber, 1)
  .addOption(new Option('--database <NAME>', 'only this one').choices(databases))
  .parse()
  .opts<{ kills: number; seed: number; database?: string }>();

async function drillOn(name: string, clusterUrl: string): Promise<void> {
  const storage = await createStorage('template0', clusterUrl);
  try {
    const { acknowledged, counts } = await runDrill({
      storage: storage.environment,
      kills,
      seed,
      onKill: (soFar) => soFar.kills % 10 === 0 && console.log(`${name}: kill ${soFar.kills}`),
    });
    const db = openDatabase(storage.database, createLog('error'));
    const photos = diskStore(join(storage.dataDir, 'photos'));
    const problems = await audit(db, photos, acknowledged).finally(() => db.destroy());

    const bookings = [...acknowledged.bookings.values()];
    for (const problem of problems) console.error(problem);
    console.log(
      `${name}: ${counts.kills} kills with seed ${seed} cut off ${counts.cutOff} writes.`,
      `${counts.acknowledged} were acknowledged, for ${bookings.length} bookings,`,
      `${bookings.flatMap(({ payments }) => payments).length} payments and`,
      `${[...acknowledged.messages.values()].flat().length} messages. Problems: ${problems.length}.`,
    );
    if (problems.length > 0) process.exitCode = 1;
  } finally {
    await storage.remove();
  }
}

async function main(): Promise<void> {
  for (const name of database ? [database] : databases) {
    const cluster = name === 'postgres' ? await startPostgres() : undefined;
    await drillOn(name, cluster?.url ?? '').finally(() => cluster?.destroy());
  }
}

void main();
