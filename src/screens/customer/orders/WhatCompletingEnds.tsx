import type { ReactElement } from 'react';

import type { BookingDetail, CalendarDate } from '#contract';

import { Notice, Row, Text } from '../../../components/ui';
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
    const days = t('common.days', { count: left.length });
    return { label: `${format.name(trade)} · ${days}`, dates: format.dateRange(first, endDate) };
  });

  return (
    <>
      {lostDays.length > 0 && (
        <Notice
          tone="warning"
          title={t('orders.complete.early')}
          message={t('orders.complete.unworked')}
        >
          {lostDays.map(({ label, dates }, index) => (
            <Row key={index} wrap gap="xs" justify="space-between">
              <Text variant="label">{label}</Text>
              <Text variant="small">{dates}</Text>
            </Row>
          ))}
        </Notice>
      )}
      {order.pendingChange && <Notice message={t('orders.complete.changeLapses')} />}
      {dueLaterIdr > 0 && (
        <Notice message={t('orders.complete.fallsDue', { amount: format.rupiah(balanceIdr) })} />
      )}
    </>
  );
}
