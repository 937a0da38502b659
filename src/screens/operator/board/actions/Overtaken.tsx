import type { ReactElement } from 'react';

import type { BookingDetail, TimelineEntry } from '#contract';

import { ReviewNotice } from '../../../../components/ui';
import { changesBetween, type Facts } from '../../../../components/ui/useRecordForm';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';

interface Props {
  seen: BookingDetail;
  booking: BookingDetail;
  /** Left out once the step no longer applies. */
  onContinue?: () => void;
}

export function stepsSince(seen: BookingDetail, booking: BookingDetail): TimelineEntry[] {
  return booking.timeline.slice(seen.timeline.length);
}

/** Who did what to a booking while one of its forms was open, and what it changed. */
export function Overtaken({ seen, booking, onContinue }: Props): ReactElement {
  const t = useT();
  const format = useFormat();

  function factsOf({ startDate, workers, money, refundAccount: account }: BookingDetail): Facts {
    return {
      [t('board.overtaken.start')]: format.date(startDate),
      [t('board.crew.title')]: workers.map(({ name }) => name).join(', '),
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
  const outcome = t(onContinue ? 'board.overtaken.check' : 'board.overtaken.tooLate');
  return (
    <ReviewNotice
      title={t('board.overtaken.title')}
      message={[...new Set(steps), outcome].join(' ')}
      changes={onContinue ? changesBetween(factsOf(seen), factsOf(booking)) : []}
      accept={onContinue}
    />
  );
}
