import type { ReactElement } from 'react';

import type { BookingDetail, OperatorTask, Task } from '#contract';

import { Notice, Stack, type ButtonProps } from '../../../../components/ui';
import { useMissingSetup } from '../../../../store/queries/board';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import type { BookingPartProps, OperatorAction } from '../actions/actionContext';
import { pendingProofOf } from '../actions/proofDialogs';
import { taskLooks } from '../TaskPill';
import { actionOf } from '../tasks';

interface Props extends BookingPartProps {
  /** The first is the screen's main action. Each of the others has its button here. */
  tasks: Task[];
}

/** Where the booking stands and whose move it is: a sentence for each task, or else for its status. */
export function StageNotice({ booking, open, tasks }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { status, money } = booking;
  const figures = {
    total: format.rupiah(booking.totalIdr),
    claimed: format.rupiah(pendingProofOf(booking)?.amountIdr ?? 0),
    due: format.rupiah(money.dueNowIdr),
    later: format.rupiah(money.dueLaterIdr),
    refund: format.rupiah(money.refundDueIdr),
    start: format.date(booking.startDate),
    completable: format.date(booking.completableFrom),
    rating: booking.rating ?? 0,
    reason: booking.cancelReason ?? '',
  };
  const stage = tasks.length === 0 && stageOfStatus(booking);

  function buttonFor(action: OperatorAction | undefined): ButtonProps | undefined {
    if (!action || !booking.allowedActions.includes(action)) return undefined;
    return {
      label: t(`board.action.${action}`),
      needsConnection: true,
      onPress: () => open(action),
    };
  }

  return (
    <Stack gap="sm" testID="stage">
      {tasks.map((task, index) => (
        <Notice
          key={task.kind}
          title={t(`board.task.${task.kind}`)}
          message={t(`board.stage.${stageOfTask(task, booking)}`, figures)}
          action={index > 0 ? buttonFor(actionOf(task)) : undefined}
          {...taskLooks[task.kind]}
        />
      ))}
      {stage && (
        <Notice
          tone={status === 'completed' ? 'success' : 'neutral'}
          message={t(`board.stage.${stage}`, figures)}
        />
      )}
      {money.refundDueIdr > 0 && !tasks.some(({ kind }) => kind === 'refundDue') && (
        <Notice
          {...taskLooks.refundDue}
          message={t('board.stage.refundNeedsAccount', figures)}
          action={buttonFor('setRefundAccount')}
        />
      )}
      {status === 'submitted' && <MissingBankAccount />}
    </Stack>
  );
}

function MissingBankAccount(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  if (!useMissingSetup().includes('bankAccount')) return null;
  return (
    <Notice
      tone="warning"
      message={t('errors.BANK_ACCOUNT_MISSING')}
      action={{
        label: t('board.setup.step.bankAccount'),
        onPress: () =>
          navigation.popTo('Tabs', { screen: 'Business', params: { edit: 'bankAccount' } }),
      }}
    />
  );
}

function stageOfTask(
  { kind, action }: Task,
  booking: BookingDetail,
): OperatorTask | 'startPassedUnpaid' | 'proofAfterCancel' | 'proofNotOwed' {
  if (kind === 'startPassed' && action === 'reschedule') return 'startPassedUnpaid';
  if (kind !== 'proofToCheck') return kind;
  if (booking.status === 'cancelled') return 'proofAfterCancel';
  return pendingProofOf(booking)?.amountIdr === 0 ? 'proofNotOwed' : kind;
}

type StatusStage =
  | 'awaitPayment'
  | 'awaitStart'
  | 'awaitStartOnDeposit'
  | 'working'
  | 'completed'
  | 'rated'
  | 'cancelled'
  | 'cancelledBecause';

function stageOfStatus(booking: BookingDetail): StatusStage | null {
  switch (booking.status) {
    case 'confirmed':
      return 'awaitPayment';
    case 'paid':
      return booking.money.dueLaterIdr > 0 ? 'awaitStartOnDeposit' : 'awaitStart';
    case 'in_progress':
      return 'working';
    case 'completed':
      return booking.rating ? 'rated' : 'completed';
    case 'cancelled':
      return booking.cancelReason ? 'cancelledBecause' : 'cancelled';
    default:
      return null;
  }
}
