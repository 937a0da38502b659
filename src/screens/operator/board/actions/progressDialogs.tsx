import type { ReactElement } from 'react';

import { lastOf, workDaysOf } from '#contract';

import { Notice } from '../../../../components/ui';
import { useSettings } from '../../../../store/queries/catalogue';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { crewOn, namesOf } from '../jobs';
import { ActionDialog } from './ActionDialog';
import { jobInHand, type ActionProps } from './actionContext';
import { useAction } from './useAction';
import { useLaterJobs } from './useLaterJobs';
import { useToday } from './useToday';

export function StartDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const job = jobInHand(context);
  const { command, send } = useAction(context);
  const today = useToday(booking.timeZone);
  const calendar = useSettings().data;
  const { moveLater, laterSwitch } = useLaterJobs(booking, job);
  const crew = crewOn(booking, job);
  const lateDays =
    calendar && job.startDate < today && workDaysOf(today, job.workDays.length, calendar);

  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      message={t('board.start.message', { crew: namesOf(crew) || t('board.crew.nobody') })}
      disabled={crew.length === 0}
      onSubmit={() => send({ action: 'start', jobId: job.id, moveLater })}
    >
      {crew.length < job.workerCount && (
        <Notice
          tone="warning"
          title={t('board.crew.count', { assigned: crew.length, wanted: job.workerCount })}
          message={t(crew.length > 0 ? 'board.crew.fewer' : 'errors.NO_WORKER_ASSIGNED')}
          action={{
            label: t('board.action.assignWorkers'),
            onPress: () => context.open('assignWorkers', job.id),
          }}
        />
      )}
      {lateDays && (
        <>
          <Notice
            tone="warning"
            title={t('board.start.lateTitle')}
            message={t('board.start.late', {
              start: format.date(job.startDate),
              dates: format.dateRange(today, lastOf(lateDays)),
            })}
          />
          {laterSwitch}
        </>
      )}
    </ActionDialog>
  );
}

export function FinishDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const job = jobInHand(context);
  const { command, send } = useAction(context);
  const today = useToday(booking.timeZone);

  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      message={t('board.finish.message')}
      onSubmit={() => send({ action: 'finishJob', jobId: job.id })}
    >
      {today < job.endDate && (
        <Notice
          tone="warning"
          message={t('board.finish.early', { end: format.date(job.endDate) })}
        />
      )}
      {today > job.endDate && (
        <Notice message={t('board.finish.late', { end: format.date(job.endDate) })} />
      )}
      {booking.jobs.every((other) => other === job || other.state === 'finished') && (
        <BalanceNotice context={context} />
      )}
    </ActionDialog>
  );
}

export function CompleteDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const { command, send } = useAction(context);
  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      message={t('board.completeMessage')}
      onSubmit={() => send({ action: 'complete' })}
    >
      {context.booking.jobs.some(({ state }) => state === 'planned') && (
        <Notice tone="warning" message={t('board.completeUnstarted')} />
      )}
      <BalanceNotice context={context} />
    </ActionDialog>
  );
}

function BalanceNotice({ context }: ActionProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { dueLaterIdr } = context.booking.money;
  if (dueLaterIdr === 0) return null;
  return <Notice message={t('board.completeBalance', { later: format.rupiah(dueLaterIdr) })} />;
}
