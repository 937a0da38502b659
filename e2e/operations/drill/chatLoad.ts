import { randomUUID } from 'node:crypto';

import { connectSocket, type TestSocket } from '../../../server/testing/socket';
import type { ApiUser } from '../../support/apiUser';
import type { ServerProcess } from '../../support/serverProcess';
import type { MessageRecord } from './acknowledged';
import { WrongAnswer, type Target } from './target';

/** Gives a function that sends one new message. */
export function chatLoad(
  target: Target,
  acknowledged: MessageRecord[],
  consultationId: string,
  sender: ApiUser,
): () => Promise<void> {
  const sockets = new WeakMap<ServerProcess, TestSocket>();

  return async () => {
    const message = { consultationId, clientId: randomUUID(), text: `Pesan ${randomUUID()}` };
    const { id, seq } = await target.write(async (server) => {
      const socket = sockets.get(server) ?? (await connectSocket(server.url, sender.token));
      sockets.set(server, socket);
      // A socket that has already closed would keep the message waiting for ever.
      if (!socket.raw.connected) throw new Error('The socket has closed');
      const answer = await socket.call('message:send', message);
      if ('code' in answer) throw new WrongAnswer(`message:send: ${answer.code}`);
      return answer;
    });
    acknowledged.push({ id, seq, text: message.text });
  };
}
