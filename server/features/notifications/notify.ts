import { sql, type Expression, type SqlBool } from 'kysely';
import { v7 as orderedId } from 'uuid';

import type { Language, Notification, Role } from '#contract';

import { isOneOf, precompiled, type Database, type Row, type Slots } from '../../database';
import type { Tx } from '../../services/transact';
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

interface Fields
  extends
    Pick<
      Row<'notifications'>,
      'id' | 'aboutUserId' | 'kind' | 'bookingId' | 'consultationId' | 'createdAt' | 'pushDueAt'
    >,
    Record<`${'title' | 'body'}${'Id' | 'En'}`, string> {
  /** A role, or user ids as a JSON array. */
  to: string;
}

type Stored = Pick<Row<'notifications'>, (typeof shownColumns)[number] | 'userId' | 'pushDueAt'>;

function storing(
  isRecipient: (to: Expression<string>) => Expression<SqlBool>,
): (db: Database, fields: Fields) => Promise<Stored[]> {
  return precompiled((db, { to, titleId, titleEn, bodyId, bodyEn, ...fields }: Slots<Fields>) => {
    const values = {
      ...fields,
      userId: sql.ref('users.id'),
      title: sql`case "language" when 'en' then ${titleEn} else ${titleId} end`,
      body: sql`case "language" when 'en' then ${bodyEn} else ${bodyId} end`,
      isRead: false,
      pushDueAt: sql`case when "notificationsEnabled" and exists (
        select 1 from "sessions" where "userId" = "users"."id" and "pushToken" is not null
      ) then cast(${fields.pushDueAt} as bigint) end`,
      pushAttempts: 0,
    };
    return db
      .insertInto('notifications')
      .columns(Object.keys(values) as (keyof typeof values)[])
      .expression(
        sql`select ${sql.join(Object.values(values))} from "users" where "active" and ${isRecipient(to)}`,
      )
      .returning([...shownColumns, 'userId', 'pushDueAt']);
  });
}

const storeForRole = storing((role) => sql`"role" = ${role}`);
const storeForUsers = storing((ids) => isOneOf('id', ids));

/** Stores the notice for each active recipient in one statement. It goes out after the commit. */
export async function notify(tx: Tx, { to, texts, ...notice }: Notice): Promise<void> {
  if ('userIds' in to && to.userIds.length === 0) return;

  const stored = await ('role' in to ? storeForRole : storeForUsers)(tx.db, {
    to: 'role' in to ? to.role : JSON.stringify(to.userIds),
    // Rising ids keep the notifications of one millisecond in order.
    id: orderedId(),
    aboutUserId: notice.aboutUserId ?? null,
    kind: notice.kind,
    titleId: texts.id.title,
    titleEn: texts.en.title,
    bodyId: texts.id.body,
    bodyEn: texts.en.body,
    bookingId: notice.bookingId ?? null,
    consultationId: notice.consultationId ?? null,
    createdAt: tx.now,
    pushDueAt: tx.pushSender ? tx.now : null,
  });

  for (const row of stored) {
    tx.emit({ userIds: [row.userId] }, 'notification:new', presentNotification(row));
  }
  if (stored.some(({ pushDueAt }) => pushDueAt !== null)) {
    tx.afterCommit(() => void tx.pushSender?.sendDue());
  }
}
