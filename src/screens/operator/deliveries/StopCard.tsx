import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DeliverySummary } from '../../../components/booking/DeliverySummary';
import { spacing } from '../../../components/theme';
import { Button, Card, IconButton, Row, Stack, Text } from '../../../components/ui';
import { mapLink, useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useOtherApps } from '../../shared/useOtherApps';
import { customerOf } from '../customerOf';
import { DeliveryControls, type OrdersDelivery } from './DeliveryControls';
import type { Stop } from './lists';

interface Props {
  stop: Stop;
  onChangeDate: (delivery: OrdersDelivery) => void;
}

/** One address, and all that goes there. */
export function StopCard({ stop, onChangeDate }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Card list testID="stop">
      <Whereabouts stop={stop} />
      {stop.deliveries.map((delivery) => {
        const { id, code, startDate } = delivery.order;
        return (
          <Stack key={`${id} ${delivery.id}`} padding="lg" gap="sm" testID="delivery">
            <DeliverySummary delivery={delivery} />
            <Row wrap justify="space-between">
              <Text variant="small" quiet>
                {t('deliveries.workStarts', { date: format.nearDate(startDate) })}
              </Text>
              <Button
                compact
                variant="text"
                tone="trust"
                label={code}
                accessibilityLabel={t('deliveries.openOrder', { code })}
                onPress={() => navigation.navigate('Order', { id })}
              />
            </Row>
            <DeliveryControls delivery={delivery} onChangeDate={onChangeDate} />
          </Stack>
        );
      })}
    </Card>
  );
}

function Whereabouts({ stop }: Pick<Props, 'stop'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const apps = useOtherApps();
  const { customerPhone: phone, address } = stop;
  const name = customerOf(stop, t);
  const details = [
    address && format.address(address),
    address?.directions,
    phone && format.phone(phone),
  ];
  return (
    <Stack gap="none" style={styles.whereabouts}>
      <Row gap="none">
        <Text grow variant="subtitle" role="heading" aria-level={3}>
          {name}
        </Text>
        {address && (
          <IconButton
            icon="map-outline"
            tone="trust"
            label={t('deliveries.mapOf', { address: address.line })}
            onPress={() => apps.open(mapLink(address))}
          />
        )}
        {phone && (
          <IconButton
            icon="phone-outline"
            tone="trust"
            label={t('deliveries.call', { name })}
            onPress={() => apps.call(phone)}
          />
        )}
      </Row>
      <Text variant="small" quiet selectable>
        {details.filter(Boolean).join('\n')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  whereabouts: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
