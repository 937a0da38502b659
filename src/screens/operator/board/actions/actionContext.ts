import type { BookingDetail } from '#contract';

import type { OperatorAction } from './offers';

/** The dialog that is open. */
export interface OpenAction {
  action: OperatorAction;
  /** As it was when the dialog opened. Its version goes with the action. */
  booking: BookingDetail;
  paymentId?: string;
}

type Open = (action: OperatorAction, paymentId?: string) => void;

export interface BookingPartProps {
  booking: BookingDetail;
  open: Open;
}

interface ActionContext extends OpenAction {
  /** As it is now, which is different once someone else has acted. */
  latest: BookingDetail;
  open: Open;
  close: () => void;
  onSuccess: () => void;
}

export interface ActionProps {
  context: ActionContext;
}
