import type { ReactElement } from 'react';

import type { BookingAction, CalendarDate } from '#contract';

import { AnswerDialog } from './changes/AnswerDialog';
import { AskForDateDialog, NewDateDialog } from './changes/dateDialogs';
import { MoreMaterialsDialog } from './changes/MoreMaterialsDialog';
import { CancelDialog, RefundAccountDialog } from './OrderDialogs';
import { ProofDialog } from './ProofDialog';
import { CompleteDialog, RateDialog } from './ratingDialogs';
import { SupportDialog } from './SupportDialog';
import type { OrderDialogProps } from './useCommandDialog';
import { WhatCompletingEnds } from './WhatCompletingEnds';

export type DialogName = BookingAction | 'support' | 'addMaterials' | 'askForDate';

interface Props extends OrderDialogProps {
  open: DialogName | undefined;
  today: CalendarDate;
}

export function OrderDialogHost({ open, today, ...props }: Props): ReactElement {
  const { order, onClose } = props;
  return (
    <>
      <SupportDialog visible={open === 'support'} orderCode={order.code} onClose={onClose} />
      <ProofDialog orderId={order.id} isPicking={open === 'uploadProof'} onPickingEnd={onClose} />
      {open === 'cancel' && <CancelDialog {...props} />}
      {open === 'complete' && (
        <CompleteDialog {...props}>
          <WhatCompletingEnds order={order} today={today} />
        </CompleteDialog>
      )}
      {open === 'rate' && <RateDialog {...props} />}
      {open === 'setRefundAccount' && <RefundAccountDialog {...props} />}
      {open === 'reschedule' && <NewDateDialog {...props} today={today} />}
      {open === 'askForDate' && <AskForDateDialog {...props} today={today} />}
      {open === 'addMaterials' && <MoreMaterialsDialog {...props} />}
      {(open === 'acceptChange' || open === 'declineChange' || open === 'withdrawChange') && (
        <AnswerDialog {...props} action={open} />
      )}
    </>
  );
}
