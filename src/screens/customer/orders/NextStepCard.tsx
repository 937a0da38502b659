import type { ReactElement } from 'react';

import { lastWorkDay, type BookingDetail } from '#contract';

import { StatusPill } from '../../../components/booking/StatusPill';
import { Card, Notice, RatingStars, Row, Text } from '../../../components/ui';
import { useFormat, type Format } from '../../../utils/format';
import { useT, type Translate } from '../../../utils/i18n';
import { isCustomersTurn } from './turn';

/** One sentence on what happens next, and who must act. */
export function NextStepCard({ order }: { order: BookingDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const isHerTurn = isCustomersTurn(order);
  const rejection =
    order.nextStep === 'payAgain' ? order.payments[order.payments.length - 1]?.note : null;
  return (
    <Card selected={isHerTurn} testID="next-step">
      <Row wrap justify="space-between">
        <StatusPill status={order.status} />
        {order.nextStep !== 'none' && (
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
    </Card>
  );
}

function sentenceFor(order: BookingDetail, t: Translate, format: Format): string {
  const { nextStep } = order;
  const dueIdr = order.paymentInstructions?.amountIdr ?? order.totalIdr;
  switch (nextStep) {
    case 'pay':
      return t('orders.next.pay', { amount: format.rupiah(dueIdr) });
    case 'payAgain':
      return dueIdr > 0 && dueIdr < order.totalIdr
        ? t('orders.next.payRest', {
            received: format.rupiah(order.receivedIdr),
            amount: format.rupiah(dueIdr),
          })
        : t('orders.next.payAgain');
    case 'awaitStart':
      return t('orders.next.awaitStart', { date: format.date(order.startDate) });
    case 'awaitFinish':
      return t('orders.next.awaitFinish', { date: format.date(lastWorkDay(order)) });
    case 'giveRefundAccount':
    case 'awaitRefund':
      return t(`orders.next.${nextStep}`, { amount: format.rupiah(order.refund?.amountIdr ?? 0) });
    case 'none':
      if (order.status === 'completed') return t('orders.next.finished');
      return t(order.refund?.status === 'sent' ? 'orders.next.refunded' : 'orders.next.cancelled');
    default:
      return t(`orders.next.${nextStep}`);
  }
}
