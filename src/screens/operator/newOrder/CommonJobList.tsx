import { memo, type ReactElement } from 'react';

import type { CommonJob } from '#contract';

import { CommonJobRow } from '../../../components/commonJobs/CommonJobRow';
import { Card, Section } from '../../../components/ui';
import { useCommonJobs } from '../../../store/queries/commonJobs';
import { useT } from '../../../utils/i18n';

function CommonJobListView({ onPick }: { onPick: (job: CommonJob) => void }): ReactElement | null {
  const t = useT();
  const jobs = useCommonJobs().data ?? [];
  if (jobs.length === 0) return null;
  return (
    <Section title={t('draft.phoneIn.commonJobs')} description={t('draft.phoneIn.otherWork')}>
      <Card list>
        {jobs.map((job) => (
          <CommonJobRow key={job.id} job={job} onPress={() => onPick(job)} />
        ))}
      </Card>
    </Section>
  );
}

export const CommonJobList = memo(CommonJobListView);
