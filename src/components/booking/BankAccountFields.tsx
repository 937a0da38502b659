import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { BankAccount } from '#contract';

import { useT } from '../../utils/i18n';
import { FormField, Stack } from '../ui';

/** For a form on `bankAccountInput`: the firm's own account, or a customer's for a refund. */
export function BankAccountFields({ control }: { control: Control<BankAccount> }): ReactElement {
  const t = useT();
  return (
    <Stack>
      <FormField control={control} name="bank" label={t('bank.bank')} placeholder="BCA" />
      <FormField control={control} name="holder" label={t('bank.holder')} autoCapitalize="words" />
      <FormField control={control} name="number" label={t('bank.number')} inputMode="numeric" />
    </Stack>
  );
}
