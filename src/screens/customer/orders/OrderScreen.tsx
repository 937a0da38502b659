import { useCallback, useState, type ReactElement } from 'react';

import { dateIn, type BookingDetail, type CalendarDate } from '#contract';

import { ActionBar, QueryState, Screen } from '../../../components/ui';
import { useBooking } from '../../../store/queries/bookings';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import {
  ProblemsSection,
  RatingSection,
  ReportsSection,
  RevisitNotice,
} from '../../shared/aftercare';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { OrderAgain } from '../again/OrderAgain';
import { ChangeCard } from './changes/ChangeCard';
import { DeliveriesSection } from './DeliveriesSection';
import { DueSection } from './DueSection';
import { HistorySection } from './HistorySection';
import { NextStepCard } from './NextStepCard';
import { ChangeActions, ClosingActions } from './OrderActions';
import { OrderDialogHost, type DialogName } from './OrderDialogHost';
import { PlanSection } from './PlanSection';
import { PriceSection } from './PriceSection';
import { RefundSection } from './RefundSection';
import { StatementSection } from './StatementSection';
import { customersActions, isFree } from './turn';
import { VisitCard } from './VisitCard';
import { WorkSection } from './WorkSection';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const query = useBooking(route.params.id);
  const { data: order, dataUpdatedAt, errorUpdatedAt } = query;
  if (order) {
    // It is fetched again at midnight and on waking, and offline the attempt tells the time.
    const today = dateIn(order.timeZone, Math.max(dataUpdatedAt, errorUpdatedAt));
    return <OrderDetail key={order.id} order={order} today={today} />;
  }
  return (
    <Screen title={t('orders.order')} onBack={navigation.goBack}>
      <QueryState query={query} />
    </Screen>
  );
}

function OrderDetail({
  order,
  today,
}: {
  order: BookingDetail;
  today: CalendarDate;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<DialogName>();
  const close = useCallback(() => setDialog(undefined), []);
  const { pendingChange, allowedActions } = order;
  const main = customersActions[order.nextStep];
  const decline = {
    label: t('orders.change.decline'),
    needsConnection: true,
    onPress: () => setDialog('declineChange'),
  };
  const upload = (): void => setDialog('uploadProof');
  const due = <DueSection order={order} onUpload={upload} />;
  // While the work is on, it comes first. Before and after, a payment is what she came for.
  const leadsWithMoney = order.status !== 'paid' && order.status !== 'in_progress';

  return (
    <Screen
      title={format.title(order)}
      subtitle={t('orders.orderWithCode', { code: order.code })}
      resetKey={`${order.status} ${order.nextStep} ${pendingChange?.id}`}
      onBack={navigation.goBack}
      footer={
        main &&
        allowedActions.includes(main.action) && (
          <ActionBar
            needsConnection
            icon={main.icon}
            label={t(main.label)}
            secondary={allowedActions.includes('declineChange') ? decline : undefined}
            onPress={() => setDialog(main.action)}
          />
        )
      }
    >
      <NextStepCard order={order} />
      <RevisitNotice booking={order} />
      {pendingChange && (
        <ChangeCard
          change={pendingChange}
          onWithdraw={
            allowedActions.includes('withdrawChange')
              ? () => setDialog('withdrawChange')
              : undefined
          }
        />
      )}
      {leadsWithMoney && due}
      <VisitCard order={order} today={today} />
      <ReportsSection booking={order} />
      {!leadsWithMoney && due}
      <RefundSection order={order} onChangeAccount={() => setDialog('setRefundAccount')} />
      <RatingSection booking={order} />
      <ProblemsSection booking={order} />
      <OrderAgain order={order} />
      <DeliveriesSection order={order} />
      <WorkSection order={order} today={today} />
      <ChangeActions order={order} onOpen={setDialog} />
      {!isFree(order) && <PriceSection order={order} />}
      <StatementSection order={order} onUpload={upload} />
      <PlanSection order={order} />
      <HistorySection order={order} />
      <ClosingActions order={order} onOpen={setDialog} />
      <OrderDialogHost open={dialog} order={order} today={today} onClose={close} />
    </Screen>
  );
}
