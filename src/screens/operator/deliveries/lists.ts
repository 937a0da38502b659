import { deliveryDaysListed, type ListedDelivery } from '#contract';

/** In days from today. */
export const spans = {
  today: { first: 0, last: 0 },
  tomorrow: { first: 1, last: 1 },
  week: { first: 0, last: deliveryDaysListed - 1 },
};
export type Span = keyof typeof spans;

/** What is overdue belongs to every span. */
export function dueIn(span: Span, deliveries: ListedDelivery[]): ListedDelivery[] {
  const { first, last } = spans[span];
  return deliveries.filter(
    ({ daysAhead }) => daysAhead < 0 || (first <= daysAhead && daysAhead <= last),
  );
}

export function stillToCome(deliveries: ListedDelivery[]): ListedDelivery[] {
  return deliveries.filter(({ state }) => state !== 'delivered');
}

export interface Stop extends Pick<
  ListedDelivery['order'],
  'customerName' | 'customerPhone' | 'address'
> {
  id: string;
  deliveries: ListedDelivery[];
}

/** One for each customer's address, whatever the number of orders, in the order of their first deliveries. */
export function stopsOf(deliveries: ListedDelivery[]): Stop[] {
  const stops = new Map<string, Stop>();
  for (const delivery of deliveries) {
    const { customerName, customerPhone, address } = delivery.order;
    const id = [customerPhone, address?.line, address?.city].join('\n');
    const stop = stops.get(id) ?? { id, customerName, customerPhone, address, deliveries: [] };
    stop.deliveries.push(delivery);
    stops.set(id, stop);
  }
  return [...stops.values()];
}
