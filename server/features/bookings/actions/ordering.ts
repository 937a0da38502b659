import { isDeepStrictEqual } from 'node:util';

import {
  bookableDates,
  dateIn,
  limits,
  offerChanges,
  startDateRefusal,
  type BookingInput,
  type ChangedPrice,
} from '#contract';

import { rateLimited, Refusal } from '../../../basics/refusal';
import { day } from '../../../basics/time';
import { nextAllowedAt } from '../../../services/allowance';
import type { Caller } from '../../../services/handlers';
import type { Tx } from '../../../services/transact';
import { enrolPhoneCustomer, keepAddress } from '../../accounts';
import { findServedCity } from '../../catalogue';
import { lockRevisions } from '../../consultations';
import { attachUploads, detachUploads } from '../../uploads';
import { changeBooking } from '../change';
import { hasStatus, unindexed } from '../conditions';
import { indexCustomer } from '../customerSearch';
import { lookAround, priceDraft, type Order, type PricedOrder } from '../draftContent';
import { askedBy } from '../draftParty';
import type { BookingChanges, BookingRow } from '../rows';
import type { Acting, Outcome, Target } from '../step';

type Edits = Partial<Omit<BookingInput, 'id'>>;

type Buyer = Pick<Caller, 'id' | 'name' | 'phone' | 'isBlocked'>;

/** A submit that is refused because the stored draft is no longer what it would buy. */
export class OutdatedDraft extends Refusal {}

/** What is left out stays as it was, and the whole draft is priced again. */
export async function edit(
  acting: Acting,
  { photoUrls, ...edits }: Edits,
): Promise<Outcome | null> {
  const { tx, user, booking } = acting;
  const changes: BookingChanges = await priceAgain(acting, edits);
  if (photoUrls) {
    await detachUploads(tx, [booking.id]);
    changes.photoIds = await attachUploads(tx, {
      userId: user.id,
      recordId: booking.id,
      urls: photoUrls,
    });
  }
  // The version then stays, so saving again never outdates the one that is on her screen.
  return isDeepStrictEqual({ ...booking, ...changes }, { ...booking }) ? null : { changes };
}

/** Leaves a booking alone if it has been submitted in the meantime. */
export function editIfDraft(tx: Tx, target: Target, edits: Edits): Promise<void> {
  return changeBooking(tx, target, ({ booking }) =>
    booking.status === 'draft'
      ? { action: 'edit', perform: (acting) => edit(acting, edits) }
      : null,
  );
}

/** Freezes today's prices, terms and address into the booking, if they are what she saw. */
export async function submit(
  acting: Acting,
  { expectedTotalIdr, version }: { expectedTotalIdr: number; version?: number },
): Promise<Outcome> {
  const { tx, booking } = acting;
  const buyer = await buyerOf(acting);
  await refuseIfOverLimits(tx, buyer);
  if (booking.firstPlanId) await lockRevisions(tx, booking.firstPlanId);
  const order = await priceAgain(acting, {});

  const city = await findServedCity(tx.db, order.city);
  if (!city) throw new Refusal('CITY_NOT_SERVED');
  const refusal = startDateRefusal(order.startDate, bookableDates(dateIn(city.timeZone, tx.now)));
  if (refusal) throw new Refusal(refusal);

  const sawTheDraft = booking.totalIdr === expectedTotalIdr;
  const promisesLess =
    order.warrantyDays < booking.warrantyDays || (booking.dailyReports && !order.dailyReports);
  const hasNewTerms =
    offerChanges(booking, order).length > 0 ||
    booking.depositIdr !== order.depositIdr ||
    promisesLess;
  if (order.totalIdr !== expectedTotalIdr || (sawTheDraft && hasNewTerms)) {
    throw new OutdatedDraft('PRICE_CHANGED', { totalIdr: order.totalIdr } satisfies ChangedPrice);
  }
  const whereAndWhen = ({ address, jobs }: Pick<BookingRow, 'address' | 'jobs'>): unknown => [
    address,
    jobs.map(({ workDays }) => workDays),
  ];
  if (version !== undefined && !isDeepStrictEqual(whereAndWhen(order), whereAndWhen(booking))) {
    throw new OutdatedDraft('BOOKING_CHANGED');
  }

  return {
    changes: {
      ...order,
      city: city.name,
      timeZone: city.timeZone,
      addressId: order.addressId ?? (await keepAddress(tx, buyer.id, order.address)),
      draftedBy: null,
      customerId: buyer.id,
      customerName: buyer.name,
      customerPhone: buyer.phone,
      searchText: await indexCustomer(tx, buyer, tx.now),
      submittedAt: tx.now,
    },
    entry: { amountIdr: order.totalIdr, startDate: order.startDate },
  };
}

async function buyerOf({ tx, user, booking }: Acting): Promise<Buyer> {
  const { customer } = askedBy(booking);
  return customer ? enrolPhoneCustomer(tx, customer.phone, customer.name) : user;
}

/** Keeps one account from burying the board. Her writes take turns, so the counts cannot be raced. */
async function refuseIfOverLimits(tx: Tx, buyer: Buyer): Promise<void> {
  if (buyer.isBlocked) throw new Refusal('CUSTOMER_BLOCKED');
  const hers = tx.db.selectFrom('bookings').where('customerId', '=', buyer.id);

  const limit = limits.unconfirmedOrders;
  const unconfirmed = hers
    .select('id')
    .where(unindexed(hasStatus('submitted')))
    .limit(limit);
  if ((await unconfirmed.execute()).length >= limit) {
    throw new Refusal('TOO_MANY_UNCONFIRMED', { limit });
  }

  const allowance = { most: tx.allowances.ordersPerDayPerUser, perMs: day };
  const allowedAt = await nextAllowedAt(hers, 'submittedAt', allowance, tx.now);
  if (allowedAt > tx.now) throw rateLimited(allowedAt - tx.now, 'DAILY_LIMIT');
}

async function priceAgain(
  { tx, user, booking }: Acting,
  edits: Partial<Order>,
): Promise<PricedOrder> {
  const { title, startDate, description, premiumPackageId, planId, jobs } = booking;
  const materials = booking.materials.map(({ materialId, quantity }) => ({ materialId, quantity }));
  const order = {
    title,
    startDate,
    description,
    premiumPackageId,
    planId,
    materials,
    ...askedBy(booking),
    ...edits,
  };
  const ids = { id: booking.id, authorId: user.id, addressId: order.addressId ?? '' };
  return priceDraft(tx.db, user, order, await lookAround(tx.db, ids), jobs);
}
