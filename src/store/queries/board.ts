import {
  isCrewOf,
  type BookingCounts,
  type BookingDetail,
  type CalendarDate,
  type CrewOption,
  type InputOf,
  type Payment,
  type SetupStep,
} from '#contract';

import { bookingKey } from './bookings';
import { useApiQuery, useCommand, useWholeList, type Command, type Query } from './useApi';

export function useBookingCounts(): Query<BookingCounts> {
  return useApiQuery('countBookings', {});
}

export function useMissingSetup(): SetupStep[] {
  return useApiQuery('getSetupChecklist', {}).data?.missing ?? [];
}

/** Who was free a moment ago may not be now, so the answer is never shown twice. */
export function useCrewOptions(id: string, startDate: CalendarDate): Query<CrewOption[]> {
  return useWholeList('listCrewOptions', { params: { id }, query: { startDate } }, { gcTime: 0 });
}

/** Assigns the crew and confirms. Each call names the version that the one before it left. */
export function useConfirmWithCrew(booking: BookingDetail): Command<string[], BookingDetail> {
  const { id } = booking;
  return useCommand(async ({ api, queries }, workerIds) => {
    const params = { id };
    let { version } = booking;
    if (!isCrewOf(booking, workerIds)) {
      const body = { action: 'assignWorkers', workerIds, version } as const;
      ({ version } = await api.actOnBooking({ params, body }));
    }
    const confirmed = await api.actOnBooking({ params, body: { action: 'confirm', version } });
    queries.client.setQueryData(bookingKey(id), confirmed);
    return confirmed;
  });
}

export function useDecidePayment({
  id: paymentId,
  bookingId: id,
}: Payment): Command<InputOf<'decidePayment', 'body'>, Payment> {
  return useCommand(({ api }, body) => api.decidePayment({ params: { id, paymentId }, body }));
}
