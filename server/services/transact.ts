import { sql } from 'kysely';

import { isDeadlock, namedLock } from '../database';
import type { Emit, Services } from '.';

/** The services as seen inside a transaction, so whatever takes `Services` can join one. */
export interface Tx extends Services {
  /** When the transaction began, in epoch milliseconds. */
  now: number;
  /** Goes out after the commit, and never after a rollback. */
  emit: Emit;
  /** Runs before the call is answered. A failure is logged, since the write itself stands. */
  afterCommit(effect: Effect): void;
}

type Effect = (services: Services) => unknown;

const attempts = 3;

export const deadlockWarning = 'A transaction was run again after a deadlock';

/**
 * Runs `work` as one transaction, or as part of the one that it is given.
 * A write for a signed-in caller goes through `transactAs`, which also gives the order of locks.
 */
export async function transact<Result>(
  services: Services | Tx,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  if ('afterCommit' in services) return work({ ...services, now: services.clock.now() });
  for (let attempt = 1; ; attempt++) {
    try {
      return await transactOnce(services, work);
    } catch (error) {
      if (!isDeadlock(error) || attempt === attempts) throw error;
      services.log.warn({ err: error }, deadlockWarning);
    }
  }
}

async function transactOnce<Result>(
  services: Services,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const effects: Effect[] = [];
  const result = await services.db.transaction().execute((db) =>
    work({
      ...services,
      db,
      now: services.clock.now(),
      emit: (...event) => effects.push(() => services.live.emit(...event)),
      afterCommit: (effect) => effects.push(effect),
    }),
  );
  await Promise.all(
    effects.map(async (effect) => {
      try {
        await effect(services);
      } catch (err) {
        services.log.error({ err }, 'A step after a commit failed');
      }
    }),
  );
  return result;
}

/** Makes transactions that name the same thing take turns, where there is no one row to lock. */
export async function lock(tx: Tx, name: string): Promise<void> {
  await sql`select ${namedLock(name)}`.execute(tx.db);
}
