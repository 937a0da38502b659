import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { ActionBar, type ButtonProps } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { isOffered, taskActionOf, type OperatorAction } from '../actions/offers';
import type { BookingPartProps } from '../actions/actionContext';

interface Props extends BookingPartProps {
  autoFocus?: boolean;
  onNext?: () => void;
}

export function MainAction({ booking, open, autoFocus, onNext }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const action = taskActionOf(booking);
  // The price lines are often below the fold, and a desk has room for the sum in question.
  const { label, amountIdr } = sumInQuestion(booking);
  const total = useIsWide() ? { label: t(label), value: format.rupiah(amountIdr) } : undefined;

  function buttonFor(name: OperatorAction): ButtonProps {
    return { label: t(`board.action.${name}`), needsConnection: true, onPress: () => open(name) };
  }

  if (action && isOffered(action, booking)) {
    const reject = action === 'verifyPayment' ? buttonFor('rejectPayment') : undefined;
    return (
      <ActionBar
        key={action}
        {...buttonFor(action)}
        total={total}
        secondary={reject}
        autoFocus={autoFocus && 'afterPause'}
      />
    );
  }
  if (onNext) return <ActionBar icon="arrow-right" label={t('board.next')} onPress={onNext} />;
  return (
    action && (
      <ActionBar
        {...buttonFor(action)}
        total={total}
        disabledReason={t('board.refund.needsAccount')}
      />
    )
  );
}

function sumInQuestion({ payments, refund, totalIdr }: BookingDetail): {
  label: 'board.proof.expected' | 'board.refund.amount' | 'booking.price.total';
  amountIdr: number;
} {
  const proof = payments.find(({ status }) => status === 'pending');
  if (proof) return { label: 'board.proof.expected', amountIdr: proof.amountIdr };
  if (refund) return { label: 'board.refund.amount', amountIdr: refund.amountIdr };
  return { label: 'booking.price.total', amountIdr: totalIdr };
}
