import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import { afterReceiving, fields, limits, type BookingDetail, type Payment } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { Chip, ChipRow, FormField, useRecordForm } from '../../../../components/ui';
import { useDecidePayment } from '../../../../store/queries/board';
import { useFormat } from '../../../../utils/format';
import { translatorFor, useLanguage, useT } from '../../../../utils/i18n';
import { asTyped } from '../../../shared/typedValues';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';
import { AmountField, CustomerTextField, typedMovement } from './moneyFields';
import { ProofBesideAmount } from './ProofBesideAmount';

const verificationForm = z.object({
  receivedIdr: typedMovement(),
  note: fields.optionalText(limits.noteLength),
});
const rejectionForm = z.object({ note: fields.text(limits.noteLength) });

const commonFaults = ['notArrived', 'unreadable'] as const;

export function pendingProofOf({ payments }: BookingDetail): Payment | undefined {
  return payments.find(({ status }) => status === 'pending');
}

/** The proof that was waiting when the dialog opened, and never one that has come in its place. */
function useProof({ seen, booking }: ActionProps['context']): {
  proof: Payment;
  isDecided: boolean;
} {
  const [proof] = useState(pendingProofOf(seen));
  if (!proof) throw new Error(`${seen.code} has no proof to check`);
  return { proof, isDecided: pendingProofOf(booking)?.id !== proof.id };
}

export function VerifyDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking, seen, onSuccess } = context;
  const { proof, isDecided } = useProof(context);
  const decide = useDecidePayment(booking.id, proof.id);
  const { control, handleSubmit, isEdited } = useRecordForm(verificationForm, {
    receivedIdr: proof.amountIdr > 0 ? format.quantity(proof.amountIdr) : '',
    note: '',
  });
  const submit = handleSubmit((values) =>
    decide.mutate({ ...values, status: 'verified', version: seen.version }, { onSuccess }),
  );

  return (
    <ActionDialog
      context={context}
      command={decide}
      isSubjectGone={isDecided}
      wide={useIsWide()}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      <ProofBesideAmount booking={booking} payment={proof}>
        <AmountField
          control={control}
          name="receivedIdr"
          label={t('board.proof.received')}
          hint={t('board.proof.receivedHint')}
          outcomeOf={isDecided ? undefined : (amount) => afterReceiving(booking.money, amount)}
        />
        <FormField control={control} name="note" label={t('board.proof.note')} optional />
      </ProofBesideAmount>
    </ActionDialog>
  );
}

export function RejectDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const language = useLanguage();
  const { booking, seen, onSuccess } = context;
  const { proof, isDecided } = useProof(context);
  const decide = useDecidePayment(booking.id, proof.id);
  const inHerLanguage = translatorFor(booking.customerLanguage ?? language);
  const { control, handleSubmit, isEdited, setValue } = useRecordForm(rejectionForm, { note: '' });
  const submit = handleSubmit(({ note }) =>
    decide.mutate({ note, status: 'rejected', version: seen.version }, { onSuccess }),
  );

  return (
    <ActionDialog
      context={context}
      command={decide}
      isSubjectGone={isDecided}
      wide={isWide}
      destructive
      message={t('board.proof.rejectMessage')}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      <ProofBesideAmount booking={booking} payment={proof}>
        <ChipRow role="group" aria-label={t('catalogue.suggestions')}>
          {commonFaults.map((fault) => (
            <Chip
              key={fault}
              label={t(`board.proof.fault.${fault}.label`)}
              onPress={() =>
                setValue('note', inHerLanguage(`board.proof.fault.${fault}.note`), asTyped)
              }
            />
          ))}
        </ChipRow>
        <CustomerTextField
          context={context}
          control={control}
          name="note"
          label={t('board.proof.note')}
          autoFocus={isWide}
        />
      </ProofBesideAmount>
    </ActionDialog>
  );
}
