import * as z from 'zod';

import { id, instant } from './fields';

export const notification = z.object({
  id: z.string(),
  kind: z.enum(['booking', 'payment', 'message', 'consultation', 'business']),
  /** In the language that the recipient had chosen when it happened. */
  title: z.string(),
  body: z.string(),
  bookingId: z.string().nullable(),
  consultationId: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: instant,
});
export type Notification = z.infer<typeof notification>;

/** Which notifications were read: those that match every field given. With none, all of them. */
export const readNotifications = z
  .strictObject({ id, bookingId: id, consultationId: id })
  .partial()
  .optional();
export type ReadNotifications = z.infer<typeof readNotifications>;

export const badges = z.object({
  unreadNotifications: z.number(),
  unreadMessages: z.number(),
  /** Zero for all but consultants. */
  queuedChats: z.number(),
});
export type Badges = z.infer<typeof badges>;
