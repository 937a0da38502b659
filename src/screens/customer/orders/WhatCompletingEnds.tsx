import type { ReactElement } from 'react';

import type { BookingDetail, CalendarDate } from '#contract';

import { Notice } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  order: BookingDetail;
  today: CalendarDate;
}

/** The days that nobody will come for, and the money that falls due. */
export function WhatCompletingEnds({ order, today }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { dueLaterIdr, balanceIdr } = order.money;
  const lostDays = order.jobs.flatMap(({ state, workDays, trade, endDate }) => {
    const left = workDays.filter((day) => state === 'planned' || day > today);
    const [first] = left;
    if (state === 'finished' || !first) return [];
    return t(state === 'planned' ? 'orders.complete.neverStarts' : 'orders.complete.stops', {
      trade: format.name(trade),
      days: t('common.days', { count: left.length }),
      dates: format.dateRange(first, endDate),
    });
  });

  return (
    <>
      {lostDays.length > 0 && (
        <Notice
          tone="warning"
          title={t('orders.complete.early')}
          message={[...lostDays, t('orders.complete.unworked')].join('\n')}
          testID="completing-ends"
        />
      )}
      {order.pendingChange && <Notice message={t('orders.complete.changeLapses')} />}
      {dueLaterIdr > 0 && (
        <Notice message={t('orders.complete.fallsDue', { amount: format.rupiah(balanceIdr) })} />
      )}
    </>
  );
}
