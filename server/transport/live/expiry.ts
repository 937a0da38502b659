import type { Socket } from 'socket.io';

import { precompiled, type Slots } from '../../database';
import type { Clock, Services } from '../../services';

const findExpiry = precompiled((db, { sessionId }: Slots<{ sessionId: string }>) =>
  db.selectFrom('sessions').select('expiresAt').where('id', '=', sessionId),
);

export async function expiryOf({ db }: Services, sessionId: string): Promise<number> {
  const [session] = await findExpiry(db, { sessionId });
  return session?.expiresAt ?? 0;
}

/**
 * Closes a socket once its session is due to expire: before the next event, or with the next
 * heartbeat. If use has extended the session meanwhile, its client simply connects again.
 */
export function closeOnExpiry(socket: Socket, expiresAt: number, clock: Clock): void {
  function closeIfDue(): void {
    if (clock.now() >= expiresAt) socket.conn.close(true);
  }
  socket.onAnyOutgoing(closeIfDue);
  socket.conn.on('heartbeat', closeIfDue);
}
