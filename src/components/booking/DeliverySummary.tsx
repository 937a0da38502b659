import { useState, type ReactElement } from 'react';

import { firstDeliveryId, type Delivery } from '#contract';

import { useFormat } from '../../utils/format';
import { useT, type Translate } from '../../utils/i18n';
import type { Tone } from '../theme';
import { Button, Pill, ReceiptLine, Row, Stack, Text, type IconName } from '../ui';

const looks: Record<Delivery['state'], { icon: IconName; tone: Tone }> = {
  awaitingPayment: { icon: 'clock-outline', tone: 'neutral' },
  due: { icon: 'truck-outline', tone: 'trust' },
  overdue: { icon: 'truck-alert-outline', tone: 'warning' },
  delivered: { icon: 'check-circle-outline', tone: 'success' },
};

const linesAtFirst = 4;

export function deliveryName({ id }: Delivery, t: Translate): string {
  return t(id === firstDeliveryId ? 'deliveries.first' : 'deliveries.further');
}

/** What one delivery brings, and when. For the inside of a card. */
export function DeliverySummary({ delivery }: { delivery: Delivery }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { state, lines, date, deliveredOn } = delivery;
  const isWhole = isUnfolded || lines.length <= linesAtFirst + 1;
  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <Text variant="label">{deliveryName(delivery, t)}</Text>
        <Pill
          label={t(`deliveries.state.${state}`, { date: format.nearDate(deliveredOn ?? date) })}
          {...looks[state]}
        />
      </Row>
      {(isWhole ? lines : lines.slice(0, linesAtFirst)).map((line) => (
        <ReceiptLine
          key={line.materialId}
          label={format.name(line)}
          value={format.amount(line.quantity, line.unit)}
          detail={
            line.surplus === undefined
              ? undefined
              : t('deliveries.surplus', {
                  amount: format.amount(line.surplus, line.unit),
                })
          }
        />
      ))}
      {!isWhole && (
        <Button
          variant="text"
          label={t('deliveries.more', { count: lines.length - linesAtFirst })}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </Stack>
  );
}
