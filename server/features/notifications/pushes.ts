import type { Updateable } from 'kysely';

import { minute, second } from '../../basics/time';
import type { Row, Tables } from '../../database';
import type { Services } from '../../services';
import { digest } from '../../services/signing';
import { dropPushToken, findPushTokens } from '../accounts';
import { pushTimeOf } from './chatPace';
import type { SendPush } from './fcm';

const batchSize = 25;
const maxAttempts = 10;
const firstRetryMs = 10 * second;
/** Far longer than an attempt can take. If its process dies, another takes over after this. */
export const leaseMs = 2 * minute;

type Due = Row<'notifications'>;
type Progress = Updateable<Tables['notifications']>;

const finished = { pushDueAt: null, settledTokens: null };

/** Takes the pushes that are due and tries each once. False when none was. */
export async function pushNextBatch(services: Services, send: SendPush): Promise<boolean> {
  const batch = await lease(services);
  await Promise.all(
    batch.map((due) =>
      advance(services, send, due).catch((err: unknown) =>
        services.log.error({ err, notificationId: due.id }, 'A push failed and will be retried'),
      ),
    ),
  );
  return batch.length > 0;
}

/** Moving `pushDueAt` on is the lease: until then, no process sees the push as due. */
function lease({ db, clock }: Services): Promise<Due[]> {
  const now = clock.now();
  const due = db
    .selectFrom('notifications')
    .select(['userId', 'createdAt', 'id'])
    .where('pushDueAt', '<=', now)
    .orderBy('pushDueAt')
    .limit(batchSize)
    .forUpdate()
    .skipLocked()
    .$asTuple('userId', 'createdAt', 'id');
  return db
    .updateTable('notifications')
    .set((eb) => ({ pushDueAt: now + leaseMs, pushAttempts: eb('pushAttempts', '+', 1) }))
    .where((eb) => eb(eb.refTuple('userId', 'createdAt', 'id'), 'in', due))
    .returningAll()
    .execute();
}

/** What came of it is stored, unless another process has taken the lease over meanwhile. */
async function advance(services: Services, send: SendPush, due: Due): Promise<void> {
  await services.db
    .updateTable('notifications')
    .set(await takeTurn(services, send, due))
    .where('userId', '=', due.userId)
    .where('createdAt', '=', due.createdAt)
    .where('id', '=', due.id)
    .where('pushAttempts', '=', due.pushAttempts)
    .execute();
}

async function takeTurn(services: Services, send: SendPush, due: Due): Promise<Progress> {
  const pushDueAt = await pushTimeOf(services, due);
  if (pushDueAt === null) return finished;
  const mustWait = pushDueAt > services.clock.now();
  // Waiting uses up no attempt.
  return mustWait
    ? { pushDueAt, pushAttempts: due.pushAttempts - 1 }
    : attempt(services, send, due);
}

/** Tokens are looked up now, so a push never follows a phone to its next user. */
async function attempt(services: Services, send: SendPush, due: Due): Promise<Progress> {
  const { clock, log } = services;
  let { pushedAt } = due;
  const settled = new Set(due.settledTokens);
  const waits: number[] = [];

  async function pushTo(token: string): Promise<void> {
    const outcome = await send(token, due);
    if (outcome.result === 'later') waits.push(outcome.atLeastMs);
    else settled.add(digest(token));

    if (outcome.result === 'sent') pushedAt = clock.now();
    if (outcome.result === 'deadToken') await dropPushToken(services, token);
    if ('reason' in outcome) {
      const level = outcome.result === 'rejected' ? 'error' : 'warn';
      log[level]({ notificationId: due.id, reason: outcome.reason }, 'FCM did not take a push');
    }
  }

  const tokens = await findPushTokens(services, due.userId);
  await Promise.all(tokens.filter((token) => !settled.has(digest(token))).map(pushTo));

  if (waits.length === 0 || due.pushAttempts >= maxAttempts) return { ...finished, pushedAt };
  return {
    pushedAt,
    pushDueAt: clock.now() + Math.max(backOffMs(due.pushAttempts), ...waits),
    settledTokens: JSON.stringify([...settled]),
  };
}

function backOffMs(attempts: number): number {
  return Math.round(firstRetryMs * 2 ** (attempts - 1) * (1 + Math.random() / 2));
}
