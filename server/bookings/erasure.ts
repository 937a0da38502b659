import type { BankAccount } from '#contract';

import type { Tx } from '../transact';
import { eraseUploads } from '../uploads';
import { hasUnsettledMoney, stored, type BookingRow } from './rows';

/**
 * Leaves a booking's amounts and dates, tied to no one. While its money is unsettled it keeps the
 * pending proof, whose upload's id is returned, and the account to refund to.
 */
export async function anonymise(
  tx: Tx,
  booking: BookingRow,
  refundAccount: BankAccount | undefined,
): Promise<string[]> {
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
  tx.emit({ roles: ['operator'] }, 'booking:changed', { id });

  await tx.db
    .updateTable('payments')
    .set({ proofId: null })
    .where('bookingId', '=', id)
    .where('status', '!=', 'pending')
    .execute();
  return proofIdsOf(tx, id);
}

/** Erases what a deleted customer's booking kept until its money was settled. */
export async function erasePaymentTraces(tx: Tx, id: string): Promise<void> {
  const proofIds = await proofIdsOf(tx, id);
  await tx.db.updateTable('payments').set({ proofId: null }).where('bookingId', '=', id).execute();
  await tx.db.updateTable('bookings').set({ refundAccount: null }).where('id', '=', id).execute();
  await eraseNotes(tx, id);
  if (proofIds.length === 0) return;

  // One transfer can be the proof of two bookings, and the other may still need it.
  const stillNeeded = await tx.db
    .selectFrom('attachments')
    .innerJoin('payments', 'payments.id', 'recordId')
    .select('proofId')
    .where('uploadId', 'in', proofIds)
    .execute();
  await eraseUploads(
    tx,
    proofIds.filter((upload) => !stillNeeded.some(({ proofId }) => proofId === upload)),
  );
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

async function proofIdsOf({ db }: Tx, bookingId: string): Promise<string[]> {
  const payments = await db
    .selectFrom('payments')
    .select('proofId')
    .where('bookingId', '=', bookingId)
    .execute();
  return payments.flatMap(({ proofId }) => proofId ?? []);
}
