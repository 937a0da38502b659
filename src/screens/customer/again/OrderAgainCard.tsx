import type { ReactElement } from 'react';

import { canOrderAgain } from '../../../store/draft/orderAgain';
import { useBookings } from '../../../store/queries/bookings';
import { useFormat } from '../../../utils/format';
import { OrderAgain } from './OrderAgain';

/** Offers her latest finished order on Home. One that she cancelled is not pressed on her. */
export function OrderAgainCard(): ReactElement | null {
  const format = useFormat();
  const latest = useBookings().data?.find(
    (order) => order.status === 'completed' && canOrderAgain(order),
  );
  if (!latest) return null;
  const subtitle = `${format.title(latest)} · ${format.shortDate(latest.startDate)}`;
  return <OrderAgain order={latest} subtitle={subtitle} />;
}
