import { LRUCache } from 'lru-cache';

import type { Caller } from '../handlers';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { digest } from '../signing';
import { hour, second } from '../time';
import { idleLimit } from './sessions';

/** Gives the caller behind a token, or throws `UNAUTHORIZED`. */
export type Authenticate = (token: string) => Promise<Caller>;

/** Changes reach the cache at once by a signal. This bounds the harm should one be lost. */
const trustedFor = 30 * second;

export function createAuthenticator(services: Services): Authenticate {
  const cache = new LRUCache<string, { caller: Caller; readAt: number }>({ max: 20_000 });
  let changesSeen = 0;

  services.signals.on('userChanged', ({ userId }) => {
    changesSeen++;
    for (const [tokenHash, { caller }] of [...cache.entries()]) {
      if (caller.id === userId) cache.delete(tokenHash);
    }
  });

  services.signals.on('changesMissed', () => {
    changesSeen++;
    cache.clear();
  });

  return async (token) => {
    const tokenHash = digest(token);
    const now = services.clock.now();
    const cached = cache.get(tokenHash);
    if (cached && Math.abs(now - cached.readAt) < trustedFor) return cached.caller;

    const changesBefore = changesSeen;
    const caller = await readCaller(services, tokenHash, now);
    // A change that committed during the read may not be in it.
    if (changesSeen === changesBefore) cache.set(tokenHash, { caller, readAt: now });
    return caller;
  };
}

async function readCaller(services: Services, tokenHash: string, now: number): Promise<Caller> {
  const { expiresAt, ...caller } = await services.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'sessions.id as sessionId', 'role', 'name', 'phone', 'language'])
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() => new Refusal('UNAUTHORIZED'));

  const extended = now + idleLimit(caller.role);
  if (extended - expiresAt >= hour) await extend(services, caller.sessionId, extended);
  return caller;
}

/** Reading goes on working on a full disk, so a failure here does not fail the call. */
async function extend({ db, log }: Services, sessionId: string, expiresAt: number): Promise<void> {
  try {
    await db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
  } catch (err) {
    log.warn({ err }, 'A session could not be extended');
  }
}
