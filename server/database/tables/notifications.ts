import type { JSONColumnType } from 'kysely';

import type { Notification } from '#contract';

export interface NotificationTables {
  /** One row for each recipient. The recipients of one event share its id. */
  notifications: {
    id: string;
    userId: string;
    /** The customer whose name or words it carries. It is erased with her account. */
    aboutUserId: string | null;
    kind: Notification['kind'];
    title: string;
    body: string;
    bookingId: string | null;
    consultationId: string | null;
    isRead: boolean;
    createdAt: number;
    /** When a process may next try to push it. Null when there is nothing left to push. */
    pushDueAt: number | null;
    pushAttempts: number;
    /** When FCM last took it for one of her phones. */
    pushedAt: number | null;
    /** Between attempts: digests of the tokens that need no other one. */
    settledTokens: JSONColumnType<string[] | null, string | null, string | null>;
  };
}
