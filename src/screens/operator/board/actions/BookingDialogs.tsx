import type { ComponentType, ReactElement } from 'react';

import { CancelDialog } from './CancelDialog';
import { ConfirmBookingDialog, CrewDialog, RescheduleDialog } from './crewDialogs';
import type { OperatorAction } from './offers';
import { CompleteDialog, StartDialog } from './progressDialogs';
import { ProofDialog } from './ProofDialog';
import { RefundDialog } from './RefundDialog';
import type { ActionProps } from './useBookingDialogs';

const dialogs: Record<OperatorAction, ComponentType<ActionProps>> = {
  assignWorkers: CrewDialog,
  confirm: ConfirmBookingDialog,
  verifyPayment: ProofDialog,
  rejectPayment: ProofDialog,
  noteReceived: ProofDialog,
  reschedule: RescheduleDialog,
  start: StartDialog,
  complete: CompleteDialog,
  cancel: CancelDialog,
  recordRefund: RefundDialog,
};

export function BookingDialogs({ context }: ActionProps): ReactElement {
  const ActionsDialog = dialogs[context.action];
  return <ActionsDialog key={context.action} context={context} />;
}
