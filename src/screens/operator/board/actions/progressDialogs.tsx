import { useState, type ReactElement } from 'react';

import { lastOf, daysPastEnd, workDaysOf, type CalendarDate } from '#contract';

import { Card, Notice, SwitchRow } from '../../../../components/ui';
import { useSettings } from '../../../../store/queries/catalogue';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { aboutJob, crewOn, namesOf } from '../jobs';
import { ActionDialog } from './ActionDialog';
import { jobInHand, type ActionProps } from './actionContext';
import { LastDayField } from './LastDayField';
import { useAction } from './useAction';
import { useLaterJobs } from './useLaterJobs';
import { useToday } from '../../../shared/useToday';

export function StartDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const job = jobInHand(context);
  const { command, send } = useAction(context);
  const today = useToday(booking.timeZone);
  const calendar = useSettings().data;
  const { moveLater, laterSwitch } = useLaterJobs(booking, job);
  const [asPlanned, setAsPlanned] = useState(false);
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
      onSubmit={() => send({ action: 'start', jobId: job.id, moveLater, asPlanned })}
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
        <Card list>
          <SwitchRow
            title={t('board.start.asPlanned', { start: format.date(job.startDate) })}
            subtitle={t('board.start.asPlannedHint')}
            value={asPlanned}
            onChange={setAsPlanned}
          />
        </Card>
      )}
      {lateDays && !asPlanned && (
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
  const calendar = useSettings().data;
  const overrun = calendar ? daysPastEnd(job, today, calendar) : [];
  const [chosen, setChosen] = useState<CalendarDate>();
  // A colleague may have added days since she chose.
  const workedUntil = [job.endDate, ...overrun].find((day) => day === chosen);

  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      message={t('board.finish.message')}
      onSubmit={() => send({ action: 'finishJob', jobId: job.id, workedUntil })}
    >
      {today < job.endDate && (
        <Notice
          tone="warning"
          message={t('board.finish.early', { end: format.date(job.endDate) })}
        />
      )}
      {overrun.length > 0 && (
        <LastDayField
          canWait
          job={job}
          overrun={overrun}
          value={workedUntil}
          onChange={setChosen}
        />
      )}
      {booking.jobs.every((other) => other === job || other.state === 'finished') && (
        <LooseEnds context={context} />
      )}
    </ActionDialog>
  );
}

export function SettleDaysDialog({ context }: ActionProps): ReactElement {
  const job = jobInHand(context);
  const { command, send } = useAction(context);
  const [workedUntil, setWorkedUntil] = useState<CalendarDate>();
  return (
    <ActionDialog
      context={context}
      command={command}
      disabled={!workedUntil}
      onSubmit={() => workedUntil && send({ action: 'settleDays', jobId: job.id, workedUntil })}
    >
      {job.unsettledDays && (
        <LastDayField
          job={job}
          overrun={job.unsettledDays}
          value={workedUntil}
          onChange={setWorkedUntil}
        />
      )}
    </ActionDialog>
  );
}

export function CompleteDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking, open } = context;
  const { command, send } = useAction(context);
  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      message={t('board.completeMessage')}
      onSubmit={() => send({ action: 'complete' })}
    >
      {booking.jobs
        .filter(({ state }) => state === 'started')
        .map((job) => (
          <Notice
            key={job.id}
            message={t('board.completeRunning', { end: format.date(job.endDate) })}
            action={{
              label: aboutJob(t('board.action.finishJob'), booking, job, format),
              onPress: () => open('finishJob', job.id),
            }}
          />
        ))}
      {booking.jobs.some(({ state }) => state === 'planned') && (
        <Notice tone="warning" message={t('board.completeUnstarted')} />
      )}
      <LooseEnds context={context} />
    </ActionDialog>
  );
}

/** What is still open when the work ends. */
function LooseEnds({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { money, deliveries } = context.booking;
  return (
    <>
      {deliveries.some(({ state }) => state !== 'delivered') && (
        <Notice tone="warning" message={t('board.completeUndelivered')} />
      )}
      {money.dueLaterIdr > 0 && (
        <Notice message={t('board.completeBalance', { later: format.rupiah(money.dueLaterIdr) })} />
      )}
    </>
  );
}
