import type { ReactElement } from 'react';

import type { JobDetail, RefusedCrew } from '#contract';

import { ErrorNotice, Notice } from '../../../../components/ui';
import { hasCode, type ApiError } from '../../../../store/api/ApiError';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { jobIn, jobName, namesOf } from '../jobs';
import type { ActionProps } from './actionContext';

const outdatedChange: ApiError['code'][] = [
  'CHANGE_OVERTAKEN',
  'START_DATE_TOO_EARLY',
  'START_DATE_CLOSED',
];

interface Props extends ActionProps {
  error: ApiError | null;
  /** Those whose crews can be changed without leaving the dialog. */
  staffedJobs?: JobDetail[];
}

/** A refusal, with the way out where that lies in another dialog. */
export function Remedy({ context, error, staffedJobs = [] }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { action, booking, open } = context;

  if (action === 'acceptChange' && error && outdatedChange.includes(error.code)) {
    const decline = {
      label: t('board.action.declineChange'),
      onPress: () => open('declineChange'),
    };
    return <Notice tone="error" message={t('board.change.outdated')} action={decline} />;
  }

  const clash = hasCode(error, 'WORKER_UNAVAILABLE') ? (error.details as RefusedCrew) : undefined;
  const job = jobIn(booking, clash?.jobId);
  if (!clash || !job) return <ErrorNotice error={error} />;

  const name = jobName(booking, job, format);
  if (staffedJobs.includes(job)) {
    return <Notice tone="error" message={t('board.crew.taken', { job: name })} />;
  }
  const names = namesOf(booking.workers.filter(({ id }) => clash.workerIds.includes(id)));
  if (action === 'finishJob' || action === 'settleDays') {
    return <Notice tone="error" message={t('board.lastDay.clash', { names })} />;
  }
  // Only Reschedule shows who is free on the days of a late start.
  const isLateStart = action === 'start' && job === context.job;
  return (
    <Notice
      tone="error"
      message={t('board.crew.clash', { names, job: name })}
      action={{
        label: t(isLateStart ? 'board.start.changeCrew' : 'board.crew.change'),
        onPress: () => open(isLateStart ? 'reschedule' : 'assignWorkers', job.id),
      }}
    />
  );
}
