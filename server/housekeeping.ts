import type { Services } from './services';
import { hour, minute } from './time';

/** Jobs by name. Each is safe to run again, and to be cut off at any point. */
export type HousekeepingJobs = Record<string, (services: Services) => Promise<void>>;

/** Runs each job that has not run within the hour, on whichever process claims it first. */
export async function runDueJobs(services: Services, jobs: HousekeepingJobs): Promise<void> {
  for (const [job, run] of Object.entries(jobs)) {
    try {
      if (await claim(services, job)) await run(services);
    } catch (err) {
      services.log.error({ err, job }, 'Housekeeping failed');
    }
  }
}

async function claim({ db, clock }: Services, job: string): Promise<boolean> {
  const now = clock.now();
  const nextRunAt = now + hour;
  const claimed = await db
    .insertInto('housekeeping')
    .values({ job, nextRunAt })
    .onConflict((conflict) =>
      conflict.column('job').doUpdateSet({ nextRunAt }).where('housekeeping.nextRunAt', '<=', now),
    )
    .returning('job')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** Looks for due jobs now and every few minutes. Stopping waits for the round in progress. */
export function startHousekeeping(services: Services, jobs: HousekeepingJobs): () => Promise<void> {
  let round = runDueJobs(services, jobs);
  const timer = setInterval(() => {
    round = round.then(() => runDueJobs(services, jobs));
  }, 5 * minute);

  return () => {
    clearInterval(timer);
    return round;
  };
}
