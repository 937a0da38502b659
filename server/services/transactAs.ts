import { sql, type Expression, type SqlBool } from 'kysely';

import type { Services } from '.';
import { Refusal } from '../basics/refusal';
import { namedLock, precompiled, type Database, type Slots } from '../database';
import type { Caller } from './handlers';
import { transact, type Tx } from './transact';

/**
 * Runs a write for a signed-in caller, whom `work` gets as she is now. A person's writes take turns
 * with each other and with changes to her account, so a session that is live here is live at the commit.
 *
 * Locks are taken in one order, which rules out deadlocks:
 * 1. people: the caller and `accountOwnerId`, whose account the write changes;
 * 2. named locks, such as the catalogue's;
 * 3. bookings by id, then consultations by id, then workers by id;
 * 4. a user's row, to delete it or change its number. That waits for every write that refers to it.
 */
export function transactAs<Result>(
  services: Services | Tx,
  caller: Caller,
  work: (tx: Tx, caller: Caller) => Promise<Result>,
  accountOwnerId: string = caller.id,
): Promise<Result> {
  if (sessionToCheck(services, caller) === null)
    return transact(services, (tx) => work(tx, caller));

  return transact(services, async (tx) => {
    for (const id of new Set([caller.id, accountOwnerId].sort())) await lockPerson(tx, id);
    const now = tx.clock.now();
    const [current] = await findCaller(tx.db, { sessionId: caller.sessionId, now });
    if (!current) throw new Refusal('UNAUTHORIZED');
    return work({ ...tx, now }, current);
  });
}

/** Null inside a transaction, since whoever opened it has answered for its caller. */
export function sessionToCheck(services: Services | Tx, { sessionId }: Caller): string | null {
  return 'afterCommit' in services ? null : sessionId;
}

/** For a write of one statement, which needs no transaction: the session cannot end before it does. */
export function holdsSession(
  db: Database,
  sessionId: Expression<string | null>,
): Expression<SqlBool> {
  const session = db.selectFrom('sessions').select('id').where('id', '=', sessionId).forKeyShare();
  return sql<SqlBool>`(cast(${sessionId} as text) is null or exists ${session})`;
}

/** For a change to an account that no session asks for, such as one from the command line. */
export async function lockPerson({ db }: Tx, userId: string): Promise<void> {
  await takeTurn(db, { name: `person:${userId}` });
}

const takeTurn = precompiled((db, { name }: Slots<{ name: string }>) =>
  db.selectNoFrom((eb) => eb.parens(namedLock(name)).as('taken')),
);

const findCaller = precompiled(
  (db, { sessionId, now }: Slots<{ sessionId: string; now: number }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'sessions.id as sessionId', 'role', 'name', 'phone', 'language'])
      .select('isBlocked')
      .where('sessions.id', '=', sessionId)
      .where('expiresAt', '>', now)
      .where('active', '=', true),
);
