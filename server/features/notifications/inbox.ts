import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { sql, type SqlBool } from 'kysely';

import type { Notification, ReadNotifications } from '#contract';

import { day, toInstant } from '../../basics/time';
import { mapPage, readPage, type Database, type Row } from '../../database';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';

const keptDays = 90;
const prunedAtOnce = 2_000;

export const shownColumns = [
  'id',
  'kind',
  'title',
  'body',
  'bookingId',
  'consultationId',
  'isRead',
  'createdAt',
] as const;

export function presentNotification(
  row: Pick<Row<'notifications'>, (typeof shownColumns)[number]>,
): Notification {
  const { id, kind, title, body, bookingId, consultationId, isRead } = row;
  const createdAt = toInstant(row.createdAt);
  return { id, kind, title, body, bookingId, consultationId, isRead, createdAt };
}

export function notificationHandlers(
  services: Services,
): Handlers<'listNotifications' | 'markNotificationsRead'> {
  return {
    async listNotifications({ user, query }) {
      const page = await readPage(
        services.db.selectFrom('notifications').select(shownColumns).where('userId', '=', user.id),
        { by: { createdAt: 'integer', id: 'text' }, direction: 'desc', ...query },
      );
      return mapPage(page, presentNotification);
    },
    markNotificationsRead: ({ user, body }) =>
      transactAs(services, user, (tx) => markRead(tx, user.id, body)),
  };
}

// Spelt as in the partial index, or SQLite would not use it.
const isUnread = sql<SqlBool>`not "isRead"`;

export async function countUnreadNotifications(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where(isUnread)
    .executeTakeFirstOrThrow();
  return count;
}

/** Those of one chat. */
export function markNotificationsRead(
  tx: Tx,
  userId: string,
  consultationId: string,
): Promise<void> {
  return markRead(tx, userId, { consultationId });
}

async function markRead(tx: Tx, userId: string, which: ReadNotifications): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where((eb) => eb.and({ ...which, userId }))
    .where(isUnread)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) tx.emit({ userIds: [userId] }, 'notifications:changed', {});
}

/** For a consultant who leaves chats: these quote the customer, and open nothing any more. */
export async function withdrawNotifications(
  tx: Tx,
  userId: string,
  consultationIds: readonly string[],
): Promise<void> {
  if (consultationIds.length === 0) return;
  await tx.db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('consultationId', 'in', consultationIds)
    .execute();
  tx.emit({ userIds: [userId] }, 'notifications:changed', {});
}

/** Works in batches, since a long delete would hold up every other write on SQLite. */
export async function pruneNotifications({ db, clock }: Services): Promise<void> {
  const batch = db
    .selectFrom('notifications')
    .select('createdAt')
    .where('createdAt', '<', clock.now() - keptDays * day)
    .orderBy('createdAt')
    .limit(prunedAtOnce);
  const prune = db
    .deleteFrom('notifications')
    .where('createdAt', '<=', (eb) =>
      eb.selectFrom(batch.as('batch')).select(({ fn }) => fn.max('batch.createdAt').as('last')),
    );
  while ((await prune.executeTakeFirstOrThrow()).numDeletedRows > 0) await yieldToRequests();
}
