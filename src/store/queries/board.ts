import type {
  BookingCounts,
  CalendarDate,
  CrewOption,
  CrewSuggestions,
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
export function useCrewOptions(
  id: string,
  jobId: string | undefined,
  startDate?: CalendarDate,
): Query<CrewOption[]> {
  const request = { params: { id }, query: { jobId, startDate } };
  return useWholeList('listCrewOptions', request, { gcTime: 0, enabled: jobId !== undefined });
}

export function useCrewSuggestions(id: string, enabled: boolean): Query<CrewSuggestions> {
  return useApiQuery('suggestCrews', { params: { id } }, { gcTime: 0, enabled });
}

export function useDecidePayment(
  id: string,
  paymentId: string,
): Command<InputOf<'decidePayment', 'body'>, Payment> {
  return useCommand(({ api }, body) => api.decidePayment({ params: { id, paymentId }, body }));
}
