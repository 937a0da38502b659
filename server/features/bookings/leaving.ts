import { moneyOf, type BankAccount, type BookingReference, type DeletionPreview } from '#contract';

import { Refusal } from '../../basics/refusal';
import type { Database } from '../../database';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { removeDraftsOf } from './draftRemoval';
import { anonymise } from './erasure';
import { hasUnsettledMoney, listColumns, type ListRow } from './rows';
import { cancelUnpaid, isUnpaid, lockBookingsOf, tellOfMany } from './wholesale';

export async function hasBookings(db: Database, userId: string): Promise<boolean> {
  const any = db.selectFrom('bookings').select('id').where('customerId', '=', userId).limit(1);
  return (await any.executeTakeFirst()) !== undefined;
}

export async function previewLeaving(db: Database, customerId: string): Promise<DeletionPreview> {
  const bookings = await db
    .selectFrom('bookings')
    .select(listColumns)
    .where('customerId', '=', customerId)
    .orderBy('submittedAt')
    .orderBy('id')
    .execute();
  const unsettled = bookings.filter((booking) =>
    hasUnsettledMoney(
      isUnpaid(booking) ? { ...booking, creditedIdr: booking.chargedIdr } : booking,
    ),
  );
  return {
    blocking: bookings.filter(isActive).map(referenceTo),
    owing: bookings.filter(isOwing).map(referenceTo),
    toCancel: bookings.filter(isUnpaid).map(referenceTo),
    unsettled: unsettled.map(referenceTo),
    needsRefundAccount: unsettled.some(({ refundAccount }) => refundAccount === null),
  };
}

function isActive({ status }: ListRow): boolean {
  return status === 'paid' || status === 'in_progress';
}

function isOwing(booking: ListRow): boolean {
  return !isActive(booking) && !isUnpaid(booking) && moneyOf(booking).balanceIdr > 0;
}

function referenceTo({ id, code }: ListRow): BookingReference {
  return { id, code };
}

/**
 * Cancels and anonymises a customer's bookings.
 * Holding every booking's lock is what makes a racing payment come wholly before or after.
 */
export async function leaveBookings(
  tx: Tx,
  user: Caller,
  refundAccount: BankAccount | undefined,
): Promise<void> {
  const ids = await lockBookingsOf(tx, user.id);
  const { blocking, owing = [] } = await previewLeaving(tx.db, user.id);
  if (blocking.length > 0) throw new Refusal('ACTIVE_BOOKING', { bookings: blocking });
  if (owing.length > 0) throw new Refusal('BALANCE_DUE', { bookings: owing });

  await removeDraftsOf(tx, user);
  await cancelUnpaid(tx, user, user.id);
  await anonymise(tx, user.id, refundAccount);
  tellOfMany(tx, { roles: ['operator'] }, ids);
}
