import type { BookingAction, BookingDetail } from '#contract';

export const operatorActions = [
  'assignWorkers',
  'confirm',
  'verifyPayment',
  'rejectPayment',
  'recordPayment',
  'noteReceived',
  'correctEntry',
  'credit',
  'reschedule',
  'start',
  'complete',
  'cancel',
  'setRefundAccount',
  'recordRefund',
] as const satisfies BookingAction[];
export type OperatorAction = (typeof operatorActions)[number];

/** The dialog that is open. */
export interface OpenAction {
  action: OperatorAction;
  /** The booking as the operator last saw it. Its version goes with the action. */
  seen: BookingDetail;
  /** The payment or the ledger entry that the action is about. */
  subjectId?: string;
}

type Open = (action: OperatorAction, subjectId?: string) => void;

export interface BookingPartProps {
  booking: BookingDetail;
  open: Open;
}

interface ActionContext extends OpenAction, BookingPartProps {
  close: () => void;
  onSuccess: () => void;
}

export interface ActionProps {
  /** Its `booking` is live, so that a field which nobody has touched follows a colleague's change. */
  context: ActionContext;
}
