import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import { afterReceiving, fields, limits, nextTransferIdr, paymentMethods } from '#contract';

import { FormField, Notice, SegmentedControl, useRecordForm } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';
import { AmountField, typedMovement } from './moneyFields';
import { pendingProofOf } from './proofDialogs';
import { useAction } from './useAction';

const paymentForm = z.object({
  method: z.enum(paymentMethods),
  receivedIdr: typedMovement(),
  note: fields.optionalText(limits.noteLength),
});

/** Cash, or a transfer for which no proof was sent. */
export function RecordPaymentDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { money } = context.booking;
  const { command, send, id } = useAction(context);
  const expectedIdr = nextTransferIdr(money);
  const { control, handleSubmit, isEdited } = useRecordForm(paymentForm, {
    method: 'transfer',
    receivedIdr: expectedIdr > 0 ? format.quantity(expectedIdr) : '',
    note: '',
  });
  const method = useController({ control, name: 'method' }).field;
  const submit = handleSubmit((values) => send({ action: 'recordPayment', id, ...values }));

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t('board.payment.message')}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      {pendingProofOf(context.booking) && (
        <Notice tone="warning" message={t('board.payment.proofWaits')} />
      )}
      <SegmentedControl
        label={t('board.payment.method')}
        options={paymentMethods.map((value) => ({ value, label: t(`board.payment.by.${value}`) }))}
        value={method.value}
        onChange={method.onChange}
      />
      <AmountField
        control={control}
        name="receivedIdr"
        label={t('board.proof.received')}
        // With no proof to look at, Enter and Enter down the queue must not record money.
        autoFocus={false}
        outcomeOf={(amount) => afterReceiving(money, amount)}
      />
      <FormField control={control} name="note" label={t('board.proof.note')} optional />
    </ActionDialog>
  );
}
