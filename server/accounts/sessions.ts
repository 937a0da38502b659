import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Role } from '#contract';

import type { Services } from '../services';
import { day } from '../time';
import { transact, type Tx } from '../transact';

export function idleLimit(role: Role): number {
  return (role === 'customer' ? 90 : 7) * day;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Gives the new session's token, which is not stored. */
export async function startSession(tx: Tx, user: { id: string; role: Role }): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId: user.id,
      tokenHash: hashToken(token),
      createdAt: tx.now,
      expiresAt: tx.now + idleLimit(user.role),
    })
    .execute();
  return token;
}

/** Ends one session or all of a user's. Their push tokens go with them, and their sockets close. */
export async function endSessions(
  tx: Tx,
  which: { id: string } | { userId: string },
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where((eb) => eb.and(which))
    .returning(['id', 'userId'])
    .execute();
  announceEnd(tx, ended);
}

export async function endIdleSessions(services: Services): Promise<void> {
  await transact(services, async (tx) => {
    const ended = await tx.db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', tx.now)
      .returning(['id', 'userId'])
      .execute();
    announceEnd(tx, ended);
  });
}

function announceEnd(tx: Tx, sessions: { id: string; userId: string }[]): void {
  tx.afterCommit(() => {
    for (const { id, userId } of sessions) {
      tx.signals.send('userChanged', { userId, endedSessionIds: [id] });
    }
  });
}
