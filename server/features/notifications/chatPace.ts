import { hour, minute } from '../../basics/time';
import type { Row } from '../../database';
import type { Services } from '../../services';
import { nextAllowedAt } from '../../services/allowance';

// FCM lets a phone have a burst of 20 pushes, and then one every three minutes. A chat gets a
// quarter of that burst, so that a lively one cannot hold up the news of an order.
const burst = { most: 5, perMs: 15 * minute };
const steady = { most: 1, perMs: 3 * minute };
/** Keeps the search short. Only a push that was retried for longer than this goes uncounted. */
const lookBackMs = hour;

/**
 * When a push may go, or null if it need not. A chat has one entry in the tray, so its push is
 * dropped once she has read it or a later one takes its place. The last is only ever delayed.
 */
export async function pushTimeOf(
  { db, clock }: Services,
  { userId, consultationId, createdAt, id, isRead }: Row<'notifications'>,
): Promise<number | null> {
  const now = clock.now();
  if (consultationId === null) return now;
  if (isRead) return null;

  const ofChat = db.selectFrom('notifications').where((eb) => eb.and({ userId, consultationId }));
  const successor = await ofChat
    .select('id')
    .where((eb) => eb(eb.refTuple('createdAt', 'id'), '>', eb.tuple(createdAt, id)))
    .where((eb) => eb('pushDueAt', 'is not', null).or('pushedAt', 'is not', null))
    .limit(1)
    .executeTakeFirst();
  if (successor) return null;

  const others = ofChat.where('createdAt', '>', now - lookBackMs).where('id', '!=', id);
  return Math.min(
    await nextAllowedAt(others, 'pushedAt', burst, now),
    await nextAllowedAt(others, 'pushedAt', steady, now),
  );
}
