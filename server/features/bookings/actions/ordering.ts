import { isDeepStrictEqual } from 'node:util';

import {
  bookableDates,
  dateIn,
  startDateRefusal,
  type BookingInput,
  type ChangedPrice,
} from '#contract';

import { Refusal } from '../../../basics/refusal';
import type { Tx } from '../../../services/transact';
import { findServedCity } from '../../catalogue';
import { attachUploads, detachUploads } from '../../uploads';
import { changeBooking } from '../change';
import { indexCustomer } from '../customerSearch';
import {
  consultationBehind,
  priceOrder,
  selectAddress,
  type Order,
  type PricedOrder,
} from '../draftContent';
import type { BookingChanges } from '../rows';
import type { Acting, Outcome, Target } from '../step';

type Edits = Partial<Omit<BookingInput, 'id'>>;

/** What is left out stays as it was, and the whole draft is priced again. */
export async function edit(
  acting: Acting,
  { photoUrls, planId, ...edits }: Edits,
): Promise<Outcome> {
  const { tx, user, booking } = acting;
  const changes: BookingChanges = await priceAgain(acting, edits);
  if (planId !== undefined) {
    changes.consultationId = await consultationBehind(tx.db, user.id, planId);
  }
  if (photoUrls) {
    await detachUploads(tx, [booking.id]);
    changes.photoIds = await attachUploads(tx, {
      userId: user.id,
      recordId: booking.id,
      urls: photoUrls,
    });
  }
  return { changes };
}

/** Leaves a booking alone if it has been submitted in the meantime. */
export function editIfDraft(tx: Tx, target: Target, edits: Edits): Promise<void> {
  return changeBooking(tx, target, ({ booking }) =>
    booking.status === 'draft'
      ? { action: 'edit', perform: (acting) => edit(acting, edits) }
      : null,
  );
}

/** Freezes today's prices and address into the booking, if they are the offer that she saw. */
export async function submit(
  acting: Acting,
  { expectedTotalIdr }: { expectedTotalIdr: number },
): Promise<Outcome> {
  const { tx, user, booking } = acting;
  const order = await priceAgain(acting, {});

  const city = await findServedCity(tx.db, order.city);
  if (!city) throw new Refusal('CITY_NOT_SERVED');
  const refusal = startDateRefusal(order.startDate, bookableDates(dateIn(city.timeZone, tx.now)));
  if (refusal) throw new Refusal(refusal);
  const sawTheDraft = booking.totalIdr === expectedTotalIdr;
  if (order.totalIdr !== expectedTotalIdr || (sawTheDraft && !hasSameTerms(booking, order))) {
    throw new Refusal('PRICE_CHANGED', { totalIdr: order.totalIdr } satisfies ChangedPrice);
  }

  return {
    changes: {
      ...order,
      city: city.name,
      timeZone: city.timeZone,
      customerName: user.name,
      searchText: await indexCustomer(tx, user, tx.now),
      submittedAt: tx.now,
    },
    entry: { amountIdr: order.totalIdr, startDate: order.startDate },
  };
}

async function priceAgain(
  { tx, user, booking }: Acting,
  edits: Partial<Order>,
): Promise<PricedOrder> {
  const order = { ...booking, addressId: booking.addressId ?? '', ...edits };
  const address = await selectAddress(tx.db, user.id, order.addressId).executeTakeFirst();
  return priceOrder(tx.db, order, address);
}

type Offer = Pick<PricedOrder, 'trade' | 'materials' | 'premiumPackage'>;

/** The same total can buy something else: a shorter warranty, or kilos in place of sacks. */
function hasSameTerms(seen: Offer, current: Offer): boolean {
  const termsOf = ({ trade, materials, premiumPackage }: Offer): unknown => [
    trade.dayRateIdr,
    materials.map(({ unit, unitPriceIdr }) => [unit, unitPriceIdr]),
    premiumPackage?.description,
    premiumPackage?.descriptionEn,
  ];
  return isDeepStrictEqual(termsOf(seen), termsOf(current));
}
