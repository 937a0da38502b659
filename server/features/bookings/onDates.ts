import { liveStatuses, type Booking, type CalendarDate } from '#contract';

import type { Services } from '../../services';
import { presentBooking } from './present';
import { listColumns } from './rows';

/** Closing dates moves no work, so the operator is shown the orders that she has to move herself. */
export async function findBookingsOnDates(
  services: Services,
  { from, to }: Record<'from' | 'to', CalendarDate>,
): Promise<{ bookings: Booking[] }> {
  const rows = await services.db
    .selectFrom('bookings')
    .select(listColumns)
    .where('status', 'in', liveStatuses)
    .where('startDate', '<=', to)
    .where('endDate', '>=', from)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
  const hit = rows.filter(({ jobs }) =>
    jobs.some(
      ({ state, workDays }) =>
        state !== 'finished' && workDays.some((day) => from <= day && day <= to),
    ),
  );
  return { bookings: hit.map((row) => presentBooking(services, row)) };
}
