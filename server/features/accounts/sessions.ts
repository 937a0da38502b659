import { randomBytes, randomUUID } from 'node:crypto';

import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { Role } from '#contract';

import { day } from '../../basics/time';
import type { Tables } from '../../database';
import type { Services } from '../../services';
import { digest } from '../../services/signing';
import { transact, type Tx } from '../../services/transact';

const session = expressionBuilder<Tables, 'sessions'>();

export function idleLimit(role: Role): number {
  return (role === 'customer' ? 90 : 7) * day;
}

/** Gives the new session's token, which is not stored. */
export async function startSession(tx: Tx, user: { id: string; role: Role }): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId: user.id,
      tokenHash: digest(token),
      createdAt: tx.now,
      expiresAt: tx.now + idleLimit(user.role),
    })
    .execute();
  return token;
}

/** Ends one session or all of a user's. */
export function endSessions(tx: Tx, which: { id: string } | { userId: string }): Promise<void> {
  return endWhere(tx, session.and(which));
}

export function endIdleSessions(services: Services): Promise<void> {
  return transact(services, (tx) => endWhere(tx, session('expiresAt', '<=', tx.now)));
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
