import type { ReactElement } from 'react';

import { lastWorkDay } from '#contract';

import { Notice } from '../../../../components/ui';
import { hasCode } from '../../../../store/api/ApiError';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { ActionDialog } from './ActionDialog';
import type { ActionProps } from './actionContext';
import { useAction } from './useAction';
import { useToday } from './useToday';

export function StartDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const { command, send } = useAction(context);
  const today = useToday(booking.timeZone);
  const reschedule = {
    label: t('board.start.changeCrew'),
    onPress: () => context.open('reschedule'),
  };

  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      message={t('board.start.message', {
        crew: booking.workers.map(({ name }) => name).join(', '),
      })}
      onSubmit={() => send({ action: 'start' })}
    >
      {booking.tasks.some(({ kind }) => kind === 'startPassed') && (
        <Notice
          tone="warning"
          title={t('board.start.lateTitle')}
          message={t('board.start.late', {
            start: format.date(booking.startDate),
            dates: format.dateRange(today, lastWorkDay({ startDate: today, days: booking.days })),
          })}
          action={hasCode(command.error, 'WORKER_UNAVAILABLE') ? reschedule : undefined}
        />
      )}
    </ActionDialog>
  );
}

export function CompleteDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const { money } = context.booking;
  const format = useFormat();
  const { command, send } = useAction(context);
  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      message={t('board.completeMessage')}
      onSubmit={() => send({ action: 'complete' })}
    >
      {money.dueLaterIdr > 0 && (
        <Notice message={t('board.completeBalance', { later: format.rupiah(money.dueLaterIdr) })} />
      )}
    </ActionDialog>
  );
}
