import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { ActionBar, type ButtonProps } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps, OperatorAction } from '../actions/actionContext';
import { pendingProofOf } from '../actions/proofDialogs';

interface Props extends BookingPartProps {
  action: OperatorAction;
  autoFocus?: boolean;
  next?: ButtonProps;
}

export function MainAction({ booking, open, action, autoFocus, next }: Props): ReactElement {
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
      onPress: () => open(name),
    };
  }

  const secondaries: Partial<Record<OperatorAction, ButtonProps>> = {
    verifyPayment: buttonFor('rejectPayment'),
    // The money may not have come yet, and the queue must not end here.
    recordPayment: next,
  };

  return (
    <ActionBar
      {...buttonFor(action)}
      total={total}
      secondary={secondaries[action]}
      autoFocus={autoFocus && 'afterPause'}
    />
  );
}

function sumInQuestion(
  action: OperatorAction,
  booking: BookingDetail,
): {
  label: 'board.proof.expected' | 'board.refund.due' | 'booking.price.total';
  amountIdr: number;
} {
  switch (action) {
    case 'verifyPayment':
      return { label: 'board.proof.expected', amountIdr: pendingProofOf(booking)?.amountIdr ?? 0 };
    case 'recordPayment':
      return { label: 'board.proof.expected', amountIdr: booking.money.dueNowIdr };
    case 'recordRefund':
      return { label: 'board.refund.due', amountIdr: booking.money.refundDueIdr };
    default:
      return { label: 'booking.price.total', amountIdr: booking.totalIdr };
  }
}
