import * as z from 'zod';

import { instant } from './fields';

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
