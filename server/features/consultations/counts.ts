import type { Database } from '../../database';
import type { Caller } from '../../services/handlers';
import { unreadColumn } from './access';

interface ChatCounts {
  queuedChats: number;
  unreadMessages: number;
}

/** What the badges show. Only a consultant has a queue. */
export async function countChats(
  db: Database,
  user: Pick<Caller, 'id' | 'role'>,
): Promise<ChatCounts> {
  const queued = db
    .selectFrom('consultations')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('status', '=', 'open');
  const { queuedChats, unreadMessages } = await db
    .selectFrom('consultations')
    .select(({ fn, lit }) => [
      (user.role === 'consultant' ? queued : lit(0)).as('queuedChats'),
      fn.sum<number | null>(unreadColumn(user)).as('unreadMessages'),
    ])
    .where(user.role === 'customer' ? 'customerId' : 'consultantId', '=', user.id)
    .executeTakeFirstOrThrow();
  return { queuedChats: queuedChats ?? 0, unreadMessages: unreadMessages ?? 0 };
}
