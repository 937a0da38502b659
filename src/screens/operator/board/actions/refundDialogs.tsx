import type { ReactElement } from 'react';
import * as z from 'zod';

import { bankAccountInput, fields } from '#contract';

import { BankAccountFields } from '../../../../components/booking/BankAccountFields';
import { useIsWide } from '../../../../components/theme';
import { FormField, useRecordForm } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { RefundDetails } from '../admin/RefundSection';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';
import { AmountField, typedMovement } from './moneyFields';
import { useAction } from './useAction';

export function RefundDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const { refundDueIdr } = booking.money;
  const { command, send, id } = useAction(context);
  const { control, handleSubmit, isEdited } = useRecordForm(
    z.object({ amountIdr: typedMovement(refundDueIdr), reference: fields.name }),
    { amountIdr: format.quantity(refundDueIdr), reference: '' },
  );
  const submit = handleSubmit((values) => send({ action: 'recordRefund', id, ...values }));

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t(booking.refundAccount ? 'board.refund.message' : 'board.refund.toSource')}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      <RefundDetails booking={booking} />
      <AmountField
        control={control}
        name="amountIdr"
        label={t('board.refund.sent')}
        autoFocus={false}
      />
      <FormField
        control={control}
        name="reference"
        label={t('board.refund.reference')}
        autoCapitalize="characters"
        autoFocus={useIsWide()}
      />
    </ActionDialog>
  );
}

/** For an account that the customer gave by phone or in a messenger. */
export function RefundAccountDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const { bank = '', holder = '', number = '' } = context.booking.refundAccount ?? {};
  const { command, send } = useAction(context);
  const form = useRecordForm(bankAccountInput, { bank, holder, number });
  const submit = form.handleSubmit((account) => send({ action: 'setRefundAccount', ...account }));

  return (
    <ActionDialog
      context={context}
      command={command}
      title={t('board.refund.account')}
      message={t('board.refund.accountMessage')}
      submitLabel={t('common.save')}
      dirty={form.isEdited}
      onSubmit={() => void submit()}
    >
      <BankAccountFields control={form.control} />
    </ActionDialog>
  );
}
