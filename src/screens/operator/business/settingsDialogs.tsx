import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { bankAccountInput, settingsChanges, type BankAccount, type InputOf } from '#contract';

import { BankAccountFields } from '../../../components/booking/BankAccountFields';
import { FormDialog, FormField, useToast } from '../../../components/ui';
import { useUpdateSettings } from '../../../store/queries/business';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

const supportForm = settingsChanges.pick({ supportPhone: true }).required();

export function BankAccountDialog({
  account,
  onClose,
}: {
  account: BankAccount | null;
  onClose: () => void;
}): ReactElement {
  const { bank = '', holder = '', number = '' } = account ?? {};
  const form = useForm({
    resolver: zodResolver(bankAccountInput),
    defaultValues: { bank, holder, number },
  });
  return (
    <SettingDialog
      setting="bank"
      form={form}
      toChanges={(bankAccount) => ({ bankAccount })}
      onClose={onClose}
    >
      <BankAccountFields control={form.control} />
    </SettingDialog>
  );
}

export function SupportDialog({
  phone,
  onClose,
}: {
  phone: string | null;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(supportForm),
    defaultValues: { supportPhone: phone ? format.phone(phone) : '' },
  });
  return (
    <SettingDialog setting="support" form={form} toChanges={(changes) => changes} onClose={onClose}>
      <FormField
        control={form.control}
        name="supportPhone"
        label={t('catalogue.phone')}
        inputMode="tel"
        autoFocus
      />
    </SettingDialog>
  );
}

interface Props<Values extends FieldValues> {
  setting: 'bank' | 'support';
  form: UseFormReturn<Values>;
  toChanges: (values: Values) => InputOf<'updateSettings', 'body'>;
  onClose: () => void;
  children: ReactNode;
}

function SettingDialog<Values extends FieldValues>({
  setting,
  form,
  toChanges,
  onClose,
  children,
}: Props<Values>): ReactElement {
  const t = useT();
  const toast = useToast();
  const update = useUpdateSettings();
  const submit = form.handleSubmit((values) =>
    update.mutate(toChanges(values), {
      onSuccess() {
        onClose();
        toast(t('common.saved'));
      },
    }),
  );
  return (
    <FormDialog
      visible={useIsFocused()}
      needsConnection
      title={t(`business.${setting}.title`)}
      message={t(`business.${setting}.message`)}
      dirty={form.formState.isDirty}
      loading={update.isPending}
      error={update.error}
      onSubmit={() => void submit()}
      onDismiss={onClose}
    >
      {children}
    </FormDialog>
  );
}
