import type { BookingDetail } from '#contract';

import type { ApiUser } from './apiUser';
import { daysFromNow } from './orders';
import { clearToStart, orderWithCement, startOn } from './renovations';

/** "Dinding dapur": 2 masons for 3 days and 10 sacks of cement, done by one worker and completed. */
export async function finishedOrder(
  operator: ApiUser,
  her: ApiUser & { addressId: string },
): Promise<BookingDetail> {
  const order = await orderWithCement(her, { title: 'Dinding dapur' });
  await startOn(operator, await clearToStart(operator, order), daysFromNow(0));
  return her.call('actOnBooking', { params: { id: order.id }, body: { action: 'complete' } });
}
