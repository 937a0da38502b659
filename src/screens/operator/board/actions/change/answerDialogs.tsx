import { useState, type ComponentProps, type ReactElement } from 'react';

import { isAnsweredByPhone } from '#contract';

import { ChangeSummary } from '../../../../../components/booking/ChangeSummary';
import { Card } from '../../../../../components/ui';
import { useT } from '../../../../../utils/i18n';
import { ActionDialog } from '../ActionDialog';
import type { ActionProps } from '../actionContext';
import { ReasonField } from '../scheduleDialogs';
import { useAction } from '../useAction';

export function AcceptChangeDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  return (
    <AnswerDialog
      context={context}
      action="acceptChange"
      autoFocus
      message={t('board.change.accept')}
    />
  );
}

export function WithdrawChangeDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  return (
    <AnswerDialog
      context={context}
      action="withdrawChange"
      autoFocus
      message={t('board.change.stays')}
    />
  );
}

export function DeclineChangeDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const [reason, setReason] = useState('');
  return (
    <AnswerDialog
      context={context}
      action="declineChange"
      message={t('board.change.stays')}
      reason={reason}
    >
      <ReasonField context={context} value={reason} onChangeText={setReason} />
    </AnswerDialog>
  );
}

type Props = Pick<
  ComponentProps<typeof ActionDialog>,
  'context' | 'message' | 'autoFocus' | 'children'
> & {
  action: 'acceptChange' | 'declineChange' | 'withdrawChange';
  reason?: string;
};

/** It answers the change that was on screen, and never one that has come in its place. */
function AnswerDialog({ action, reason, children, ...dialog }: Props): ReactElement {
  const t = useT();
  const { seen, booking } = dialog.context;
  const change = seen.pendingChange;
  const { command, send } = useAction(dialog.context);
  const byPhone = action !== 'withdrawChange' && isAnsweredByPhone('operator', change?.proposedBy);
  const recording = byPhone && {
    title: t(`phoneOrders.answer.title.${action}`),
    message: t('phoneOrders.answer.message'),
    submitLabel: t('phoneOrders.answer.submit'),
  };
  return (
    <ActionDialog
      {...dialog}
      {...recording}
      command={command}
      dirty={Boolean(reason)}
      isSubjectGone={booking.pendingChange?.id !== change?.id}
      onSubmit={() =>
        change &&
        send({
          action,
          changeId: change.id,
          ...(reason && { reason }),
          ...(byPhone && { byPhone }),
        })
      }
    >
      {change && (
        <Card>
          <ChangeSummary effect={change} />
        </Card>
      )}
      {children}
    </ActionDialog>
  );
}
