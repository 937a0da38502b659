import { LRUCache } from 'lru-cache';

import { Refusal } from '../../basics/refusal';
import { hour, second } from '../../basics/time';
import { precompiled, type Slots } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import { digest } from '../../services/signing';
import { idleLimit } from './sessions';

/** Gives the caller behind a token, or throws `UNAUTHORIZED`. */
export type Authenticate = (token: string) => Promise<Caller>;

/** Changes reach the cache at once by a signal. This bounds the harm should one be lost. */
const trustedFor = 30 * second;
const cachedSessions = 20_000;

interface Cached {
  caller: Caller;
  readAt: number;
  /** How many changes had been signalled when the read began. A later one may not be in it. */
  changesBefore: number;
}

export function createAuthenticator(services: Services): Authenticate {
  const cache = new LRUCache<string, Cached>({ max: cachedSessions });
  const lastChangeOf = new Map<string, number>();
  let changes = 0;
  let lastChangeOfAll = 0;

  function distrustAll(): void {
    lastChangeOfAll = ++changes;
    lastChangeOf.clear();
  }
  services.signals.on('changesMissed', distrustAll);
  services.signals.on('userChanged', ({ userId }) => {
    lastChangeOf.set(userId, ++changes);
    if (lastChangeOf.size > cachedSessions) distrustAll();
  });

  const isTrusted = ({ caller, readAt, changesBefore }: Cached, now: number): boolean =>
    Math.abs(now - readAt) < trustedFor &&
    changesBefore >= (lastChangeOf.get(caller.id) ?? lastChangeOfAll);

  return async (token) => {
    const tokenHash = digest(token);
    const now = services.clock.now();
    const cached = cache.get(tokenHash);
    if (cached && isTrusted(cached, now)) return cached.caller;

    const changesBefore = changes;
    const caller = await readCaller(services, tokenHash, now);
    cache.set(tokenHash, { caller, readAt: now, changesBefore });
    return caller;
  };
}

const findSession = precompiled(
  (db, { tokenHash, now }: Slots<{ tokenHash: string; now: number }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'sessions.id as sessionId', 'role', 'name', 'phone', 'language'])
      .select(['isBlocked', 'expiresAt'])
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', now)
      .where('active', '=', true),
);

async function readCaller(services: Services, tokenHash: string, now: number): Promise<Caller> {
  const [session] = await findSession(services.db, { tokenHash, now });
  if (!session) throw new Refusal('UNAUTHORIZED');
  const { expiresAt, ...caller } = session;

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
