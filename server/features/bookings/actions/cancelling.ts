import { isDeepStrictEqual } from 'node:util';

import { mayLowerRefund, type BankAccount } from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { releaseCrew } from '../crew';
import { refundDueIdr } from '../rows';
import type { Acting, Outcome } from '../step';

export async function cancel(
  acting: Acting,
  command: { reason?: string | null; refundIdr?: number },
): Promise<Outcome> {
  const { user, booking } = acting;
  const { reason = null, refundIdr = booking.receivedIdr } = command;
  if (user.role === 'operator' && !reason)
    throw invalidInput({ path: 'reason', issue: 'REQUIRED' });
  if (refundIdr > booking.receivedIdr) {
    throw invalidInput({ path: 'refundIdr', issue: 'TOO_LARGE', limit: booking.receivedIdr });
  }
  const retainedIdr = booking.receivedIdr - refundIdr;
  if (retainedIdr > 0 && !mayLowerRefund(booking.status))
    throw new Refusal('REFUND_NOT_ADJUSTABLE');

  await releaseCrew(acting);
  return {
    changes: { cancelReason: reason, cancelledFrom: booking.status, retainedIdr },
    entry: { note: reason, amountIdr: booking.receivedIdr > 0 ? refundIdr : undefined },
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

export function recordRefund({ booking }: Acting, { reference }: { reference: string }): Outcome {
  const amountIdr = refundDueIdr(booking);
  return {
    changes: { refundedIdr: booking.refundedIdr + amountIdr },
    entry: { amountIdr, note: reference },
  };
}
