import type { ReactElement } from 'react';

import { limits } from '#contract';

import { JobFields } from '../../../components/booking/JobFields';
import { Notice, Stack, Text } from '../../../components/ui';
import { hasWork } from '../../../store/plans/draftJobs';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { BackToEstimate } from './BackToEstimate';
import type { JobProps } from './sectionProps';

export function JobCrew({ figures, index, trades, edit, onValidChange }: JobProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { job, trade, workerCount, days, estimatedDays, personDays, tooLong } = figures;
  const workersNeeded = tooLong?.workersNeeded;
  const isTradeMissing = !trade && (hasWork(job) || job.tradeId !== null);

  return (
    <Stack padding="lg">
      {job.earlierPersonDays > 0 && (
        <Text variant="small" quiet>
          {t('plan.jobs.earlier', { amount: format.quantity(job.earlierPersonDays) })}
        </Text>
      )}
      <JobFields
        job={{ ...job, trade: trade ?? null, workerCount, days }}
        trades={trades}
        tradeError={isTradeMissing ? t('plan.crew.tradeMissing') : undefined}
        isFirst={index === 0}
        onChange={({ trade: chosen, days: typedDays, ...rest }) =>
          edit(() => ({
            ...rest,
            ...(chosen && { tradeId: chosen.id }),
            ...(typedDays && { days: typedDays === estimatedDays ? null : typedDays }),
          }))
        }
        onValidChange={(valid, field) => onValidChange(valid, `${job.key} ${field}`)}
      />
      {estimatedDays === days && (
        <Text variant="small" quiet tabular>
          {t('plan.crew.working', {
            personDays: format.decimal(personDays, 2),
            workers: t('common.workers', { count: workerCount }),
            days: t('common.days', { count: days }),
          })}
        </Text>
      )}
      {estimatedDays !== undefined && estimatedDays !== days && (
        <BackToEstimate
          label={t('plan.crew.days')}
          estimate={t('common.days', { count: estimatedDays })}
          onPress={() => edit(() => ({ days: null }))}
        />
      )}
      {tooLong && (
        <Notice
          tone="warning"
          message={[
            t('plan.excess.days', { days: format.quantity(days), limit: limits.days }),
            workersNeeded
              ? t('plan.excess.moreWorkers', { workers: workersNeeded })
              : t('plan.excess.split', { limit: limits.workers }),
          ].join(' ')}
          action={
            workersNeeded
              ? {
                  label: t('plan.excess.useWorkers', { workers: workersNeeded }),
                  onPress: () => edit(() => ({ workerCount: workersNeeded })),
                }
              : undefined
          }
        />
      )}
    </Stack>
  );
}
