import type { BankAccount } from '#contract';

import type { Tx } from '../../services/transact';
import { eraseUploadsOn } from '../uploads';
import { hasUnsettledMoney, stored, type BookingRow } from './rows';

/**
 * Leaves a booking's amounts and dates, tied to no one. While its money is unsettled it keeps the
 * pending proof and the account to refund to.
 */
export async function anonymise(
  tx: Tx,
  booking: BookingRow,
  refundAccount: BankAccount | undefined,
): Promise<void> {
  const { id } = booking;
  await tx.db
    .updateTable('bookings')
    .set(
      stored({
        customerId: null,
        customerName: null,
        customerPhone: null,
        searchText: '',
        description: '',
        photoIds: [],
        consultationId: null,
        addressId: null,
        address: null,
        city: null,
        cancelReason: null,
        refundAccount: hasUnsettledMoney(booking) ? (refundAccount ?? booking.refundAccount) : null,
        version: booking.version + 1,
        updatedAt: tx.now,
      }),
    )
    .where('id', '=', id)
    .execute();
  await eraseNotes(tx, id);
  await eraseUploadsOn(tx, [id]);
  await eraseCheckedProofs(tx, id);
  tx.emit({ roles: ['operator'] }, 'booking:changed', { id });
}

/** Erases what a deleted customer's booking kept until its money was settled. */
export async function erasePaymentTraces(tx: Tx, id: string): Promise<void> {
  await tx.db.updateTable('bookings').set({ refundAccount: null }).where('id', '=', id).execute();
  await eraseNotes(tx, id);
  await eraseCheckedProofs(tx, id);
}

/** Staff's notes go too, since they may name her. A refund's bank reference is a book entry. */
async function eraseNotes({ db }: Tx, bookingId: string): Promise<void> {
  await db.updateTable('payments').set({ note: null }).where('bookingId', '=', bookingId).execute();
  await db
    .updateTable('timelineEntries')
    .set({ note: null })
    .where('bookingId', '=', bookingId)
    .where('action', '!=', 'recordRefund')
    .execute();
}

async function eraseCheckedProofs(tx: Tx, bookingId: string): Promise<void> {
  const payments = await tx.db
    .updateTable('payments')
    .set({ proofId: null })
    .where('bookingId', '=', bookingId)
    .where('status', '!=', 'pending')
    .returning('id')
    .execute();
  await eraseUploadsOn(
    tx,
    payments.map(({ id }) => id),
  );
}
