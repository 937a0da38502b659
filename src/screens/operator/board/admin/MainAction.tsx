import type { ReactElement } from 'react';

import { ActionBar, type ButtonProps } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { isOffered, taskActionOf, type OperatorAction } from '../actions/offers';
import type { BookingPartProps } from '../actions/useBookingDialogs';

interface Props extends BookingPartProps {
  onNext?: () => void;
}

export function MainAction({ booking, open, onNext }: Props): ReactElement | null {
  const t = useT();
  const action = taskActionOf(booking);

  function buttonFor(name: OperatorAction): ButtonProps {
    return { label: t(`board.action.${name}`), needsConnection: true, onPress: () => open(name) };
  }

  if (action && isOffered(action, booking)) {
    const reject = action === 'verifyPayment' ? buttonFor('rejectPayment') : undefined;
    return <ActionBar {...buttonFor(action)} secondary={reject} />;
  }
  if (onNext) return <ActionBar icon="arrow-right" label={t('board.next')} onPress={onNext} />;
  return (
    action && <ActionBar {...buttonFor(action)} disabledReason={t('board.refund.needsAccount')} />
  );
}
