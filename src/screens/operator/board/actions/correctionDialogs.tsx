import type { ComponentProps, ReactElement } from 'react';
import * as z from 'zod';

import { afterReceiving, fields, limits, netChargeIdr } from '#contract';

import { useRecordForm } from '../../../../components/ui';
import { useDecidePayment } from '../../../../store/queries/board';
import { useFormat } from '../../../../utils/format';
import { translatorFor, useT } from '../../../../utils/i18n';
import { typedRupiah } from '../../../shared/typedValues';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';
import { AmountField, CustomerTextField, typedMovement } from './moneyFields';
import { useAction } from './useAction';

const reason = fields.text(limits.noteLength);
export const reasonForm = z.object({ reason });
const correctionForm = z.object({ amountIdr: typedRupiah(), reason });

/** Lets the customer off part of the price. Labour that never came is filled in. */
export function CreditDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { money, labourShortfall: short, customerLanguage } = context.booking;
  const inHerLanguage = customerLanguage ? translatorFor(customerLanguage) : t;
  const creditForm = z.object({ amountIdr: typedMovement(netChargeIdr(money)), reason });
  const { command, send, id } = useAction(context);
  const { control, handleSubmit, isEdited } = useRecordForm(creditForm, {
    amountIdr: short ? format.quantity(Math.min(short.amountIdr, netChargeIdr(money))) : '',
    reason: short ? inHerLanguage('board.labour.creditReason', { count: short.personDays }) : '',
  });
  const submit = handleSubmit((values) => send({ action: 'credit', id, ...values }));

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t('board.credit.message')}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      <AmountField
        control={control}
        name="amountIdr"
        label={t('board.credit.amount')}
        outcomeOf={(amount) => afterReceiving(money, amount)}
      />
      <CustomerTextField
        context={context}
        control={control}
        name="reason"
        label={t('board.reason')}
      />
    </ActionDialog>
  );
}

/** Closes labour that never came with a reason, in place of a credit. */
export function ExplainLabourDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const { command, send } = useAction(context);
  const { control, handleSubmit, isEdited } = useRecordForm(reasonForm, { reason: '' });
  const submit = handleSubmit((values) => send({ action: 'explainLabour', ...values }));

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t('board.labour.explain')}
      submitLabel={t('common.save')}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      <CustomerTextField
        autoFocus
        context={context}
        control={control}
        name="reason"
        label={t('board.reason')}
      />
    </ActionDialog>
  );
}

export function CorrectPaymentDialog({ context }: ActionProps): ReactElement {
  const { booking, seen, subjectId = '', onSuccess } = context;
  const payment = booking.payments.find(({ id }) => id === subjectId);
  const status = payment?.status === 'rejected' ? 'rejected' : 'verified';
  const decide = useDecidePayment(booking.id, subjectId);
  return (
    <CorrectionDialog
      context={context}
      command={decide}
      recordedIdr={payment?.receivedIdr ?? 0}
      onCorrect={({ amountIdr: receivedIdr, reason: note }) =>
        decide.mutate({ status, receivedIdr, note, version: seen.version }, { onSuccess })
      }
    />
  );
}

/** For a credit or a refund. */
export function CorrectEntryDialog({ context }: ActionProps): ReactElement {
  const { booking, subjectId: entryId = '' } = context;
  const entry = booking.ledger.find(({ id }) => id === entryId);
  const { command, send, id } = useAction(context);
  return (
    <CorrectionDialog
      context={context}
      command={command}
      isSubjectGone={!entry?.isCorrectable}
      recordedIdr={entry?.amountIdr ?? 0}
      onCorrect={(values) => send({ action: 'correctEntry', id, entryId, ...values })}
    />
  );
}

interface CorrectionProps extends Pick<
  ComponentProps<typeof ActionDialog>,
  'context' | 'command' | 'isSubjectGone'
> {
  recordedIdr: number;
  onCorrect: (values: z.output<typeof correctionForm>) => void;
}

function CorrectionDialog({ recordedIdr, onCorrect, ...frame }: CorrectionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { control, handleSubmit, isEdited } = useRecordForm(correctionForm, {
    amountIdr: format.quantity(recordedIdr),
    reason: '',
  });
  const submit = handleSubmit((values) => onCorrect(values));

  return (
    <ActionDialog
      {...frame}
      message={t('board.correction.message')}
      submitLabel={t('common.save')}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      <AmountField
        control={control}
        name="amountIdr"
        label={t('board.correction.amount')}
        hint={t('board.correction.recorded', { amount: format.rupiah(recordedIdr) })}
      />
      <CustomerTextField
        context={frame.context}
        control={control}
        name="reason"
        label={t('board.reason')}
      />
    </ActionDialog>
  );
}
