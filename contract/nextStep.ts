import type { BookingProgress } from './bookingProcess';

export const nextSteps = [
  'submit',
  'awaitConfirmation',
  'answerChange',
  'awaitChangeAnswer',
  'chooseNewDate',
  'pay',
  'payAgain',
  'payRest',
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
  const { status, money, latestProof, today, changeBy } = booking;
  if (changeBy !== null && changeBy !== 'customer') return 'answerChange';
  if (latestProof === 'pending') return 'awaitProofCheck';
  if (changeBy === 'customer') return 'awaitChangeAnswer';
  // Nobody should pay for days that have gone by.
  if (status === 'confirmed' && today > booking.startDate) return 'chooseNewDate';
  if (money.dueNowIdr > 0) {
    if (latestProof === 'rejected') return 'payAgain';
    return money.receivedIdr > 0 ? 'payRest' : 'pay';
  }
  if (money.refundDueIdr > 0 && !booking.hasRefundAccount) return 'giveRefundAccount';
  const step = stepOfTheWork(booking);
  return step === 'none' && money.refundDueIdr > 0 ? 'awaitRefund' : step;
}

function stepOfTheWork({ status, today, endDate, isRated, jobs }: BookingProgress): NextStep {
  switch (status) {
    case 'draft':
      return 'submit';
    case 'submitted':
      return 'awaitConfirmation';
    case 'confirmed':
    case 'paid':
      return 'awaitStart';
    case 'in_progress':
      return today < endDate && jobs.some(({ state }) => state !== 'finished')
        ? 'awaitFinish'
        : 'complete';
    case 'completed':
      return isRated ? 'none' : 'rate';
    case 'cancelled':
      return 'none';
  }
}
