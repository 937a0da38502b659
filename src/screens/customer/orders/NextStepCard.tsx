import type { ReactElement } from 'react';

import { nextSteps, type BookingAction, type BookingDetail } from '#contract';

import { StatusPill } from '../../../components/booking/StatusPill';
import { TimelineEntryText } from '../../../components/booking/Timeline';
import { Card, Divider, Notice, RatingStars, Row, Text } from '../../../components/ui';
import { useFormat, type Format } from '../../../utils/format';
import { useT, type Translate } from '../../../utils/i18n';
import { isCustomersTurn, isFree } from './turn';

/** Steps whose outcome or reason she would otherwise find only in the folded history. */
const news: BookingAction[] = [
  'reschedule',
  'extendJob',
  'explainLabour',
  'credit',
  'correctEntry',
  'acceptChange',
  'declineChange',
  'withdrawChange',
];

/** One sentence on what happens next, and who must act. */
export function NextStepCard({ order }: { order: BookingDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const isHerTurn = isCustomersTurn(order);
  const rejection =
    order.nextStep === 'payAgain' ? order.payments[order.payments.length - 1]?.note : null;
  const latest = order.timeline[order.timeline.length - 1];
  return (
    <Card selected={isHerTurn} testID="next-step">
      <Row wrap justify="space-between">
        <StatusPill order={order} />
        {order.nextStep !== 'none' && nextSteps.includes(order.nextStep) && (
          <Text variant="caption" bold quiet tone={isHerTurn ? 'primary' : undefined}>
            {t(isHerTurn ? 'orders.yourTurn' : 'orders.ourTurn')}
          </Text>
        )}
      </Row>
      <Text variant="subtitle" role="status">
        {sentenceFor(order, t, format)}
      </Text>
      {rejection ? (
        <Notice tone="error" title={t('orders.rejectionNote')} message={rejection} />
      ) : null}
      {order.cancelReason ? (
        <Text variant="small" quiet>
          {t('orders.cancelReason', { reason: order.cancelReason })}
        </Text>
      ) : null}
      {order.rating !== null && <RatingStars value={order.rating} />}
      {latest && news.includes(latest.action) && (
        <>
          <Divider />
          <TimelineEntryText entry={latest} variant="label" />
        </>
      )}
    </Card>
  );
}

function sentenceFor(order: BookingDetail, t: Translate, format: Format): string {
  const { nextStep, money, status, jobs } = order;
  const figures = {
    amount: format.rupiah(money.refundDueIdr || money.dueNowIdr),
    received: format.rupiah(money.receivedIdr - money.refundedIdr),
    date: format.date(nextStep === 'awaitFinish' ? order.endDate : order.startDate),
  };
  const hasBalanceLeft = money.dueLaterIdr > 0;
  const isWorkOver = status === 'completed' || jobs.every(({ state }) => state === 'finished');
  switch (nextStep) {
    case 'awaitConfirmation':
      return t(isFree(order) ? 'orders.next.freeConfirmation' : 'orders.next.awaitConfirmation');
    case 'pay':
      return t(hasBalanceLeft ? 'orders.next.payDeposit' : 'orders.next.pay', figures);
    case 'payRest':
      return t(isWorkOver ? 'orders.next.payBalance' : 'orders.next.payRest', figures);
    case 'awaitStart':
      if (isFree(order)) return t('orders.next.freeStart', figures);
      return t(hasBalanceLeft ? 'orders.next.depositPaid' : 'orders.next.awaitStart', figures);
    case 'none':
      if (status === 'completed') return t('orders.next.finished');
      return t(money.refundedIdr > 0 ? 'orders.next.refunded' : 'orders.next.cancelled');
    default:
      return t(`orders.next.${nextStep}`, figures);
  }
}
