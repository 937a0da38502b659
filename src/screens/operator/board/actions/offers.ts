import type { BookingAction, BookingDetail } from '#contract';

export type OperatorAction = Exclude<
  BookingAction,
  'edit' | 'submit' | 'uploadProof' | 'rate' | 'setRefundAccount'
>;

export function isOffered(action: OperatorAction, booking: BookingDetail): boolean {
  // The server allows `confirm` once there is a crew, and its dialog is where the crew is chosen.
  if (action === 'confirm') return booking.task === 'toConfirm';
  return booking.allowedActions.includes(action);
}

/** The action that takes a booking out of the queue. */
export function taskActionOf(booking: BookingDetail): OperatorAction | null {
  switch (booking.task) {
    case 'toConfirm':
      return 'confirm';
    case 'proofToCheck':
      return 'verifyPayment';
    case 'startsToday':
    case 'startPassed':
      return isOffered('start', booking) ? 'start' : 'reschedule';
    case 'canComplete':
      return 'complete';
    case 'refundDue':
      return 'recordRefund';
    case null:
      return null;
  }
}
