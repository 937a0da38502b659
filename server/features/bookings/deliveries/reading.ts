import {
  addDays,
  byDate,
  dateIn,
  decide,
  deliveriesOf,
  deliveryDaysListed,
  type BookingFacts,
  type Delivery,
  type DeliveryAction,
  type ListedDelivery,
  type Role,
} from '#contract';

import { day } from '../../../basics/time';
import type { Services } from '../../../services';
import { factsOf, type BookingRow } from '../rows';

export function presentDeliveries(
  booking: BookingRow,
  role: Role,
  facts: BookingFacts,
): Delivery[] {
  return deliveriesOf(booking, facts.today).map((delivery) => {
    const fitting: DeliveryAction[] =
      delivery.state === 'delivered' ? ['undoDelivered'] : ['setDeliveryDate', 'markDelivered'];
    return { ...delivery, allowedActions: fitting.filter((it) => decide(it, role, facts).ok) };
  });
}

/** One query, off an index that holds only the paid orders that are not yet over. */
export async function listDeliveries({
  db,
  clock,
}: Services): Promise<{ deliveries: ListedDelivery[] }> {
  const now = clock.now();
  // The day turns first in the east.
  const horizon = addDays(dateIn('Asia/Jayapura', now), deliveryDaysListed);
  const bookings = await db
    .selectFrom('bookings')
    .selectAll()
    // With both bounds, PostgreSQL takes the index even before it has statistics on the column.
    .where('firstDeliveryOn', '>', '')
    .where('firstDeliveryOn', '<', horizon)
    .execute();
  bookings.sort((one, other) => one.code.localeCompare(other.code));
  return { deliveries: bookings.flatMap((booking) => listedOf(booking, now)).sort(byDate) };
}

/** What was ticked stays for the rest of that day, so that a slip can be undone. */
function listedOf(booking: BookingRow, now: number): ListedDelivery[] {
  const { id, code, startDate, timeZone, customerName, customerPhone, address } = booking;
  const order = { id, code, startDate, timeZone, customerName, customerPhone, address };
  const facts = factsOf(booking, now, false);
  return presentDeliveries(booking, 'operator', facts)
    .filter(({ deliveredOn }) => deliveredOn === null || deliveredOn === facts.today)
    .map((delivery) => {
      const daysAhead = (Date.parse(delivery.date) - Date.parse(facts.today)) / day;
      return { ...delivery, daysAhead, order };
    })
    .filter(({ daysAhead }) => daysAhead < deliveryDaysListed);
}
