import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { bankAccountInput, settingsChanges, type InputOf, type Settings } from '#contract';

import { BankAccountFields } from '../../../components/booking/BankAccountFields';
import {
  FormDialog,
  FormField,
  useRecordForm,
  useReview,
  useToast,
  type Facts,
  type RecordForm,
} from '../../../components/ui';
import { useUpdateSettings } from '../../../store/queries/business';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

const supportForm = settingsChanges.pick({ supportPhone: true }).required();

export function BankAccountDialog({
  account,
  onClose,
}: {
  account: Settings['bankAccount'];
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const { bank = '', holder = '', number = '' } = account ?? {};
  const form = useRecordForm(bankAccountInput, { bank, holder, number });
  return (
    <SettingDialog
      setting="bank"
      form={form}
      facts={{ [t('bank.bank')]: bank, [t('bank.holder')]: holder, [t('bank.number')]: number }}
      toChanges={(bankAccount) => ({
        bankAccount,
        bankAccountChangedAt: account?.changedAt ?? null,
      })}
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
  const supportPhone = phone ? format.phone(phone) : '';
  const form = useRecordForm(supportForm, { supportPhone });
  return (
    <SettingDialog
      setting="support"
      form={form}
      facts={{ [t('catalogue.phone')]: supportPhone }}
      toChanges={(changes) => changes}
      onClose={onClose}
    >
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

interface Props<Typed extends FieldValues, Values> {
  setting: 'bank' | 'deposit' | 'support' | 'firm' | 'warranty' | 'week' | 'closing';
  form: RecordForm<Typed, Values>;
  facts: Facts;
  toChanges: (values: Values) => InputOf<'updateSettings', 'body'>;
  /** Stays in view beside the button. */
  notice?: ReactElement;
  onClose: () => void;
  children: ReactNode;
}

export function SettingDialog<Typed extends FieldValues, Values>({
  setting,
  form,
  facts,
  toChanges,
  notice,
  onClose,
  children,
}: Props<Typed, Values>): ReactElement {
  const t = useT();
  const toast = useToast();
  const update = useUpdateSettings();
  const { changes, accept } = useReview(facts);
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
      dirty={form.isEdited}
      review={{
        changes,
        accept() {
          accept();
          update.reset();
        },
      }}
      loading={update.isPending}
      notice={notice}
      error={update.error}
      onSubmit={() => void submit()}
      onDismiss={onClose}
    >
      {children}
    </FormDialog>
  );
}
