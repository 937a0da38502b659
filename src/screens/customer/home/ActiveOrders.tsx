import type { ReactElement } from 'react';

import { workLook } from '../../../components/booking/WorkTile';
import { Card, ErrorNotice, ListRow, Section, Text } from '../../../components/ui';
import { useBookings } from '../../../store/queries/bookings';
import { useOrdersKeptReady } from '../../../store/queries/orders';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { isCustomersTurn } from '../orders/turn';

// More would push the trades out of sight.
const shownOrders = 2;

export function ActiveOrders(): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const query = useBookings({ view: 'active' });
  const { data: active, error, refetch } = query;
  useOrdersKeptReady(query);
  useOrdersKeptReady(useBookings());

  if (!active) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  if (active.length === 0) return null;
  const hersFirst = [...active].sort(
    (a, b) => Number(isCustomersTurn(b)) - Number(isCustomersTurn(a)),
  );

  return (
    <Section
      title={t('home.activeOrders')}
      action={{
        label: t('home.seeAll'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Orders' }),
      }}
    >
      <Card list>
        {hersFirst.slice(0, shownOrders).map((order) => (
          <ListRow
            key={order.id}
            {...workLook(order.jobs)}
            title={format.title(order)}
            onPress={() => navigation.navigate('Order', { id: order.id })}
          >
            <Text variant="small" quiet tone={isCustomersTurn(order) ? 'primary' : undefined}>
              {t(`orders.step.${order.nextStep}`)}
            </Text>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
