import { randomBytes, randomUUID } from 'node:crypto';

import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { roles, type Role } from '#contract';

import { day } from '../../basics/time';
import type { Tables } from '../../database';
import type { Services } from '../../services';
import { digest } from '../../services/signing';
import { transact, type Tx } from '../../services/transact';
import { clockSlack } from '../../services/wrongClock';
import { forgetSignedOutDevices, rememberDevice } from './devices';

const session = expressionBuilder<Tables, 'sessions'>();

export function idleLimit(role: Role): number {
  return (role === 'customer' ? 90 : 7) * day;
}

/** Gives the new session's token, which is not stored. */
export async function startSession(
  tx: Tx,
  user: { id: string; role: Role },
  deviceHash: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId: user.id,
      tokenHash: digest(token),
      deviceHash,
      createdAt: tx.now,
      expiresAt: tx.now + idleLimit(user.role),
    })
    .execute();
  await rememberDevice(tx, user.id, deviceHash);
  return token;
}

export function endSession(tx: Tx, id: string): Promise<void> {
  return endWhere(tx, session('id', '=', id));
}

/** Her devices are then strangers again, apart from that of the session that is spared. */
export async function signOutEverywhere(tx: Tx, userId: string, sparedId = ''): Promise<void> {
  await endWhere(tx, session('userId', '=', userId).and('id', '!=', sparedId));
  await forgetSignedOutDevices(tx, userId);
}

export async function endIdleSessions(services: Services): Promise<void> {
  await transact(services, (tx) => endWhere(tx, session('expiresAt', '<=', tx.now)));
  for (const role of roles) await shortenOverlong(services, role);
}

/** A clock that was ahead must not keep an idle session alive. */
async function shortenOverlong({ db, clock }: Services, role: Role): Promise<void> {
  const expiresAt = clock.now() + idleLimit(role);
  await db
    .updateTable('sessions')
    .set({ expiresAt })
    .where('expiresAt', '>', expiresAt + clockSlack)
    .where('userId', 'in', db.selectFrom('users').select('id').where('role', '=', role))
    .execute();
}

/** Their push tokens go with them, and their sockets close. */
async function endWhere(tx: Tx, which: Expression<SqlBool>): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where(which)
    .returning(['id', 'userId'])
    .execute();
  tx.afterCommit(() => {
    for (const { id, userId } of ended) {
      tx.signals.send('userChanged', { userId, endedSessionIds: [id] });
    }
  });
}
