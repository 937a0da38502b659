import { afterCancelling, keepableIdr, netChargeIdr } from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { reopenMendedProblem } from '../aftercare/cancelledRevisit';
import type { BookingRow } from '../rows';
import type { Acting, Outcome } from '../step';
import { allStopped } from './finishing';
import { refuseAbove } from './money';

interface Cancellation {
  reason?: string | null;
  /** What the firm keeps for work and materials, said outright or as the refund that is left. */
  keptIdr?: number;
  refundIdr?: number;
}

/** Credits all that she was charged, but for what the firm keeps. */
export async function cancel(acting: Acting, command: Cancellation): Promise<Outcome> {
  const { booking } = acting;
  const { reason = null } = command;
  const keptIdr = keptBy(command, booking);
  const { refundDueIdr } = afterCancelling(booking, keptIdr);
  await reopenMendedProblem(acting, reason);

  return {
    changes: {
      cancelReason: reason,
      cancelledFrom: booking.status,
      jobs: await allStopped(acting),
    },
    postings: [{ kind: 'credit', amountIdr: netChargeIdr(booking) - keptIdr }],
    entry: { note: reason, amountIdr: booking.receivedIdr > 0 ? refundDueIdr : undefined },
  };
}

function keptBy({ keptIdr, refundIdr }: Cancellation, booking: BookingRow): number {
  if (keptIdr !== undefined && refundIdr !== undefined) {
    throw invalidInput({ path: 'refundIdr', issue: 'INVALID' });
  }
  const heldIdr = afterCancelling(booking, 0).refundDueIdr;
  refuseAbove(heldIdr, 'refundIdr', refundIdr ?? 0);
  const kept = keptIdr ?? heldIdr - (refundIdr ?? heldIdr);

  const limit = keepableIdr(booking);
  if (kept <= limit) return kept;
  if (limit === 0 && booking.status !== 'in_progress') throw new Refusal('REFUND_NOT_ADJUSTABLE');
  throw keptIdr === undefined
    ? invalidInput({ path: 'refundIdr', issue: 'TOO_SMALL', limit: heldIdr - limit })
    : invalidInput({ path: 'keptIdr', issue: 'TOO_LARGE', limit });
}
