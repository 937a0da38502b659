import { isPastCompletionGrace, type BookingProgress } from './bookingProcess';
import { lastWorkDay } from './calendar';

export const nextSteps = [
  'submit',
  'awaitConfirmation',
  'pay',
  'payAgain',
  'awaitProofCheck',
  'awaitStart',
  'awaitFinish',
  'complete',
  'rate',
  'giveRefundAccount',
  'awaitRefund',
  'none',
] as const;
export type NextStep = (typeof nextSteps)[number];

/** What happens next, from the customer's side. */
export function nextStep(booking: BookingProgress): NextStep {
  if (booking.latestProof === 'pending') return 'awaitProofCheck';
  switch (booking.status) {
    case 'draft':
      return 'submit';
    case 'submitted':
      return 'awaitConfirmation';
    case 'confirmed':
      return booking.latestProof === 'rejected' ? 'payAgain' : 'pay';
    case 'paid':
      return 'awaitStart';
    case 'in_progress':
      return booking.today < lastWorkDay(booking) ? 'awaitFinish' : 'complete';
    case 'completed':
      return booking.isRated ? 'none' : 'rate';
    case 'cancelled':
      if (!booking.isRefundDue) return 'none';
      return booking.hasRefundAccount ? 'awaitRefund' : 'giveRefundAccount';
  }
}

export const operatorTasks = [
  'toConfirm',
  'proofToCheck',
  'startsToday',
  'startPassed',
  'canComplete',
  'refundDue',
] as const;
export type OperatorTask = (typeof operatorTasks)[number];

/** Why a booking is in the board's "Needs action" view, if it is. */
export function operatorTask(booking: BookingProgress): OperatorTask | null {
  const { status, startDate, today } = booking;
  if (booking.latestProof === 'pending') return 'proofToCheck';
  if (booking.isRefundDue) return 'refundDue';
  if (status === 'submitted') return 'toConfirm';
  if (status === 'paid' && startDate === today) return 'startsToday';
  if ((status === 'confirmed' || status === 'paid') && startDate < today) return 'startPassed';
  if (status === 'in_progress' && isPastCompletionGrace(booking)) return 'canComplete';
  return null;
}
