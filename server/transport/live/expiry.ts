import type { Socket } from 'socket.io';

import { precompiled, type Slots } from '../../database';
import type { Services } from '../../services';

const findExpiry = precompiled((db, { sessionId }: Slots<{ sessionId: string }>) =>
  db.selectFrom('sessions').select('expiresAt').where('id', '=', sessionId),
);

/**
 * Closes a socket once its session is due to expire: before the next event, or with the next
 * heartbeat. If use has extended the session meanwhile, its client simply connects again.
 */
export async function closeOnExpiry(
  { db, clock }: Services,
  socket: Socket,
  sessionId: string,
): Promise<void> {
  const [session] = await findExpiry(db, { sessionId });
  const expiresAt = session?.expiresAt ?? 0;

  function closeIfDue(): void {
    if (clock.now() >= expiresAt) socket.conn.close(true);
  }
  socket.onAnyOutgoing(closeIfDue);
  socket.conn.on('heartbeat', closeIfDue);
  // The session may have ended after it was checked and before its room was joined.
  closeIfDue();
}
