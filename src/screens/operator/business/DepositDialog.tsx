import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import { depositRule, parseWholeNumber, type Settings } from '#contract';

import { Card, FormField, MoneyField, SwitchRow, useRecordForm } from '../../../components/ui';
import { useFormat, type Format } from '../../../utils/format';
import { useT, type Translate } from '../../../utils/i18n';
import { typedNumber, typedRupiah } from '../../shared/typedValues';
import { SettingDialog } from './settingsDialogs';

type Deposit = Settings['deposit'];

const typedRule = z
  .object({
    percent: typedNumber((typed) => parseWholeNumber(typed, 0, Number.MAX_SAFE_INTEGER)),
    fromIdr: typedRupiah(),
  })
  .pipe(depositRule);

// Whatever is left in the fields does not matter once the deposit is off.
const depositForm = z.discriminatedUnion('isOn', [
  z.object({ isOn: z.literal(true), rule: typedRule }),
  z.object({
    isOn: z.literal(false),
    rule: z.object({ percent: z.string(), fromIdr: z.string() }),
  }),
]);

export function depositInWords(deposit: Deposit, t: Translate, format: Format): string {
  if (!deposit) return t('business.deposit.off');
  return t('business.deposit.terms', {
    percent: deposit.percent,
    from: format.rupiah(deposit.fromIdr),
  });
}

export function DepositDialog({
  deposit,
  onClose,
}: {
  deposit: Deposit;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const form = useRecordForm(depositForm, {
    isOn: deposit !== null,
    rule: {
      percent: deposit ? String(deposit.percent) : '',
      fromIdr: deposit ? format.quantity(deposit.fromIdr) : '',
    },
  });
  const { control } = form;
  const isOn = useController({ control, name: 'isOn' }).field;

  return (
    <SettingDialog
      setting="deposit"
      form={form}
      facts={{ [t('business.deposit.title')]: depositInWords(deposit, t, format) }}
      toChanges={(values) => ({ deposit: values.isOn ? values.rule : null })}
      onClose={onClose}
    >
      <Card list>
        <SwitchRow title={t('business.deposit.ask')} value={isOn.value} onChange={isOn.onChange} />
      </Card>
      {isOn.value && (
        <>
          <FormField
            control={control}
            name="rule.percent"
            label={t('business.deposit.percent')}
            inputMode="numeric"
            suffix="%"
          />
          <MoneyField
            control={control}
            name="rule.fromIdr"
            label={t('business.deposit.from')}
            hint={t('business.deposit.fromHint')}
          />
        </>
      )}
    </SettingDialog>
  );
}
