import type { BookingDetail, DeliveryAction, ResponseOf } from '#contract';

import { takeBookingStep, type BookingCommandInput } from './bookings';
import { useApiQuery, useCommand, type Command, type Query } from './useApi';

type DeliveryList = ResponseOf<'listDeliveries'>;
type DeliveryCommand = Extract<BookingCommandInput, { action: DeliveryAction }>;

/** The whole week in one answer, so that choosing a day waits for nothing. */
export function useDeliveries(): Query<DeliveryList> {
  return useApiQuery('listDeliveries', {});
}

/** The list takes the answer at once, or a tick would spring back until it is fetched again. */
export function useDeliveryCommand(orderId: string): Command<DeliveryCommand> {
  return useCommand(async (session, command) => {
    const booking = await takeBookingStep(session, orderId, command);
    session.queries.show<DeliveryList | undefined>(
      ['listDeliveries', {}],
      (list) => list && withThoseOf(booking, list),
    );
  });
}

function withThoseOf(booking: BookingDetail, list: DeliveryList): DeliveryList {
  const deliveries = list.deliveries.map((listed) =>
    listed.order.id === booking.id
      ? { ...listed, ...booking.deliveries.find(({ id }) => id === listed.id) }
      : listed,
  );
  return { deliveries };
}
