import type { Booking, BookingDetail, InputOf } from '#contract';

import type { QueryKey } from '../session/queryCache';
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
  return usePagedQuery('listBookings', { query: filter });
}

export function useBooking(id: string): Query<BookingDetail> {
  return useApiQuery('getBooking', { params: { id } });
}

/** Takes a step in the booking process, and shows the booking that the server answers with. */
export function useBookingCommand(id: string): Command<BookingCommandInput, BookingDetail> {
  return useCommand(async ({ api, queries }, command) => {
    const booking = await api.actOnBooking({ params: { id }, body: command });
    queries.client.setQueryData(bookingKey(id), booking);
    return booking;
  });
}
