import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { fields } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { FormField } from '../../../../components/ui';
import { useBookingCommand } from '../../../../store/queries/bookings';
import { useT } from '../../../../utils/i18n';
import { RefundDetails } from '../admin/RefundSection';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';

const refundForm = z.object({ reference: fields.name });

export function RefundDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const isWide = useIsWide();
  const { booking, onSuccess } = context;
  const command = useBookingCommand(booking.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(refundForm),
    defaultValues: { reference: '' },
  });
  const submit = handleSubmit(({ reference }) =>
    command.mutate({ action: 'recordRefund', reference, version: booking.version }, { onSuccess }),
  );

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t(booking.refundAccount ? 'board.refund.message' : 'board.refund.toSource')}
      dirty={formState.isDirty}
      onSubmit={() => void submit()}
    >
      <RefundDetails booking={booking} />
      <FormField
        control={control}
        name="reference"
        label={t('board.refund.reference')}
        autoCapitalize="characters"
        autoFocus={isWide}
      />
    </ActionDialog>
  );
}
