import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type {
  CalendarDate,
  Schedule,
  TimeOff,
  TimeOffInput,
  TimeOffList,
  TimeOffPreview,
} from '#contract';

import { useSession } from '../session/useSession';
import { useApiQuery, useCommand, type Command, type Query } from './useApi';

/** The week before stays while the next one loads, so the grid keeps its place. */
export function useSchedule(from: CalendarDate, enabled: boolean): Query<Schedule> {
  const { api } = useSession();
  const request = { query: { from } };
  return useQuery({
    queryKey: ['getSchedule', request],
    queryFn: ({ signal }) => api.getSchedule(request, { signal }),
    placeholderData: keepPreviousData,
    enabled,
  });
}

export function useTimeOff(id: string): Query<TimeOffList> {
  return useApiQuery('listTimeOff', { params: { id } });
}

/** Who was free a moment ago may not be now, so the answer is never shown twice. */
export function useTimeOffPreview(id: string, query: TimeOff): Query<TimeOffPreview> {
  return useApiQuery('previewTimeOff', { params: { id }, query }, { gcTime: 0 });
}

export function useAddTimeOff(id: string): Command<TimeOffInput, TimeOffList> {
  return useCommand(({ api }, body) => api.addTimeOff({ params: { id }, body }));
}

export function useRemoveTimeOff(id: string): Command<TimeOff> {
  return useCommand(({ api }, query) => api.removeTimeOff({ params: { id }, query }));
}
