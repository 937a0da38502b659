import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { fields, limits, mayLowerRefund } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { FormField, MoneyField, Notice } from '../../../../components/ui';
import { useBookingCommand } from '../../../../store/queries/bookings';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { typedRupiah } from '../../typedValues';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';

export function CancelDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const { booking, onSuccess } = context;
  const { receivedIdr, version } = booking;
  const command = useBookingCommand(booking.id);
  const isAdjustable = receivedIdr > 0 && mayLowerRefund(booking.status);
  const received = format.rupiah(receivedIdr);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        reason: fields.text(limits.noteLength),
        refundIdr: typedRupiah(isAdjustable ? receivedIdr : undefined),
      }),
    ),
    // If more money arrives while the dialog is open, the refund follows it and the reason stays.
    values: { reason: '', refundIdr: format.quantity(receivedIdr) },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = handleSubmit(({ reason, refundIdr }) =>
    command.mutate(
      { action: 'cancel', reason, refundIdr: isAdjustable ? refundIdr : undefined, version },
      { onSuccess },
    ),
  );

  return (
    <ActionDialog
      context={context}
      command={command}
      destructive
      message={t('board.cancel.message')}
      dismissLabel={t('board.cancel.keep')}
      dirty={Object.keys(formState.dirtyFields).length > 0}
      onSubmit={() => void submit()}
    >
      {isAdjustable && (
        <MoneyField
          control={control}
          name="refundIdr"
          label={t('board.refund.amount')}
          hint={t('board.cancel.mayLower', { received })}
        />
      )}
      {receivedIdr > 0 && !isAdjustable && (
        <Notice
          tone="warning"
          icon="cash-refund"
          message={t('board.cancel.refund', { received })}
        />
      )}
      <FormField
        control={control}
        name="reason"
        label={t('board.reason')}
        hint={t('board.customerSeesThis')}
        autoFocus={isWide || receivedIdr === 0}
        multiline={!isWide}
      />
      {booking.task === 'proofToCheck' && <Notice message={t('board.cancel.proofStays')} />}
    </ActionDialog>
  );
}
