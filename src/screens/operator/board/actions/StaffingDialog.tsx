import { useState, type ComponentProps, type ReactElement } from 'react';

import { isSameCrew } from '#contract';

import { ConfirmDialog, ErrorNotice, Text } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { jobName } from '../jobs';
import { ActionDialog } from './ActionDialog';
import { CrewList } from './CrewList';
import { CrewPicker } from './CrewPicker';
import type { CrewChoice } from './useCrewChoice';

type Props = ComponentProps<typeof ActionDialog> & { crew: CrewChoice };

/** An action that ends in a choice of crews. More workers than were ordered takes a second yes. */
export function StaffingDialog({ crew, onSubmit, children, ...dialog }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isAsking, setIsAsking] = useState(false);
  const { booking } = dialog.context;
  const { jobs, openJob, suggestions } = crew;
  const excesses = jobs
    .filter((job) => !isSameCrew(job.assignedWorkerIds, crew.idsOf(job)))
    .map((job) => ({
      job: jobName(booking, job, format),
      chosen: crew.idsOf(job).length,
      wanted: job.workerCount,
    }))
    .filter(({ chosen, wanted }) => chosen > wanted);

  return (
    <ActionDialog
      {...dialog}
      staffedJobs={jobs}
      disabled={dialog.disabled || crew.hasClash || suggestions.isLoading}
      onSubmit={excesses.length > 0 ? () => setIsAsking(true) : onSubmit}
    >
      {children}
      {!suggestions.data && (
        <ErrorNotice error={suggestions.error} onRetry={() => void suggestions.refetch()} />
      )}
      {crew.isSuggested && (
        <Text variant="small" quiet>
          {t('board.crew.suggested')}
        </Text>
      )}
      {jobs.length === 1 && openJob ? (
        <CrewPicker job={openJob} crew={crew} />
      ) : (
        <CrewList booking={booking} crew={crew} />
      )}
      <ConfirmDialog
        visible={isAsking}
        title={t('board.crew.extra.title')}
        message={[
          ...excesses.map((excess) => t('board.crew.extra.job', excess)),
          t('board.crew.extra.message'),
        ].join(' ')}
        confirmLabel={t('board.crew.extra.confirm')}
        dismissLabel={t('common.keepEditing')}
        onDismiss={() => setIsAsking(false)}
        onConfirm={() => {
          setIsAsking(false);
          onSubmit();
        }}
      />
    </ActionDialog>
  );
}
