import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { columnWidth, useIsWide } from '../../../components/theme';
import { Row, Screen, SegmentedControl, Stack } from '../../../components/ui';
import { useDeliveries } from '../../../store/queries/deliveries';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import type { OrdersDelivery } from './DeliveryControls';
import { DeliveryDateDialog } from './DeliveryDateDialog';
import { ShoppingList, StopList } from './DeliveryLists';
import { dueIn, spans, type Span } from './lists';

const listNames = ['stops', 'shopping'] as const;

export function DeliveriesScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { data, error, refetch } = useDeliveries();
  const [span, setSpan] = useState<Span>('today');
  const [shown, setShown] = useState<(typeof listNames)[number]>('stops');
  // The dialog is kept out of the list, whose rows are recycled.
  const [dated, setDated] = useState<OrdersDelivery>();
  const query = { data: data && dueIn(span, data.deliveries), error, refetch };

  return (
    <Screen
      title={t('deliveries.title')}
      onBack={navigation.goBack}
      scroll={false}
      fullWidth={isWide}
      header={
        <Stack gap="sm" style={isWide && styles.choices}>
          <SegmentedControl
            label={t('deliveries.span.label')}
            options={(Object.keys(spans) as Span[]).map((value) => ({
              value,
              label: t(`deliveries.span.${value}`),
            }))}
            value={span}
            onChange={setSpan}
          />
          {!isWide && (
            <SegmentedControl
              label={t('deliveries.list.label')}
              options={listNames.map((value) => ({ value, label: t(`deliveries.list.${value}`) }))}
              value={shown}
              onChange={setShown}
            />
          )}
        </Stack>
      }
    >
      <Row grow gap="none" align="stretch">
        {(isWide || shown === 'stops') && (
          <View style={styles.stops}>
            <StopList span={span} query={query} onChangeDate={setDated} />
          </View>
        )}
        {(isWide || shown === 'shopping') && (
          <View style={styles.shopping}>
            <ShoppingList span={span} query={query} />
          </View>
        )}
      </Row>
      {dated && <DeliveryDateDialog delivery={dated} onClose={() => setDated(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { maxWidth: columnWidth },
  stops: { flex: 3 },
  shopping: { flex: 2 },
});
