import type { BookingAction, BookingDetail, JobDetail } from '#contract';

import { jobIn } from '../jobs';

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
  'finishJob',
  'extendJob',
  'settleDays',
  'explainLabour',
  'proposeChange',
  'acceptChange',
  'declineChange',
  'withdrawChange',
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
  /** The job, payment or ledger entry that the action is about. */
  subjectId?: string;
}

type Open = (action: OperatorAction, subjectId?: string) => void;

export interface BookingPartProps {
  booking: BookingDetail;
  open: Open;
}

interface ActionContext extends OpenAction, BookingPartProps {
  /** The subject as it is now, where that is a job. */
  job: JobDetail | undefined;
  close: () => void;
  onSuccess: () => void;
}

export interface ActionProps {
  /** Its `booking` is live, so that a field which nobody has touched follows a colleague's change. */
  context: ActionContext;
}

/** The job that was named, even if a change has dropped it since. With none named, the order moves by its first. */
export function jobInHand({ job, seen, subjectId, booking }: ActionContext): JobDetail {
  const found = job ?? jobIn(seen, subjectId) ?? booking.jobs[0];
  if (!found) throw new Error('An order always has a job');
  return found;
}
