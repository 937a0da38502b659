import type { ReactElement } from 'react';

import { Card, Notice, ReceiptLine } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useToday } from '../../../shared/useToday';
import { staffableJobs } from '../jobs';
import type { ActionProps } from './actionContext';
import { StaffingDialog } from './StaffingDialog';
import { useAction } from './useAction';
import { useCrewChoice, type CrewChoice } from './useCrewChoice';

function crewsOf({ jobs, idsOf }: CrewChoice): { jobId: string; workerIds: string[] }[] {
  return jobs.map((job) => ({ jobId: job.id, workerIds: idsOf(job) }));
}

export function ConfirmBookingDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const crew = useCrewChoice(booking, booking.jobs, { suggest: true });
  const crews = crewsOf(crew);
  const { command, send } = useAction(context);
  const today = useToday(booking.timeZone);
  const lacksFirstCrew = crews[0]?.workerIds.length === 0;

  return (
    <StaffingDialog
      context={context}
      command={command}
      crew={crew}
      autoFocus
      submitLabel={t('board.confirm.submit')}
      disabled={lacksFirstCrew}
      onSubmit={() => send({ action: 'confirm', crews })}
    >
      {booking.startDate < today && (
        <Notice
          tone="warning"
          message={t('board.confirm.startPassed')}
          action={{
            label: t('board.action.reschedule'),
            onPress: () => context.open('reschedule'),
          }}
        />
      )}
      <Card tone="neutral">
        <ReceiptLine
          label={t('board.confirm.price')}
          detail={format.dateRange(booking.startDate, booking.endDate)}
          value={format.rupiah(booking.totalIdr)}
        />
      </Card>
      {lacksFirstCrew && crews.length > 1 && !crew.suggestions.isLoading && (
        <Notice tone="warning" message={t('board.confirm.needsFirstCrew')} />
      )}
    </StaffingDialog>
  );
}

/** One job's crew or, where none is named, suggestions for them all. */
export function CrewDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking, job } = context;
  const crew = useCrewChoice(booking, job ? [job] : staffableJobs(booking), {
    suggest: !job || job.assignedWorkerIds.length < job.workerCount,
  });
  const { command, send } = useAction(context);
  const { startDate, endDate } = job ?? booking;

  return (
    <StaffingDialog
      context={context}
      command={command}
      crew={crew}
      autoFocus
      title={job?.assignedWorkerIds.length ? t('board.crew.change') : undefined}
      message={format.dateRange(startDate, endDate)}
      submitLabel={t('common.save')}
      onSubmit={() => send({ action: 'assignWorkers', crews: crewsOf(crew) })}
    >
      {job?.state === 'started' && <Notice message={t('board.crew.keepsDays')} />}
    </StaffingDialog>
  );
}
