import type { ReactElement } from 'react';
import * as z from 'zod';

import { afterCancelling, fields, limits } from '#contract';

import { useIsWide } from '../../../../components/theme';
import { Notice, useRecordForm } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { typedRupiah } from '../../../shared/typedValues';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';
import { AmountField, CustomerTextField, Outcome } from './moneyFields';
import { pendingProofOf } from './proofDialogs';
import { useAction } from './useAction';

export function CancelDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const { status, money, keepableIdr } = context.booking;
  const { command, send } = useAction(context);
  const { control, handleSubmit, isEdited } = useRecordForm(
    z.object({ keptIdr: typedRupiah(keepableIdr), reason: fields.text(limits.noteLength) }),
    { keptIdr: '0', reason: '' },
  );
  const submit = handleSubmit((values) => send({ action: 'cancel', ...values }));

  return (
    <ActionDialog
      context={context}
      command={command}
      destructive
      message={t('board.cancel.message')}
      dismissLabel={t('board.cancel.keep')}
      dirty={isEdited}
      onSubmit={() => void submit()}
    >
      {keepableIdr > 0 ? (
        <AmountField
          control={control}
          name="keptIdr"
          label={t(
            status === 'in_progress' ? 'board.cancel.kept' : 'board.cancel.keptForMaterials',
          )}
          hint={t('board.cancel.keptHint', {
            received: format.rupiah(money.receivedIdr),
            most: format.rupiah(keepableIdr),
          })}
          outcomeOf={(keptIdr) => afterCancelling(money, keptIdr)}
        />
      ) : (
        <Outcome {...afterCancelling(money, 0)} />
      )}
      <CustomerTextField
        context={context}
        control={control}
        name="reason"
        label={t('board.reason')}
        autoFocus={keepableIdr === 0 && (isWide || money.receivedIdr === 0)}
      />
      {pendingProofOf(context.booking) && <Notice message={t('board.cancel.proofStays')} />}
    </ActionDialog>
  );
}
