import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type * as z from 'zod';

import { issueMessage, parseRupiah, type Dues } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { FormField, MoneyField, Notice } from '../../../../components/ui';
import type { FormFieldProps } from '../../../../components/ui/FormField';
import { useFormat } from '../../../../utils/format';
import { useLanguage, useT } from '../../../../utils/i18n';
import { typedRupiah } from '../../../shared/typedValues';
import type { ActionProps } from './actionContext';

/** Money that moves, which is never nothing. */
export function typedMovement(max?: number): z.ZodType<number, string> {
  return typedRupiah(max).refine((amount) => amount > 0, issueMessage('NOT_POSITIVE'));
}

interface AmountProps<Typed extends FieldValues, Output> extends FormFieldProps<Typed, Output> {
  /** Where the booking would stand with this amount, which then shows under the field. */
  outcomeOf?: (amountIdr: number) => Dues;
}

/** At a desk it takes the focus, and Enter submits. On a phone the keyboard would cover the form. */
export function AmountField<Typed extends FieldValues, Output>({
  outcomeOf,
  ...field
}: AmountProps<Typed, Output>): ReactElement {
  const typed = parseRupiah(useWatch({ control: field.control, name: field.name }));
  return (
    <>
      <MoneyField selectTextOnFocus autoFocus={useIsWide()} {...field} />
      {outcomeOf && typed.ok && <Outcome {...outcomeOf(typed.value)} />}
    </>
  );
}

export function Outcome({ dueNowIdr, dueLaterIdr, refundDueIdr }: Dues): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const message = [
    dueNowIdr > 0 && t('board.outcome.dueNow', { amount: format.rupiah(dueNowIdr) }),
    dueLaterIdr > 0 && t('board.outcome.dueLater', { amount: format.rupiah(dueLaterIdr) }),
    refundDueIdr > 0 && t('board.outcome.refundDue', { amount: format.rupiah(refundDueIdr) }),
  ]
    .filter(Boolean)
    .join(' ');
  if (message === '') return null;
  return <Notice tone={dueNowIdr > 0 || refundDueIdr > 0 ? 'warning' : 'info'} message={message} />;
}

export function useCustomerHint({ booking }: ActionProps['context']): string {
  const t = useT();
  const language = useLanguage();
  const readsAlike = (booking.customerLanguage ?? language) === language;
  return t(readsAlike ? 'board.customerSeesThis' : 'board.customerReadsOtherLanguage');
}

/** Words for the customer. It has one line at a desk, so that Enter submits. */
export function CustomerTextField<Typed extends FieldValues, Output>({
  context,
  ...field
}: ActionProps & FormFieldProps<Typed, Output>): ReactElement {
  return <FormField hint={useCustomerHint(context)} multiline={!useIsWide()} {...field} />;
}
