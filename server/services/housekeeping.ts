import { hour, minute } from '../basics/time';
import type { Services } from '.';
import { clockSlack } from './wrongClock';

/** Chores by name. Each is safe to run again, and to be cut off at any point. */
export type Chores = Record<string, (services: Services) => Promise<void>>;

/** Runs each chore that has not run within the hour, on whichever process claims it first. */
export async function runDueChores(services: Services, chores: Chores): Promise<void> {
  for (const [chore, run] of Object.entries(chores)) {
    try {
      if (await claim(services, chore)) await run(services);
    } catch (err) {
      services.log.error({ err, chore }, 'Housekeeping failed');
    }
  }
}

async function claim({ db, clock }: Services, chore: string): Promise<boolean> {
  const now = clock.now();
  const nextRunAt = now + hour;
  const claimed = await db
    .insertInto('housekeeping')
    .values({ chore, nextRunAt })
    .onConflict((conflict) =>
      conflict
        .column('chore')
        .doUpdateSet({ nextRunAt })
        .where((eb) =>
          eb('housekeeping.nextRunAt', '<=', now).or(
            'housekeeping.nextRunAt',
            '>',
            nextRunAt + clockSlack,
          ),
        ),
    )
    .returning('chore')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** Looks for due chores now and every few minutes. Stopping waits for the round in progress. */
export function startHousekeeping(services: Services, chores: Chores): () => Promise<void> {
  let round = runDueChores(services, chores);
  const timer = setInterval(() => {
    round = round.then(() => runDueChores(services, chores));
  }, 5 * minute);

  return () => {
    clearInterval(timer);
    return round;
  };
}
