import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { ClosedDates } from '#contract';

import {
  Button,
  Card,
  ConfirmDialog,
  Dialog,
  IconButton,
  ListRow,
  Stack,
  Text,
} from '../../../../components/ui';
import { useUpdateSettings } from '../../../../store/queries/business';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { CloseDatesDialog } from './CloseDatesDialog';
import { OrdersHit } from './OrdersHit';
import { reopening, upcoming } from './ranges';

interface Props {
  closedDates: ClosedDates[];
  onClose: () => void;
}

export function ClosedDatesDialog({ closedDates, onClose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const isFocused = useIsFocused();
  const update = useUpdateSettings();
  const [isAdding, setIsAdding] = useState(false);
  const [leaving, setLeaving] = useState<ClosedDates>();
  const ranges = upcoming(closedDates);

  function keep(): void {
    setLeaving(undefined);
    update.reset();
  }

  if (isAdding)
    return <CloseDatesDialog closedDates={closedDates} onClose={() => setIsAdding(false)} />;
  return (
    <Dialog
      visible={isFocused}
      title={t('business.closed.title')}
      onDismiss={onClose}
      footer={
        <Button icon="plus" label={t('business.closing.title')} onPress={() => setIsAdding(true)} />
      }
    >
      <Text quiet>{t(ranges.length > 0 ? 'business.closed.message' : 'business.closed.none')}</Text>
      {ranges.map((range) => (
        <Stack key={`${range.from} ${range.to} ${range.name}`} gap="sm">
          <Card list>
            <ListRow
              title={range.name}
              subtitle={format.dateRange(range.from, range.to)}
              actions={
                <IconButton
                  icon="trash-can-outline"
                  label={t('business.closed.reopenNamed', { name: range.name })}
                  onPress={() => setLeaving(range)}
                />
              }
            />
          </Card>
          <OrdersHit from={range.from} to={range.to} />
        </Stack>
      ))}
      {leaving && (
        <ConfirmDialog
          visible
          needsConnection
          title={t('business.closed.reopenNamed', { name: leaving.name })}
          message={t('business.closed.reopenMessage', {
            dates: format.dateRange(leaving.from, leaving.to),
          })}
          confirmLabel={t('business.closed.reopen')}
          loading={update.isPending}
          error={update.error}
          onConfirm={() => update.mutate(reopening(closedDates, leaving), { onSuccess: keep })}
          onDismiss={keep}
        />
      )}
    </Dialog>
  );
}
