import pLimit from 'p-limit';

import { Refusal } from '../../basics/refusal';
import type { Authenticate } from '../../features/accounts';
import type { Services } from '../../services';
import type { SocketServer } from './hub';

/**
 * After a gap between processes, closes the sockets whose sessions ended meanwhile and has the rest
 * catch up. They take turns, so that thousands of them do not swamp a database that has just come back.
 */
export function resyncAfterGaps(
  io: SocketServer,
  { signals, log }: Services,
  authenticate: Authenticate,
): void {
  const inTurn = pLimit(2);

  signals.on('changesMissed', () => {
    const sockets = [...io.sockets.sockets.values()];
    log.info({ sockets: sockets.length }, 'Events may have been missed, so clients will catch up');
    inTurn.clearQueue();
    for (const socket of sockets) {
      void inTurn(async () => {
        try {
          if (socket.connected) await authenticate(socket.data.token);
          socket.emit('resync', {});
        } catch (error) {
          // With only its transport closed, a client connects again, and catches up then.
          if (error instanceof Refusal) socket.disconnect(true);
          else socket.conn.close();
        }
      });
    }
  });
}
