import { useState, type ReactElement } from 'react';

import type { Address } from '#contract';

import {
  ActionBar,
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  ListRow,
  QueryState,
  Screen,
} from '../../../components/ui';
import { useAddresses, useRemoveAddress } from '../../../store/queries/addresses';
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
                <ListRow
                  key={address.id}
                  title={address.label}
                  actions={
                    <>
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
                    </>
                  }
                >
                  <AddressLines address={address} />
                </ListRow>
              ))}
            </Card>
          )
        }
      </QueryState>
      {task?.kind === 'edit' && (
        <AddressForm
          address={task.address}
          onSaved={close}
          onDismiss={close}
          onConsult={() => navigation.navigate('NewConsultation')}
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
    />
  );
}
