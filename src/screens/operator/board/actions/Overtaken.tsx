import type { ReactElement } from 'react';

import type { BookingDetail, TimelineEntry } from '#contract';

import { ReviewNotice } from '../../../../components/ui';
import { changesBetween, type Facts } from '../../../../components/ui/useRecordForm';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { aboutJob, crewOn, namesOf } from '../jobs';
import type { ActionProps } from './actionContext';

interface Props extends ActionProps {
  /** Left out once the step no longer applies. */
  onContinue?: () => void;
}

export function stepsSince(seen: BookingDetail, booking: BookingDetail): TimelineEntry[] {
  return booking.timeline.slice(seen.timeline.length);
}

/** Who did what to a booking while one of its forms was open, and what it changed. */
export function Overtaken({ context, onContinue }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { seen, booking } = context;

  function factsOf(order: BookingDetail): Facts {
    const { money, refundAccount: account } = order;
    const ofJobs = order.jobs.flatMap((job): [string, string][] => [
      [aboutJob(t('board.overtaken.start'), order, job, format), format.date(job.startDate)],
      [aboutJob(t('board.crew.title'), order, job, format), namesOf(crewOn(order, job))],
    ]);
    return {
      ...Object.fromEntries(ofJobs),
      [t('board.overtaken.end')]: format.date(order.endDate),
      [t('booking.price.total')]: format.rupiah(order.totalIdr),
      [t('board.overtaken.received')]: format.rupiah(money.receivedIdr),
      [t('board.overtaken.credited')]: format.rupiah(money.creditedIdr),
      [t('board.overtaken.refunded')]: format.rupiah(money.refundedIdr),
      [t('board.refund.account')]:
        account && `${account.bank} ${account.number}, ${account.holder}`,
    };
  }

  const steps = stepsSince(seen, booking).map(({ action, actorName, actorRole }) =>
    t('board.overtaken.change', {
      what: t(`booking.timeline.action.${action}`),
      who: actorName ?? t(`booking.timeline.role.${actorRole}`),
    }),
  );
  const waitsItsTurn = context.action === 'proposeChange' && booking.pendingChange;
  const obstacle = waitsItsTurn ? 'errors.CHANGE_PENDING' : 'board.overtaken.tooLate';
  const outcome = t(onContinue ? 'board.overtaken.check' : obstacle);
  return (
    <ReviewNotice
      title={t('board.overtaken.title')}
      message={[...new Set(steps), outcome].join(' ')}
      changes={onContinue ? changesBetween(factsOf(seen), factsOf(booking)) : []}
      accept={onContinue}
    />
  );
}
