import type { ReactElement } from 'react';

import { addDays, completionGraceDays, lastWorkDay, type BookingDetail } from '#contract';

import { Notice } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { taskLooks } from '../TaskPill';

/** One sentence on where the booking stands and whose move it is. */
export function StageNotice({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { task, status } = booking;
  const figures = {
    total: format.rupiah(booking.totalIdr),
    due: format.rupiah(booking.paymentInstructions?.amountIdr ?? booking.totalIdr),
    refund: format.rupiah(booking.refund?.amountIdr ?? 0),
    start: format.date(booking.startDate),
    completable: format.date(addDays(lastWorkDay(booking), completionGraceDays)),
    rating: booking.rating ?? 0,
    reason: booking.cancelReason ?? '',
  };

  const stage = stageOf(booking);
  if (!stage) return null;
  return (
    <Notice
      testID="stage"
      title={task ? t(`board.task.${task}`) : undefined}
      message={t(`board.stage.${stage}`, figures)}
      {...(task ? taskLooks[task] : { tone: status === 'completed' ? 'success' : 'neutral' })}
    />
  );
}

type Stage =
  | NonNullable<BookingDetail['task']>
  | 'startPassedUnpaid'
  | 'proofAfterCancel'
  | 'refundNeedsAccount'
  | 'awaitPayment'
  | 'awaitStart'
  | 'working'
  | 'completed'
  | 'rated'
  | 'cancelled'
  | 'cancelledBecause';

function stageOf(booking: BookingDetail): Stage | null {
  const { task, status, allowedActions } = booking;
  if (task === 'startPassed' && !allowedActions.includes('start')) return 'startPassedUnpaid';
  if (task === 'proofToCheck' && status === 'cancelled') return 'proofAfterCancel';
  if (task === 'refundDue' && !allowedActions.includes('recordRefund')) return 'refundNeedsAccount';
  if (task) return task;
  switch (status) {
    case 'confirmed':
      return 'awaitPayment';
    case 'paid':
      return 'awaitStart';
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
