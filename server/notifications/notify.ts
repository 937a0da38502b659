import { sql } from 'kysely';
import { v7 as orderedId } from 'uuid';

import type { Language, Notification, Role } from '#contract';

import type { Tx } from '../transact';
import { presentNotification, shownColumns } from './inbox';

export type NotificationTexts = Record<Language, { title: string; body: string }>;

export interface Notice {
  to: { userIds: readonly string[] } | { role: Role };
  kind: Notification['kind'];
  texts: NotificationTexts;
  bookingId?: string;
  consultationId?: string;
  /** The customer whose name or words the texts carry. They are erased with her account. */
  aboutUserId?: string | null;
}

/** Stores the notice for each active recipient in one statement. It goes out after the commit. */
export async function notify(tx: Tx, { to, texts, ...notice }: Notice): Promise<void> {
  if ('userIds' in to && to.userIds.length === 0) return;

  const inLanguage = (part: 'title' | 'body'): unknown =>
    sql`case "language" when 'en' then ${texts.en[part]} else ${texts.id[part]} end`;
  const dueIfReachable = sql`case when "notificationsEnabled" and exists (
    select 1 from "sessions" where "userId" = "users"."id" and "pushToken" is not null
  ) then cast(${tx.now} as bigint) end`;

  const values = {
    // Rising ids keep the notifications of one millisecond in order.
    id: orderedId(),
    userId: sql.ref('users.id'),
    aboutUserId: notice.aboutUserId ?? null,
    kind: notice.kind,
    title: inLanguage('title'),
    body: inLanguage('body'),
    bookingId: notice.bookingId ?? null,
    consultationId: notice.consultationId ?? null,
    isRead: false,
    createdAt: tx.now,
    pushDueAt: tx.pushSender ? dueIfReachable : null,
    pushAttempts: 0,
  };
  const isRecipient =
    'role' in to ? sql`"role" = ${to.role}` : sql`"id" in (${sql.join(to.userIds)})`;

  const stored = await tx.db
    .insertInto('notifications')
    .columns(Object.keys(values) as (keyof typeof values)[])
    .expression(
      sql`select ${sql.join(Object.values(values))} from "users" where "active" and ${isRecipient}`,
    )
    .returning([...shownColumns, 'userId', 'pushDueAt'])
    .execute();

  for (const row of stored) {
    tx.emit({ userIds: [row.userId] }, 'notification:new', presentNotification(row));
  }
  if (stored.some(({ pushDueAt }) => pushDueAt !== null)) {
    tx.afterCommit(() => void tx.pushSender?.sendDue());
  }
}
