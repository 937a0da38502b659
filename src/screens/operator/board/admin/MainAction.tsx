import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { ActionBar, type ButtonProps } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps, OperatorAction } from '../actions/actionContext';
import { pendingProofOf } from '../actions/proofDialogs';
import { jobIn, jobName } from '../jobs';
import { alternatives } from '../tasks';

interface Props extends BookingPartProps {
  action: OperatorAction;
  jobId?: string;
  autoFocus?: boolean;
  next?: ButtonProps;
}

export function MainAction({ booking, open, action, jobId, autoFocus, next }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  // The price lines are often below the fold, and a desk has room for the sum in question.
  const { label, amountIdr } = sumInQuestion(action, booking);
  const total = useIsWide() ? { label: t(label), value: format.rupiah(amountIdr) } : undefined;

  function buttonFor(name: OperatorAction): ButtonProps {
    return {
      label: t(`board.action.${name}`),
      needsConnection: true,
      disabled: !booking.allowedActions.includes(name),
      onPress: () => open(name, jobId),
    };
  }

  const job = jobIn(booking, jobId);
  const alternative = alternatives[action];
  // Neither money nor a free worker can be made to come, and the queue must not end here.
  const skip = action === 'recordPayment' || action === 'assignWorkers' ? next : undefined;

  return (
    <ActionBar
      {...buttonFor(action)}
      total={total}
      hint={job && booking.jobs.length > 1 ? jobName(booking, job, format) : undefined}
      secondary={alternative ? buttonFor(alternative) : skip}
      autoFocus={autoFocus && 'afterPause'}
    />
  );
}

function sumInQuestion(
  action: OperatorAction,
  booking: BookingDetail,
): {
  label:
    | 'board.proof.expected'
    | 'board.refund.due'
    | 'booking.change.newTotal'
    | 'board.credit.amount'
    | 'booking.price.total';
  amountIdr: number;
} {
  switch (action) {
    case 'verifyPayment':
      return { label: 'board.proof.expected', amountIdr: pendingProofOf(booking)?.amountIdr ?? 0 };
    case 'recordPayment':
      return { label: 'board.proof.expected', amountIdr: booking.money.dueNowIdr };
    case 'recordRefund':
      return { label: 'board.refund.due', amountIdr: booking.money.refundDueIdr };
    case 'acceptChange':
      return { label: 'booking.change.newTotal', amountIdr: booking.pendingChange?.totalIdr ?? 0 };
    case 'credit':
      return { label: 'board.credit.amount', amountIdr: booking.labourShortfall?.amountIdr ?? 0 };
    default:
      return { label: 'booking.price.total', amountIdr: booking.totalIdr };
  }
}
