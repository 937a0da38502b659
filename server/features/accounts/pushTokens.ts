import type { NotNull } from 'kysely';

import type { Services } from '../../services';
import { lock, type Tx } from '../../services/transact';

/** A token moves to the session that registers it, so a phone's last user gets no more pushes. */
export async function setPushToken(
  tx: Tx,
  sessionId: string,
  pushToken: string | null,
): Promise<void> {
  if (pushToken !== null) {
    await lock(tx, `pushToken:${pushToken}`);
    await dropPushToken(tx, pushToken);
  }
  await tx.db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
}

export async function dropPushToken({ db }: Services, pushToken: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .execute();
}

/** Where a push for this user may go now: nowhere when they have turned notifications off. */
export async function findPushTokens({ db, clock }: Services, userId: string): Promise<string[]> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('pushToken')
    .where('userId', '=', userId)
    .where('pushToken', 'is not', null)
    .where('expiresAt', '>', clock.now())
    .where('notificationsEnabled', '=', true)
    .$narrowType<{ pushToken: NotNull }>()
    .execute();
  return sessions.map(({ pushToken }) => pushToken);
}
