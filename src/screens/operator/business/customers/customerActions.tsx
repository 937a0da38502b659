import type { ReactElement } from 'react';

import { customerMove, type Customer } from '#contract';

import {
  ConfirmDialog,
  FormDialog,
  FormField,
  useRecordForm,
  useReview,
  useToast,
} from '../../../../components/ui';
import { useBlockCustomer, useMoveCustomer } from '../../../../store/queries/customers';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';

interface Props {
  customer: Customer;
  name: string;
  onClose: () => void;
}

export function MoveDialog({ customer, name, onClose }: Props): ReactElement {
  const t = useT();
  const toast = useToast();
  const format = useFormat();
  const move = useMoveCustomer(customer.id);
  const form = useRecordForm(customerMove, { phone: '' });

  function onSuccess(): void {
    onClose();
    toast(t('customers.move.done'));
  }
  const submit = form.handleSubmit((body) => move.mutate(body, { onSuccess }));

  return (
    <FormDialog
      visible
      needsConnection
      title={t('customers.move.title')}
      message={t('customers.move.message', { name })}
      submitLabel={t('customers.move.confirm')}
      review={useReview({ [t('auth.phone')]: format.phone(customer.phone) })}
      dirty={form.isEdited}
      loading={move.isPending}
      error={move.error}
      onSubmit={() => void submit()}
      onDismiss={onClose}
    >
      <FormField
        control={form.control}
        name="phone"
        label={t('profile.phone.new')}
        placeholder={t('auth.phoneExample')}
        inputMode="tel"
        autoFocus
      />
    </FormDialog>
  );
}

export function BlockDialog({
  customer,
  name,
  action,
  onClose,
}: Props & { action: 'block' | 'unblock' }): ReactElement {
  const t = useT();
  const toast = useToast();
  const command = useBlockCustomer(customer.id);
  const isBlocked = action === 'block';

  function onSuccess(): void {
    onClose();
    toast(t(`customers.${action}.done`));
  }

  return (
    <ConfirmDialog
      visible
      needsConnection
      destructive={isBlocked}
      title={t(`customers.${action}.question`, { name })}
      message={t(`customers.${action}.message`)}
      confirmLabel={t(`customers.${action}.title`)}
      loading={command.isPending}
      error={command.error}
      onConfirm={() => command.mutate({ isBlocked }, { onSuccess })}
      onDismiss={onClose}
    />
  );
}
