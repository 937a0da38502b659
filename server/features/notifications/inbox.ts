import { setImmediate as yieldToRequests } from 'node:timers/promises';

import { sql, type SqlBool } from 'kysely';

import type { Notification } from '#contract';

import { day, toInstant } from '../../basics/time';
import { mapPage, readPage, type Row } from '../../database';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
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
    markNotificationsRead: ({ user }) =>
      transactAs(services, user, (tx) => markNotificationsRead(tx, user.id)),
  };
}

/** All of the user's notifications, or those of one chat. */
export async function markNotificationsRead(
  { db }: Services,
  userId: string,
  consultationId?: string,
): Promise<void> {
  const unread = db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    // Spelt as in the partial index, or SQLite would not use it.
    .where(sql<SqlBool>`not "isRead"`);
  await (consultationId ? unread.where('consultationId', '=', consultationId) : unread).execute();
}

/** For a consultant who leaves chats: these quote the customer, and open nothing any more. */
export async function withdrawNotifications(
  { db }: Services,
  userId: string,
  consultationIds: readonly string[],
): Promise<void> {
  if (consultationIds.length === 0) return;
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('consultationId', 'in', consultationIds)
    .execute();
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
