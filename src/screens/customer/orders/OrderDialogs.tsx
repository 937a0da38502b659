import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { bankAccountInput, limits } from '#contract';

import { BankAccountFields } from '../../../components/booking/BankAccountFields';
import { ConfirmDialog, FormDialog, TextField } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useCommandDialog, type OrderDialogProps } from './useCommandDialog';

export function CancelDialog(props: OrderDialogProps): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const [reason, setReason] = useState('');
  const mayHavePaid = props.order.paymentInstructions !== null;
  return (
    <ConfirmDialog
      {...frame}
      destructive
      title={t('orders.cancel.title')}
      message={t(mayHavePaid ? 'orders.cancel.mayHavePaid' : 'orders.cancel.message')}
      confirmLabel={t('orders.cancel.action')}
      dismissLabel={t('orders.cancel.keep')}
      onConfirm={() => run({ action: 'cancel', reason })}
    >
      <TextField
        optional
        label={t('orders.cancel.reason')}
        maxLength={limits.noteLength}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmDialog>
  );
}

export function RefundAccountDialog(props: OrderDialogProps): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bankAccountInput),
    defaultValues: props.order.refundAccount ?? { bank: '', holder: '', number: '' },
  });
  return (
    <FormDialog
      {...frame}
      title={t('orders.refund.account')}
      message={t('orders.refund.accountHint')}
      dirty={formState.isDirty}
      onSubmit={() =>
        void handleSubmit((account) => run({ action: 'setRefundAccount', ...account }))()
      }
    >
      <BankAccountFields control={control} />
    </FormDialog>
  );
}
