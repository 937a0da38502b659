import type { ComponentType, ReactElement } from 'react';

import { useToast } from '../../../../components/ui';
import { useBooking } from '../../../../store/queries/bookings';
import { useT } from '../../../../utils/i18n';
import type { ActionProps, OpenAction } from './actionContext';
import { CancelDialog } from './CancelDialog';
import { ConfirmBookingDialog, CrewDialog, RescheduleDialog } from './crewDialogs';
import { taskActionOf, type OperatorAction } from './offers';
import { CompleteDialog, StartDialog } from './progressDialogs';
import { ProofDialog } from './ProofDialog';
import { RefundDialog } from './RefundDialog';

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

interface Props {
  opened: OpenAction;
  onChange: (opened: OpenAction | null) => void;
  /** Called once the operator has done what the booking was in the queue for. */
  onTaskDone?: (id: string) => void;
}

/** It sits outside the layout, so that turning a tablet or resizing a window loses nothing typed. */
export function BookingDialogs({ opened, onChange, onTaskDone }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const { action, booking } = opened;
  const latest = useBooking(booking.id).data ?? booking;
  const OpenDialog = dialogs[action];

  function onSuccess(): void {
    onChange(null);
    toast(t(`board.done.${action}`, { code: booking.code }));
    if (action === 'rejectPayment' || action === taskActionOf(booking)) onTaskDone?.(booking.id);
  }

  return (
    <OpenDialog
      context={{
        ...opened,
        latest,
        open: (next, paymentId) => onChange({ action: next, paymentId, booking: latest }),
        close: () => onChange(null),
        onSuccess,
      }}
    />
  );
}
