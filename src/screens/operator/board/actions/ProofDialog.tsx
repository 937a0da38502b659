import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { fields, limits, parseRupiah, type Payment } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { Chip, ChipRow, FormField, MoneyField, Notice } from '../../../../components/ui';
import { useDecidePayment } from '../../../../store/queries/board';
import { useFormat } from '../../../../utils/format';
import { translatorFor, useLanguage, useT } from '../../../../utils/i18n';
import { asTyped, typedNumber, typedRupiah } from '../../typedValues';
import { ActionDialog } from './ActionDialog';
import { ProofBesideAmount } from './ProofBesideAmount';
import type { ActionProps } from './actionContext';

const amountForm = z.object({
  receivedIdr: typedRupiah(),
  note: fields.optionalText(limits.noteLength),
});

const rejectionForm = z.object({
  receivedIdr: typedNumber<number | undefined>((typed) =>
    typed.trim() === '' ? { ok: true, value: undefined } : parseRupiah(typed),
  ),
  note: fields.text(limits.noteLength),
});

const commonFaults = ['unreadable', 'notArrived', 'short'] as const;

/** Verifies or rejects the pending proof, or corrects the amount on one that has been decided. */
export function ProofDialog({ context }: ActionProps): ReactElement | null {
  const { booking, paymentId } = context;
  const payment = booking.payments.find(({ id, status }) =>
    paymentId ? id === paymentId : status === 'pending',
  );
  return payment ? <ProofForm context={context} payment={payment} /> : null;
}

function ProofForm({ context, payment }: ActionProps & { payment: Payment }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { action, booking, onSuccess } = context;
  const decide = useDecidePayment(payment);
  const language = useLanguage();
  const herLanguage = booking.customerLanguage ?? language;
  // At a desk a field takes the focus and Enter submits. On a phone the keyboard would cover the
  // proof, and a note needs more than one line.
  const isWide = useIsWide();
  const isVerifying = action === 'verifyPayment';
  const isRejecting = action === 'rejectPayment';

  const amount = isVerifying ? payment.amountIdr : payment.receivedIdr;
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(isRejecting ? rejectionForm : amountForm),
    defaultValues: {
      receivedIdr: amount === null ? '' : format.quantity(amount),
      note: payment.note ?? '',
    },
  });
  const submit = handleSubmit((values) => {
    const status = isRejecting || payment.status === 'rejected' ? 'rejected' : 'verified';
    decide.mutate({ ...values, status, version: booking.version }, { onSuccess });
  });

  function explain(fault: (typeof commonFaults)[number]): void {
    setValue('note', translatorFor(herLanguage)(`board.proof.fault.${fault}.note`), asTyped);
  }

  /** The same form goes on as a rejection, with the amount that was typed. */
  function askForTheRest(): void {
    if (!getValues('note')) explain('short');
    context.open('rejectPayment');
  }

  const typed = parseRupiah(useWatch({ control, name: 'receivedIdr' }));
  const shortIdr = typed.ok ? booking.totalIdr - booking.receivedIdr - typed.value : 0;
  const isCancelled = booking.status === 'cancelled';
  const isShort = isVerifying && !isCancelled && shortIdr > 0;

  function submitLabel(): string {
    if (action === 'noteReceived') return t('common.save');
    return t(isShort ? 'board.proof.verifyAnyway' : `board.action.${action}`);
  }

  return (
    <ActionDialog
      context={context}
      command={decide}
      wide={isWide}
      destructive={isRejecting}
      submitLabel={submitLabel()}
      dirty={formState.isDirty}
      onSubmit={() => void submit()}
    >
      <ProofBesideAmount booking={booking} payment={payment}>
        <MoneyField
          control={control}
          name="receivedIdr"
          label={t('board.proof.received')}
          hint={t(isRejecting ? 'board.proof.receivedIfAny' : 'board.proof.receivedHint')}
          optional={isRejecting}
          selectTextOnFocus
          autoFocus={isWide && !isRejecting}
        />
        {isVerifying && isCancelled && <Notice tone="warning" message={t('board.proof.refunds')} />}
        {isShort && (
          <Notice
            tone="warning"
            message={t('board.proof.short', { short: format.rupiah(shortIdr) })}
            action={{ label: t('board.proof.askForRest'), onPress: askForTheRest }}
          />
        )}
        {isVerifying && !isCancelled && shortIdr < 0 && (
          <Notice
            tone="warning"
            message={t('board.proof.excess', { excess: format.rupiah(-shortIdr) })}
          />
        )}
        {isVerifying && (
          <FormField control={control} name="note" label={t('board.proof.note')} optional />
        )}
        {isRejecting && (
          <>
            <ChipRow role="group" aria-label={t('catalogue.suggestions')}>
              {commonFaults.map((fault) => (
                <Chip
                  key={fault}
                  label={t(`board.proof.fault.${fault}.label`)}
                  onPress={() => explain(fault)}
                />
              ))}
            </ChipRow>
            <FormField
              control={control}
              name="note"
              label={t('board.proof.note')}
              hint={t(
                herLanguage === language
                  ? 'board.customerSeesThis'
                  : 'board.customerReadsOtherLanguage',
              )}
              autoFocus={isWide}
              multiline={!isWide}
            />
          </>
        )}
      </ProofBesideAmount>
    </ActionDialog>
  );
}
