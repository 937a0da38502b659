import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Booking, BookingDetail, BookingInput } from '#contract';

import type { LocalFile } from '../../utils/device/files';
import type { Session } from '../session/openSession';
import { useIsOffline, useSession } from '../session/useSession';
import { bookingKey, takeBookingStep } from './bookings';
import { useApiQuery, useCommand, type Command, type PagedQuery, type Query } from './useApi';

const ordersKeptReady = 20;

/**
 * Saves the draft on the server, which prices it. That is safe to repeat and submits nothing. If
 * the answer is no longer a draft, an earlier submit got through.
 */
export function usePricedDraft(body: BookingInput | null): Query<BookingDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['createBooking', { body }],
    queryFn: body ? ({ signal }) => api.createBooking({ body }, { signal }) : skipToken,
    gcTime: 0,
  });
}

/** Submits the very draft that is on screen. After a refusal the draft is priced again. */
export function useSubmitDraft(): Command<BookingDetail, BookingDetail> {
  return useCommand((session, { id, version, totalIdr }) =>
    takeBookingStep(session, id, { action: 'submit', version, expectedTotalIdr: totalIdr }),
  );
}

/** A retry sends the link of the first upload again, so a lost reply never makes a second proof. */
export function useSendProof(id: string): Command<LocalFile> {
  const [uploaded] = useState(() => new WeakMap<LocalFile, string>());
  return useCommand(async ({ api }, file) => {
    const proofUrl = uploaded.get(file) ?? (await api.uploadPhoto({ file })).url;
    uploaded.set(file, proofUrl);
    await api.addPayment({ params: { id }, body: { proofUrl } });
  });
}

/** Fetches the details of the first of these orders, so that they open with no network. */
export function useOrdersKeptReady({ data: orders, dataUpdatedAt }: PagedQuery<Booking>): void {
  const session = useSession();
  const isOffline = useIsOffline();
  // An order also shows the firm's working hours and support number.
  useApiQuery('getSettings', {}, { enabled: Boolean(orders?.length) });
  useEffect(() => {
    if (!orders || isOffline) return undefined;
    const outdated = new AbortController();
    void fetchDetails(session, orders.slice(0, ordersKeptReady), outdated.signal);
    return () => outdated.abort();
    // A refresh cancels the fetches under way, so each one starts this again.
  }, [session, orders, dataUpdatedAt, isOffline]);
}

// One by one, to leave a weak connection free for what the customer is doing.
async function fetchDetails(
  { api, queries }: Session,
  orders: Booking[],
  outdated: AbortSignal,
): Promise<void> {
  for (const { id, updatedAt } of orders) {
    if (outdated.aborted) return;
    const queryKey = bookingKey(id);
    const kept = queries.client.getQueryData<BookingDetail>(queryKey);
    if (kept && kept.updatedAt >= updatedAt) continue;
    await queries.client.prefetchQuery({
      queryKey,
      queryFn: ({ signal }) => api.getBooking({ params: { id } }, { signal }),
      staleTime: 0,
    });
  }
}
