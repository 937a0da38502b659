import type { ReactElement } from 'react';

import type { BookingDetail, OperatorTask, Task } from '#contract';

import { Button, Notice, Row, Stack, type ButtonProps } from '../../../../components/ui';
import { useMissingSetup } from '../../../../store/queries/board';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import type { BookingPartProps, OperatorAction } from '../actions/actionContext';
import { pendingProofOf } from '../actions/proofDialogs';
import { aboutJob, jobIn } from '../jobs';
import { taskLooks } from '../TaskPill';
import { actionOf, alternatives } from '../tasks';

interface Props extends BookingPartProps {
  tasks: Task[];
  /** It has the screen's main action. Each of the others has its button here. */
  mainTask: Task | undefined;
}

/** Where the booking stands and whose move it is: a sentence for each task, or else for its status. */
export function StageNotice({ booking, open, tasks, mainTask }: Props): ReactElement {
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
    personDays: booking.labourShortfall?.personDays ?? 0,
    short: format.rupiah(booking.labourShortfall?.amountIdr ?? 0),
  };
  const stage = tasks.length === 0 && stageOfStatus(booking);

  function buttonFor(action: OperatorAction | undefined, jobId?: string): ButtonProps | undefined {
    if (!action || !booking.allowedActions.includes(action)) return undefined;
    return {
      label: t(`board.action.${action}`),
      needsConnection: true,
      onPress: () => open(action, jobId),
    };
  }

  return (
    <Stack gap="sm" testID="stage">
      {tasks.map((task) => {
        const job = jobIn(booking, task.jobId);
        const start = format.date((job ?? booking).startDate);
        const alternative = task !== mainTask && buttonFor(alternatives[task.action]);
        return (
          <Notice
            key={`${task.kind} ${task.jobId}`}
            title={aboutJob(t(`board.task.${task.kind}`), booking, job, format)}
            message={t(`board.stage.${stageOfTask(task, booking)}`, { ...figures, start })}
            action={task !== mainTask ? buttonFor(actionOf(task), task.jobId) : undefined}
            {...taskLooks[task.kind]}
          >
            {alternative && (
              <Row>
                <Button
                  compact
                  variant="outlined"
                  tone={taskLooks[task.kind].tone}
                  {...alternative}
                />
              </Row>
            )}
          </Notice>
        );
      })}
      {stage && (
        <Notice
          tone={status === 'completed' ? 'success' : 'neutral'}
          message={t(`board.stage.${stage}`, figures)}
        />
      )}
      {booking.jobs
        .filter(({ allowedActions }) => allowedActions.includes('settleDays'))
        .map((job) => (
          <Notice
            key={job.id}
            tone="warning"
            title={aboutJob(t('board.lastDay.open'), booking, job, format)}
            message={t('workers.days.endedLate', { date: format.date(job.endDate) })}
            action={buttonFor('settleDays', job.id)}
          />
        ))}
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
  { kind, action, jobId }: Task,
  booking: BookingDetail,
): OperatorTask | 'startPassedUnpaid' | 'workerAway' | 'proofAfterCancel' | 'proofNotOwed' {
  if (kind === 'startPassed' && action === 'reschedule') return 'startPassedUnpaid';
  if (kind === 'crewShort' && jobIn(booking, jobId)?.away.length) return 'workerAway';
  if (kind !== 'proofToCheck') return kind;
  if (booking.status === 'cancelled') return 'proofAfterCancel';
  return pendingProofOf(booking)?.amountIdr === 0 ? 'proofNotOwed' : kind;
}

type StatusStage =
  | 'awaitPayment'
  | 'awaitStart'
  | 'awaitStartOnDeposit'
  | 'working'
  | 'finished'
  | 'awaitAnswer'
  | 'completed'
  | 'rated'
  | 'cancelled'
  | 'cancelledBecause';

function stageOfStatus(booking: BookingDetail): StatusStage | null {
  switch (booking.status) {
    case 'submitted':
      return 'awaitAnswer';
    case 'confirmed':
      return 'awaitPayment';
    case 'paid':
      return booking.money.dueLaterIdr > 0 ? 'awaitStartOnDeposit' : 'awaitStart';
    case 'in_progress':
      return booking.jobs.every(({ state }) => state === 'finished') ? 'finished' : 'working';
    case 'completed':
      return booking.rating ? 'rated' : 'completed';
    case 'cancelled':
      return booking.cancelReason ? 'cancelledBecause' : 'cancelled';
    default:
      return null;
  }
}
