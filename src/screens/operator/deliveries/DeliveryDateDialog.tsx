import { useState, type ReactElement } from 'react';

import { reschedulableDates, type CalendarDate } from '#contract';

import { DateField } from '../../../components/platform/DateField';
import { Button, ConfirmDialog, useToast } from '../../../components/ui';
import { useDeliveryCommand } from '../../../store/queries/deliveries';
import { useT } from '../../../utils/i18n';
import { useToday } from '../../shared/useToday';
import type { OrdersDelivery } from './DeliveryControls';

interface Props {
  delivery: OrdersDelivery;
  onClose: () => void;
}

export function DeliveryDateDialog({ delivery, onClose }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const { id, code, timeZone } = delivery.order;
  const command = useDeliveryCommand(id);
  const today = useToday(timeZone);
  const [chosen, setChosen] = useState(delivery.date < today ? today : delivery.date);

  function save(date: CalendarDate | null): void {
    function onSuccess(): void {
      onClose();
      toast(t('deliveries.date.saved', { code }));
    }
    command.mutate({ action: 'setDeliveryDate', deliveryId: delivery.id, date }, { onSuccess });
  }

  return (
    <ConfirmDialog
      visible
      needsConnection
      title={t('deliveries.date.title', { code })}
      message={t('deliveries.date.message')}
      confirmLabel={t('common.save')}
      loading={command.isPending}
      error={command.error}
      onConfirm={() => save(chosen)}
      onDismiss={onClose}
    >
      <DateField
        {...reschedulableDates(today)}
        label={t('deliveries.date.label')}
        value={chosen}
        onChange={setChosen}
      />
      {delivery.isDateSet && (
        <Button
          needsConnection
          variant="text"
          label={t('deliveries.date.follow')}
          disabled={command.isPending}
          onPress={() => save(null)}
        />
      )}
    </ConfirmDialog>
  );
}
