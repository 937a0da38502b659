import type {
  BookingCounts,
  CalendarDate,
  CrewOption,
  InputOf,
  Payment,
  SetupStep,
} from '#contract';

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

export function useDecidePayment(
  id: string,
  paymentId: string,
): Command<InputOf<'decidePayment', 'body'>, Payment> {
  return useCommand(({ api }, body) => api.decidePayment({ params: { id, paymentId }, body }));
}
