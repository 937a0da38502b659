import { skipToken, useQuery } from '@tanstack/react-query';

import type { Booking, BookingDetail, ChangeEffect, ChangeInput, InputOf } from '#contract';

import type { Session } from '../session/openSession';
import type { QueryKey } from '../session/queryCache';
import { useSession, useUser } from '../session/useSession';
import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type Command,
  type PagedQuery,
  type Query,
} from './useApi';

export type BookingFilter = InputOf<'listBookings', 'query'>;
export type BookingCommandInput = InputOf<'actOnBooking', 'body'>;

export function bookingKey(id: string): QueryKey {
  return ['getBooking', { params: { id } }];
}

export function useBookings(filter: BookingFilter = {}): PagedQuery<Booking> {
  // Only the board shows crews in a list.
  const trim = useUser().role === 'customer' ? { withoutCrews: true } : undefined;
  return usePagedQuery('listBookings', { query: filter }, { trim });
}

export function useBooking(id: string): Query<BookingDetail> {
  return useApiQuery('getBooking', { params: { id } });
}

/** Takes a step in the booking process, and shows the booking that the server answers with. */
export async function takeBookingStep(
  { api, queries }: Session,
  id: string,
  command: BookingCommandInput,
): Promise<BookingDetail> {
  const booking = await api.actOnBooking({ params: { id }, body: command });
  queries.show(bookingKey(id), () => booking);
  return booking;
}

export function useBookingCommand(id: string): Command<BookingCommandInput, BookingDetail> {
  return useCommand((session, command) => takeBookingStep(session, id, command));
}

/** What a change would do at today's prices. It is never the answer to an earlier input. */
export function useChangePreview(id: string, body: ChangeInput | null): Query<ChangeEffect> {
  const { api } = useSession();
  const params = { id };
  return useQuery({
    queryKey: ['previewChange', { params, body }],
    queryFn: body ? ({ signal }) => api.previewChange({ params, body }, { signal }) : skipToken,
    gcTime: 0,
  });
}
