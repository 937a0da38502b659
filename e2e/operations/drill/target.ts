import type { ServerProcess, Settings } from '../../support/serverProcess';
import { serve } from '../support/business';

export type Target = ReturnType<typeof targetOf>;

/** A server that is killed and started again, and a way for its users to carry on regardless. */
export function targetOf(first: ServerProcess, settings: Settings) {
  let current = Promise.resolve(first);
  const killed = new WeakSet<ServerProcess>();
  const counts = { kills: 0, acknowledged: 0, cutOff: 0 };
  let onAcknowledged = () => {};

  return {
    counts,

    /** Sends one write until it is answered, as the app does. `isRetry`: an earlier try was cut off. */
    async write<Answer>(send: (server: ServerProcess, isRetry: boolean) => Promise<Answer>) {
      for (let isRetry = false; ; isRetry = true) {
        const server = await current;
        try {
          const answer = await send(server, isRetry);
          counts.acknowledged++;
          onAcknowledged();
          return answer;
        } catch (error) {
          if (!killed.has(server) || error instanceof WrongAnswer) {
            throw new Error(`A write failed. The server printed:\n${server.output.join('\n')}`, {
              cause: error,
            });
          }
          counts.cutOff++;
        }
      }
    },

    /** Resolves once this many more writes have been acknowledged. */
    afterWrites(more: number) {
      const goal = counts.acknowledged + more;
      return new Promise<void>((resolve) => {
        onAcknowledged = () => counts.acknowledged >= goal && resolve();
      });
    },

    async killAndRestart() {
      const server = await current;
      killed.add(server);
      current = server.stop('SIGKILL').then(() => serve(settings));
      counts.kills++;
      await current;
    },

    stop: async () => (await current).stop('SIGKILL'),
  };
}

/** The server answered, and not as it should. A kill is no excuse for that. */
export class WrongAnswer extends Error {}
