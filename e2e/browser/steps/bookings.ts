/** Bookings brought to a stage through the API, for tests of what the operator does next. */
import type { BookingDetail, InputOf } from '#contract';

import type { ApiUser } from '../../support/apiUser';
import { saveAddress, submittedOrder } from './customer';

type Named = { id: string };

export const at = ({ id }: Named): { path: string } => ({ path: `orders/${id}` });

export const read = (user: ApiUser, { id }: Named): Promise<BookingDetail> =>
  user.call('getBooking', { params: { id } });

export const act = (
  user: ApiUser,
  { id }: Named,
  body: InputOf<'actOnBooking', 'body'>,
): Promise<BookingDetail> => user.call('actOnBooking', { params: { id }, body });

/** The first such booking of the demo. */
export async function sample(
  user: ApiUser,
  query: InputOf<'listBookings', 'query'>,
): Promise<BookingDetail> {
  const { items } = await user.call('listBookings', { query });
  return read(user, items[0]!);
}

/** Its total is Rp945,000. */
export async function newOrder(customer: ApiUser, daysAhead?: number): Promise<BookingDetail> {
  return submittedOrder(customer, (await saveAddress(customer)).id, daysAhead);
}

export async function freeWorkers(
  operator: ApiUser,
  { id }: Named,
): Promise<{ id: string; name: string }[]> {
  const { items } = await operator.call('listCrewOptions', { params: { id }, query: {} });
  return items.filter(({ busyWith, daysOff }) => busyWith.length + daysOff.length === 0);
}

export async function confirmedOrder(
  operator: ApiUser,
  customer: ApiUser,
  daysAhead?: number,
): Promise<BookingDetail> {
  const order = await newOrder(customer, daysAhead);
  const [worker] = await freeWorkers(operator, order);
  return act(operator, order, { action: 'confirm', workerIds: [worker!.id] });
}

export async function sendProof(customer: ApiUser, { id }: Named): Promise<void> {
  const body = { proofUrl: await customer.uploadPhoto() };
  await customer.call('addPayment', { params: { id }, body });
}

export async function orderWithProof(operator: ApiUser, customer: ApiUser): Promise<BookingDetail> {
  const order = await confirmedOrder(operator, customer);
  await sendProof(customer, order);
  return order;
}

export function receiveCash(
  operator: ApiUser,
  order: Named,
  receivedIdr: number,
): Promise<BookingDetail> {
  const id = crypto.randomUUID();
  return act(operator, order, { action: 'recordPayment', id, receivedIdr, method: 'cash' });
}
