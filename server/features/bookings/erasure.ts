import type { BankAccount } from '#contract';

import type { Tx } from '../../services/transact';
import { eraseUploadsOn } from '../uploads';
import { eraseAftercare, noAftercare } from './aftercare/summary';
import type { Condition } from './conditions';
import { hasUnsettledMoney, listColumns, stored } from './rows';
import { saveTasks } from './tasks';

/**
 * Leaves the amounts and dates of a customer's bookings, tied to no one. One whose money is unsettled
 * keeps its pending proof and the account to refund to.
 */
export async function anonymise(
  tx: Tx,
  customerId: string,
  givenAccount: BankAccount | undefined,
): Promise<void> {
  const isHers: Condition = (eb) => eb('customerId', '=', customerId);
  const hers = tx.db.selectFrom('bookings').where(isHers);
  const withPayments = hers.select(listColumns).where('latestProof', 'is not', null);
  const unsettled = (await withPayments.execute()).filter(hasUnsettledMoney);

  await eraseUploadsOn(tx, hers.select('id'));
  await eraseTraces(tx, isHers);
  await eraseAftercare(tx, hers.select('id'));
  await tx.db
    .updateTable('changes')
    .set({ reason: null })
    .where('bookingId', 'in', hers.select('id'))
    .execute();
  await tx.db
    .updateTable('bookings')
    .set((eb) => ({
      customerId: null,
      customerName: null,
      customerPhone: null,
      searchText: '',
      title: null,
      description: '',
      planId: null,
      firstPlanId: null,
      fromPlan: null,
      photoIds: '[]',
      consultationId: null,
      addressId: null,
      address: null,
      city: null,
      cancelReason: null,
      ...noAftercare,
      version: eb('version', '+', 1),
      updatedAt: tx.now,
    }))
    .where(isHers)
    .execute();

  for (const booking of unsettled) {
    const kept = { refundAccount: givenAccount ?? booking.refundAccount };
    await tx.db.updateTable('bookings').set(stored(kept)).where('id', '=', booking.id).execute();
    await saveTasks(tx, booking, { ...booking, ...kept, customerId: null });
  }
}

/** Erases what a deleted customer's booking kept until its money was settled. */
export function erasePaymentTraces(tx: Tx, id: string): Promise<void> {
  return eraseTraces(tx, (eb) => eb('id', '=', id));
}

/** Staff's notes go too, since they may name her. A refund's bank reference is a book entry. */
async function eraseTraces(tx: Tx, which: Condition): Promise<void> {
  const { db } = tx;
  const ids = db.selectFrom('bookings').select('id').where(which);
  await db
    .updateTable('bookings')
    .set({ refundAccount: null })
    .where(which)
    .where('refundAccount', 'is not', null)
    .execute();
  await db
    .updateTable('timelineEntries')
    .set({ note: null })
    .where('bookingId', 'in', ids)
    .where('note', 'is not', null)
    .where('action', '!=', 'recordRefund')
    .execute();

  const checked = db
    .selectFrom('payments')
    .select('id')
    .where('bookingId', 'in', ids)
    .where('status', '!=', 'pending');
  await eraseUploadsOn(tx, checked);
  await db
    .updateTable('payments')
    .set({ note: null, proofId: null })
    .where('id', 'in', checked)
    .execute();
}
