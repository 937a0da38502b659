import type { ReactElement } from 'react';

import type { BookingReference, DeletionPreview } from '#contract';

import { workLook } from '../../components/booking/WorkTile';
import { Card, EmptyState, ListRow, Notice, Stack } from '../../components/ui';
import { useBookings } from '../../store/queries/bookings';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from '../shared/useAppNavigation';

export function isRefused({ blocking, owing = [] }: DeletionPreview): boolean {
  return blocking.length + owing.length > 0;
}

/** What deleting the account would do, or what stands in its way. */
export function DeletionConsequences({
  blocking,
  owing = [],
  toCancel,
  unsettled,
}: DeletionPreview): ReactElement {
  const t = useT();
  if (blocking.length > 0) {
    return (
      <Stack gap="none">
        <EmptyState
          icon="account-hard-hat-outline"
          title={t('profile.deletion.blockedTitle')}
          message={t('profile.deletion.blocked')}
        />
        <OrderLinks orders={blocking} />
      </Stack>
    );
  }
  if (owing.length > 0) {
    return (
      <Stack gap="none">
        <EmptyState
          icon="cash-clock"
          title={t('orders.owingTitle')}
          message={t('errors.BALANCE_DUE')}
        />
        <OrderLinks orders={owing} />
      </Stack>
    );
  }
  return (
    <>
      {toCancel.length > 0 && (
        <Stack gap="sm">
          <Notice
            tone="warning"
            message={t('profile.deletion.cancels', { count: toCancel.length })}
          />
          <OrderLinks orders={toCancel} />
        </Stack>
      )}
      {unsettled.length > 0 && (
        <Stack gap="sm">
          <Notice message={t('profile.deletion.unsettled')} />
          <OrderLinks orders={unsettled} />
        </Stack>
      )}
      <Card list>
        <ListRow
          icon="trash-can-outline"
          tone="primary"
          title={t('profile.deletion.erasedTitle')}
          subtitle={t('profile.deletion.erased')}
        />
        <ListRow
          icon="book-open-outline"
          title={t('profile.deletion.keptTitle')}
          subtitle={t('profile.deletion.kept')}
        />
      </Card>
    </>
  );
}

function OrderLinks({ orders }: { orders: BookingReference[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const recent = useBookings().data;
  return (
    <Card list>
      {orders.map(({ id, code }) => {
        const order = recent?.find((one) => one.id === id);
        return (
          <ListRow
            key={id}
            icon="clipboard-text-outline"
            {...(order && workLook(order.jobs))}
            title={order ? format.title(order) : code}
            subtitle={order && `${code} · ${t(`booking.status.${order.status}`)}`}
            onPress={() => navigation.navigate('Order', { id })}
          />
        );
      })}
    </Card>
  );
}
