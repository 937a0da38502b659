import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Card, IconButton, ListRow, Section, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useOtherApps } from '../../shared/useOtherApps';

export function WorkersSection({ order }: { order: BookingDetail }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const apps = useOtherApps();
  const { workers, workerCount } = order;
  if (order.status === 'cancelled') return null;
  return (
    <Section
      title={t('orders.workers.title')}
      description={t('orders.workers.assigned', { assigned: workers.length, wanted: workerCount })}
    >
      <Card list testID="workers">
        {workers.length === 0 && (
          <ListRow
            icon="account-search-outline"
            title={t('orders.workers.none')}
            subtitle={t('orders.workers.noneHint')}
          />
        )}
        {workers.map(({ id, name, phone }) => (
          <ListRow
            key={id}
            icon="account-hard-hat-outline"
            tone="trust"
            title={name}
            subtitle={format.name(order.trade)}
            actions={
              phone !== null && (
                <IconButton
                  icon="phone-outline"
                  tone="trust"
                  label={t('orders.workers.call', { name })}
                  onPress={() => apps.call(phone)}
                />
              )
            }
          >
            <Text variant="small" quiet={phone === null} selectable>
              {phone === null ? t('orders.workers.phoneHidden') : format.phone(phone)}
            </Text>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
