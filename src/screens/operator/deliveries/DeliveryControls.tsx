import type { ReactElement } from 'react';

import type { Delivery, ListedDelivery } from '#contract';

import { deliveryName } from '../../../components/booking/DeliverySummary';
import { makeStyles, radius, spacing, touchTarget } from '../../../components/theme';
import { Button, ErrorNotice, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useDeliveryCommand } from '../../../store/queries/deliveries';
import { useIsOffline } from '../../../store/session/useSession';
import { useT } from '../../../utils/i18n';
import { quantityOf } from '../../../utils/orderParts';

export interface OrdersDelivery extends Delivery {
  order: Pick<ListedDelivery['order'], 'id' | 'code' | 'timeZone'>;
}

interface Props {
  delivery: OrdersDelivery;
  onChangeDate: (delivery: OrdersDelivery) => void;
}

/** The tick, and the way to another date. */
export function DeliveryControls({ delivery, onChangeDate }: Props): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { id: deliveryId, order, state, allowedActions } = delivery;
  const command = useDeliveryCommand(order.id);
  if (allowedActions.length === 0) return null;

  const what = `${deliveryName(delivery, t)}, ${order.code}`;
  const isDelivered = state === 'delivered';
  const isWanted = command.variables?.action === 'markDelivered';
  const isChecked = command.isPending ? isWanted : isDelivered;

  function toggle(): void {
    if (command.isPending) return;
    const lines = delivery.lines.map(quantityOf);
    command.mutate(
      isDelivered
        ? { action: 'undoDelivered', deliveryId }
        : { action: 'markDelivered', deliveryId, lines },
    );
  }

  return (
    <>
      {/* An answer can be lost after the tick was saved. */}
      <ErrorNotice error={isWanted === isDelivered ? null : command.error} />
      <Row wrap justify="space-between">
        {allowedActions.includes(isDelivered ? 'undoDelivered' : 'markDelivered') && (
          <Touchable
            role="checkbox"
            aria-checked={isChecked}
            aria-busy={command.isPending}
            aria-label={t('deliveries.tickFor', { what })}
            disabled={isOffline}
            onPress={toggle}
            style={[styles.tick, isOffline && styles.waiting]}
          >
            <Icon
              name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              tone={isChecked ? 'success' : 'neutral'}
            />
            <Text variant="label">{t('deliveries.tick')}</Text>
          </Touchable>
        )}
        {allowedActions.includes('setDeliveryDate') && (
          <Button
            compact
            needsConnection
            variant="text"
            label={t('deliveries.date.change')}
            accessibilityLabel={t('deliveries.date.changeFor', { what })}
            onPress={() => onChangeDate(delivery)}
          />
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: theme.outline,
  },
  waiting: { opacity: 0.6 },
}));
