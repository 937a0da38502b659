import { useState, type ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { DeliverySummary } from '../../../components/booking/DeliverySummary';
import { Card, Section, Stack } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { DeliveryControls, type OrdersDelivery } from './DeliveryControls';
import { DeliveryDateDialog } from './DeliveryDateDialog';

/** One order's deliveries, on the operator's screen for it. */
export function DeliveriesSection({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const [dated, setDated] = useState<OrdersDelivery>();
  if (booking.deliveries.length === 0) return null;
  return (
    <Section title={t('deliveries.ofOrder')}>
      <Card list>
        {booking.deliveries.map((delivery) => (
          <Stack key={`${booking.id} ${delivery.id}`} padding="lg" testID="delivery">
            <DeliverySummary delivery={delivery} />
            <DeliveryControls delivery={{ ...delivery, order: booking }} onChangeDate={setDated} />
          </Stack>
        ))}
      </Card>
      {dated && <DeliveryDateDialog delivery={dated} onClose={() => setDated(undefined)} />}
    </Section>
  );
}
