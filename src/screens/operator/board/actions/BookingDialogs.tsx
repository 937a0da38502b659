import type { ComponentType, ReactElement } from 'react';

import { useToast } from '../../../../components/ui';
import { useBooking } from '../../../../store/queries/bookings';
import { useT } from '../../../../utils/i18n';
import { jobIn } from '../jobs';
import { settlesTask } from '../tasks';
import type { ActionProps, OpenAction, OperatorAction } from './actionContext';
import { CancelDialog } from './CancelDialog';
import {
  AcceptChangeDialog,
  DeclineChangeDialog,
  WithdrawChangeDialog,
} from './change/answerDialogs';
import { ProposeChangeDialog } from './change/ProposeChangeDialog';
import {
  CorrectEntryDialog,
  CorrectPaymentDialog,
  CreditDialog,
  ExplainLabourDialog,
} from './correctionDialogs';
import { ConfirmBookingDialog, CrewDialog } from './crewDialogs';
import { CompleteDialog, FinishDialog, SettleDaysDialog, StartDialog } from './progressDialogs';
import { RejectDialog, VerifyDialog } from './proofDialogs';
import { RecordPaymentDialog } from './RecordPaymentDialog';
import { RefundAccountDialog, RefundDialog } from './refundDialogs';
import { ExtendDialog, RescheduleDialog } from './scheduleDialogs';

const dialogs: Record<OperatorAction, ComponentType<ActionProps>> = {
  assignWorkers: CrewDialog,
  confirm: ConfirmBookingDialog,
  verifyPayment: VerifyDialog,
  rejectPayment: RejectDialog,
  recordPayment: RecordPaymentDialog,
  noteReceived: CorrectPaymentDialog,
  correctEntry: CorrectEntryDialog,
  credit: CreditDialog,
  reschedule: RescheduleDialog,
  start: StartDialog,
  finishJob: FinishDialog,
  settleDays: SettleDaysDialog,
  extendJob: ExtendDialog,
  explainLabour: ExplainLabourDialog,
  proposeChange: ProposeChangeDialog,
  acceptChange: AcceptChangeDialog,
  declineChange: DeclineChangeDialog,
  withdrawChange: WithdrawChangeDialog,
  complete: CompleteDialog,
  cancel: CancelDialog,
  setRefundAccount: RefundAccountDialog,
  recordRefund: RefundDialog,
};

interface Props {
  opened: OpenAction;
  onChange: (opened: OpenAction | null) => void;
  /** Called once the operator has done something that the booking was in the queue for. */
  onTaskDone?: (id: string) => void;
}

/** It sits outside the layout, so that turning a tablet or resizing a window loses nothing typed. */
export function BookingDialogs({ opened, onChange, onTaskDone }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const { action, seen } = opened;
  const booking = useBooking(seen.id).data ?? seen;
  const OpenDialog = dialogs[action];

  function onSuccess(): void {
    onChange(null);
    toast(t(`board.done.${action}`, { code: seen.code }));
    if (settlesTask(opened)) onTaskDone?.(seen.id);
  }

  return (
    <OpenDialog
      context={{
        ...opened,
        booking,
        job: jobIn(booking, opened.subjectId),
        open: (next, subjectId) => onChange({ action: next, subjectId, seen: booking }),
        close: () => onChange(null),
        onSuccess,
      }}
    />
  );
}
