import type { Notification } from '#contract';

/** The screen that a notification opens, whatever the user's role. */
export function destinationOf({
  bookingId,
  consultationId,
}: Pick<Notification, 'bookingId' | 'consultationId'>): {
  name: 'Order' | 'Chat';
  id: string;
} | null {
  if (bookingId) return { name: 'Order', id: bookingId };
  return consultationId ? { name: 'Chat', id: consultationId } : null;
}
