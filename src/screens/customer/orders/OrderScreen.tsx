import { useState, type ReactElement } from 'react';

import type { BookingAction, BookingDetail } from '#contract';

import { JobSummary } from '../../../components/booking/JobSummary';
import { PriceLines } from '../../../components/booking/PriceLines';
import { Timeline } from '../../../components/booking/Timeline';
import {
  ActionBar,
  Card,
  ListRow,
  Notice,
  QueryState,
  Screen,
  Section,
} from '../../../components/ui';
import { useBooking } from '../../../store/queries/bookings';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { NextStepCard } from './NextStepCard';
import { CancelDialog, NewDateDialog, RefundAccountDialog } from './OrderDialogs';
import { PaymentSection } from './PaymentSection';
import { ProofDialog } from './ProofDialog';
import { CompleteDialog, RateDialog } from './ratingDialogs';
import { RefundSection } from './RefundSection';
import { SupportDialog } from './SupportDialog';
import { customersActions } from './turn';
import { WorkersSection } from './WorkersSection';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const query = useBooking(route.params.id);
  if (query.data) return <OrderDetail key={query.data.id} order={query.data} />;
  return (
    <Screen title={t('orders.order')} onBack={navigation.goBack}>
      <QueryState query={query} />
    </Screen>
  );
}

function OrderDetail({ order }: { order: BookingDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<BookingAction | 'support'>();
  const onClose = (): void => setDialog(undefined);
  const main = customersActions[order.nextStep];
  const { premiumPackage } = order;

  return (
    <Screen
      title={t('orders.orderWithCode', { code: order.code })}
      subtitle={format.name(order.trade)}
      resetKey={order.status}
      onBack={navigation.goBack}
      footer={
        main &&
        order.allowedActions.includes(main.action) && (
          <ActionBar
            needsConnection
            icon={main.icon}
            label={t(main.label)}
            onPress={() => setDialog(main.action)}
          />
        )
      }
    >
      <NextStepCard order={order} />
      <TimelineSection order={order} />
      <RefundSection order={order} onChangeAccount={() => setDialog('setRefundAccount')} />
      <PaymentSection order={order} onUpload={() => setDialog('uploadProof')} />
      <WorkersSection order={order} />
      <Section title={t('orders.job')}>
        <Card>
          <JobSummary job={order} />
        </Card>
      </Section>
      <Section title={t('orders.price')}>
        <Card>
          <PriceLines job={order} totalIdr={order.totalIdr} />
        </Card>
        {premiumPackage && (
          <Notice
            tone="premium"
            icon="crown-outline"
            title={format.name(premiumPackage)}
            message={format.text(premiumPackage.description, premiumPackage.descriptionEn)}
          />
        )}
      </Section>
      <Card list>
        <ListRow
          icon="lifebuoy"
          tone="trust"
          title={t('orders.support.contact')}
          onPress={() => setDialog('support')}
        />
        {order.allowedActions.includes('cancel') && (
          <ListRow
            icon="close-circle-outline"
            tone="error"
            title={t('orders.cancel.action')}
            onPress={() => setDialog('cancel')}
          />
        )}
      </Card>

      <SupportDialog visible={dialog === 'support'} orderCode={order.code} onClose={onClose} />
      <ProofDialog orderId={order.id} isPicking={dialog === 'uploadProof'} onPickingEnd={onClose} />
      {dialog === 'cancel' && <CancelDialog order={order} onClose={onClose} />}
      {dialog === 'complete' && <CompleteDialog order={order} onClose={onClose} />}
      {dialog === 'reschedule' && <NewDateDialog order={order} onClose={onClose} />}
      {dialog === 'rate' && <RateDialog order={order} onClose={onClose} />}
      {dialog === 'setRefundAccount' && <RefundAccountDialog order={order} onClose={onClose} />}
    </Screen>
  );
}

/** A long history starts folded, to keep the bank details and the workers' numbers in reach. */
function TimelineSection({ order }: { order: BookingDetail }): ReactElement {
  const t = useT();
  const [isExpanded, setIsExpanded] = useState(false);
  const isPaymentDue = customersActions[order.nextStep]?.action === 'uploadProof';
  // A rejection's note is already in the card above.
  const latest = order.timeline
    .slice(isPaymentDue ? -1 : -2)
    .map((entry) =>
      isPaymentDue && entry.action === 'rejectPayment' ? { ...entry, note: null } : entry,
    );
  const toggle = {
    label: t(isExpanded ? 'orders.showLess' : 'orders.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('orders.timeline')}
      action={latest.length < order.timeline.length ? toggle : undefined}
    >
      <Card>
        <Timeline
          entries={isExpanded ? order.timeline : latest}
          status={isExpanded || !isPaymentDue ? order.status : undefined}
        />
      </Card>
    </Section>
  );
}
