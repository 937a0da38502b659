import { dateIn, deliveriesOf, isSupplied } from '#contract';

import type { BookingRow } from '../rows';

type Columns = Pick<BookingRow, 'deliveryNotes' | 'firstDeliveryOn'>;

export const noDeliveries: Columns = { deliveryNotes: null, firstDeliveryOn: null };

/** What a booking's row says about its deliveries after any step. */
export function deliveryColumnsOf(booking: BookingRow, now: number): Columns {
  const today = dateIn(booking.timeZone, now);
  const deliveryNotes = { ...booking.deliveryNotes };
  for (const { changeId } of booking.materials) {
    if (changeId) deliveryNotes[changeId] ??= { addedOn: today };
  }
  const [first] = isSupplied(booking.status)
    ? deliveriesOf({ ...booking, deliveryNotes }, today)
    : [];
  return { deliveryNotes, firstDeliveryOn: first?.date ?? null };
}
