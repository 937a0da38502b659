import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Address } from '#contract';

import { spacing } from '../../../components/theme';
import {
  ActionBar,
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { useAddresses, useRemoveAddress } from '../../../store/queries/addresses';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { AddressForm } from './AddressForm';
import { AddressLines } from './AddressLines';

type Task = { kind: 'edit'; address?: Address } | { kind: 'remove'; address: Address };

export function AddressesScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const addresses = useAddresses();
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);

  return (
    <Screen
      title={t('address.saved')}
      onBack={navigation.goBack}
      footer={
        <ActionBar
          needsConnection
          icon="plus"
          label={t('address.add')}
          onPress={() => setTask({ kind: 'edit' })}
        />
      }
    >
      <QueryState query={addresses}>
        {(saved) =>
          saved.length === 0 ? (
            <EmptyState
              icon="map-marker-outline"
              title={t('address.emptyTitle')}
              message={t('address.emptyMessage')}
            />
          ) : (
            <Card list>
              {saved.map((address) => (
                <Stack key={address.id} gap="none" style={styles.address}>
                  <Row gap="none">
                    <Text variant="subtitle" grow>
                      {address.label}
                    </Text>
                    <IconButton
                      icon="pencil-outline"
                      label={t('address.editNamed', { label: address.label })}
                      onPress={() => setTask({ kind: 'edit', address })}
                    />
                    <IconButton
                      icon="trash-can-outline"
                      label={t('address.removeNamed', { label: address.label })}
                      onPress={() => setTask({ kind: 'remove', address })}
                    />
                  </Row>
                  <AddressLines address={address} />
                </Stack>
              ))}
            </Card>
          )
        }
      </QueryState>
      {task?.kind === 'edit' && (
        <AddressForm
          address={addresses.data?.find(({ id }) => id === task.address?.id) ?? task.address}
          onSaved={close}
          onDismiss={close}
          onConsult={(site) => navigation.navigate('NewConsultation', site)}
        />
      )}
      {task?.kind === 'remove' && <RemoveDialog address={task.address} onClose={close} />}
    </Screen>
  );
}

function RemoveDialog({
  address,
  onClose,
}: {
  address: Address;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const removal = useRemoveAddress();
  return (
    <ConfirmDialog
      visible
      destructive
      needsConnection
      title={t('address.removeTitle', { label: address.label })}
      message={t('address.removeMessage')}
      confirmLabel={t('common.remove')}
      loading={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(address.id, { onSuccess: onClose })}
      onDismiss={onClose}
    >
      <Text>{format.address(address)}</Text>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  address: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
