import { isDeepStrictEqual } from 'node:util';

import { moneyOf, netChargeIdr, type BankAccount } from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { correctableEntries, readLedger, reversalOf } from '../ledger';
import { labourShortIdr } from '../rows';
import type { Acting, Outcome } from '../step';

export function refuseAbove(limit: number, path: string, amountIdr: number): void {
  if (amountIdr > limit) throw invalidInput({ path, issue: 'TOO_LARGE', limit });
}

export function credit(
  { booking }: Acting,
  { amountIdr, reason }: { amountIdr: number; reason: string },
): Outcome {
  refuseAbove(netChargeIdr(booking), 'amountIdr', amountIdr);
  // While labour that never came is an open matter, a credit goes towards it.
  const labourSettledIdr = booking.labourSettledIdr + Math.min(amountIdr, labourShortIdr(booking));
  return {
    changes: { labourSettledIdr },
    postings: [{ kind: 'credit', amountIdr }],
    entry: { amountIdr, note: reason },
  };
}

export function setRefundAccount(
  { booking }: Acting,
  { bank, holder, number }: BankAccount,
): Outcome | null {
  const refundAccount = { bank, holder, number };
  return isDeepStrictEqual(refundAccount, booking.refundAccount)
    ? null
    : { changes: { refundAccount } };
}

export function recordRefund(
  { booking }: Acting,
  command: { reference: string; amountIdr?: number },
): Outcome {
  const { refundDueIdr } = moneyOf(booking);
  const { reference, amountIdr = refundDueIdr } = command;
  refuseAbove(refundDueIdr, 'amountIdr', amountIdr);
  return {
    postings: [{ kind: 'refund', amountIdr, reference, method: 'transfer' }],
    entry: { amountIdr, note: reference },
  };
}

/** Reverses a credit or a refund, and enters it again with the right amount. */
export async function correctEntry(
  { tx, booking }: Acting,
  { entryId, amountIdr, reason }: { entryId: string; amountIdr: number; reason: string },
): Promise<Outcome | null> {
  const wrong = correctableEntries(await readLedger(tx, booking.id), booking.status).find(
    ({ id }) => id === entryId,
  );
  if (!wrong) throw new Refusal('INVALID_STATE');
  if (amountIdr === wrong.amountIdr) return null;

  const { kind, method, reference } = wrong;
  const room = kind === 'credit' ? netChargeIdr(booking) : moneyOf(booking).refundDueIdr;
  refuseAbove(wrong.amountIdr + room, 'amountIdr', amountIdr);
  // A later change may have taken off less because of this credit, and she never owes above the total.
  const least = kind === 'credit' ? wrong.amountIdr + room - booking.totalIdr : 0;
  if (amountIdr < least)
    throw invalidInput({ path: 'amountIdr', issue: 'TOO_SMALL', limit: least });
  return {
    postings: [reversalOf(wrong), { kind, amountIdr, method, reference }],
    entry: { amountIdr, note: reason },
  };
}
