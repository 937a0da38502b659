import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { DeliverySummary } from '../../../components/booking/DeliverySummary';
import { Card, Section, Stack } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

export function DeliveriesSection({ order }: { order: BookingDetail }): ReactElement | null {
  const t = useT();
  // A start that has gone by unpaid is no longer a promise.
  if (order.deliveries.length === 0 || order.nextStep === 'chooseNewDate') return null;
  return (
    <Section title={t('deliveries.ofOrder')}>
      <Card list>
        {order.deliveries.map((delivery) => (
          <Stack key={delivery.id} padding="lg" testID="delivery">
            <DeliverySummary delivery={delivery} />
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
