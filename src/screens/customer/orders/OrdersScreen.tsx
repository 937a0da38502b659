import { memo, type ReactElement } from 'react';

import type { Booking } from '#contract';

import { StatusPill } from '../../../components/booking/StatusPill';
import { WorkTile } from '../../../components/booking/WorkTile';
import {
  Card,
  Divider,
  EmptyState,
  Icon,
  PagedList,
  RatingStars,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { useBookings } from '../../../store/queries/bookings';
import { useOrdersKeptReady } from '../../../store/queries/orders';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { isCustomersTurn } from './turn';

export function OrdersScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const orders = useBookings();
  useOrdersKeptReady(orders);
  return (
    <Screen scroll={false} title={t('navigation.Orders')}>
      <PagedList
        query={orders}
        renderItem={renderOrder}
        empty={
          <EmptyState
            icon="hammer-wrench"
            title={t('orders.emptyTitle')}
            message={t('orders.emptyMessage')}
            action={{ label: t('draft.bookJob'), onPress: () => navigation.navigate('BookJob') }}
          />
        }
      />
    </Screen>
  );
}

function OrderCardView({ order }: { order: Booking }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isHerTurn = isCustomersTurn(order);
  return (
    <Card testID="order-card" onPress={() => navigation.navigate('Order', { id: order.id })}>
      <Row gap="md">
        <WorkTile jobs={order.jobs} />
        <Stack gap="none" grow>
          <Text variant="subtitle">{format.title(order)}</Text>
          <Text variant="small" quiet>
            {format.dateRange(order.startDate, order.endDate)}
          </Text>
        </Stack>
      </Row>
      <Row wrap justify="space-between">
        <Row wrap>
          <StatusPill order={order} />
          <Text variant="caption" quiet>
            {order.code}
          </Text>
        </Row>
        <Text variant="subtitle" tabular>
          {format.rupiah(order.totalIdr)}
        </Text>
      </Row>
      {order.rating !== null && <RatingStars value={order.rating} />}
      {order.nextStep !== 'none' && (
        <>
          <Divider />
          <Row>
            <Text
              grow
              variant="small"
              quiet
              bold={isHerTurn}
              tone={isHerTurn ? 'primary' : undefined}
            >
              {t(`orders.step.${order.nextStep}`)}
            </Text>
            <Icon name="chevron-right" size={20} tone={isHerTurn ? 'primary' : 'neutral'} />
          </Row>
        </>
      )}
    </Card>
  );
}

const OrderCard = memo(OrderCardView);

function renderOrder({ item }: { item: Booking }): ReactElement {
  return <OrderCard order={item} />;
}
