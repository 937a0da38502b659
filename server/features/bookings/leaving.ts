import type { BankAccount, BookingReference, DeletionPreview } from '#contract';

import { Refusal } from '../../basics/refusal';
import type { Database } from '../../database';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { runCommand } from './commands';
import { removeDraftsOf } from './draftRemoval';
import { anonymise } from './erasure';
import { hasUnsettledMoney, type BookingRow } from './rows';

const isActive = ({ status }: BookingRow): boolean => status === 'paid' || status === 'in_progress';
const isUnpaid = ({ status }: BookingRow): boolean =>
  status === 'submitted' || status === 'confirmed';

function bookingsOf(
  db: Database,
  customerId: string,
  { lock = false } = {},
): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('submittedAt')
    .orderBy('id')
    .$if(lock, (query) => query.forUpdate())
    .execute();
}

export async function hasBookings(db: Database, userId: string): Promise<boolean> {
  const any = db.selectFrom('bookings').select('id').where('customerId', '=', userId).limit(1);
  return (await any.executeTakeFirst()) !== undefined;
}

export async function previewLeaving(db: Database, customerId: string): Promise<DeletionPreview> {
  const bookings = await bookingsOf(db, customerId);
  const unsettled = bookings.filter((booking) =>
    hasUnsettledMoney(isUnpaid(booking) ? { ...booking, status: 'cancelled' } : booking),
  );
  return {
    blocking: bookings.filter(isActive).map(referenceTo),
    toCancel: bookings.filter(isUnpaid).map(referenceTo),
    unsettled: unsettled.map(referenceTo),
    needsRefundAccount: unsettled.some(({ refundAccount }) => refundAccount === null),
  };
}

function referenceTo({ id, code }: BookingRow): BookingReference {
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
  const bookings = await bookingsOf(tx.db, user.id, { lock: true });

  const blocking = bookings.filter(isActive).map(referenceTo);
  if (blocking.length > 0) throw new Refusal('ACTIVE_BOOKING', { bookings: blocking });

  await removeDraftsOf(tx, user.id);
  for (const { id } of bookings.filter(isUnpaid)) {
    await runCommand(tx, { user, id }, { action: 'cancel' });
  }

  for (const booking of await bookingsOf(tx.db, user.id))
    await anonymise(tx, booking, refundAccount);
}
