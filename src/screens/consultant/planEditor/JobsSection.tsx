import { memo, useCallback, useState, type ReactElement } from 'react';

import { limits } from '#contract';

import { Button, Section } from '../../../components/ui';
import { hasWork, jobWithWork, withWork, type Work } from '../../../store/plans/draftJobs';
import { blankJob, withChanged, type DraftJob } from '../../../store/plans/planDraft';
import type { JobFigures } from '../../../store/plans/planFigures';
import { useT } from '../../../utils/i18n';
import { JobCard } from './JobCard';
import type { SectionProps } from './sectionProps';
import { WorkItemPicker } from './WorkItemPicker';

interface Props extends SectionProps {
  figures: JobFigures[];
}

function JobsSectionView({ figures, edit, ...part }: Props): ReactElement {
  const t = useT();
  /** With no key, the work goes to the job of its trade. */
  const [picking, setPicking] = useState<{ key?: string } | null>(null);
  // Until work items are added, the keyboard belongs to the chat beside the editor.
  const [isMeasuring, setIsMeasuring] = useState(false);
  const firstToMeasure = isMeasuring && figures.find(({ lacksSize }) => lacksSize);

  const editJobs = useCallback(
    (change: (jobs: DraftJob[]) => DraftJob[]) => edit(({ jobs }) => ({ jobs: change(jobs) })),
    [edit],
  );

  function add(picked: Work[]): void {
    const key = picking?.key;
    setIsMeasuring(true);
    editJobs((jobs) =>
      key
        ? withChanged(jobs, key, (job) => picked.reduce(jobWithWork, job))
        : withWork(jobs, picked, part.trades),
    );
  }

  return (
    <Section
      title={t('plan.jobs.title')}
      description={figures.some(({ job }) => hasWork(job)) ? undefined : t('plan.workItems.intro')}
    >
      <Button
        variant="tonal"
        tone="trust"
        icon="ruler-square"
        label={t('plan.workItems.add')}
        onPress={() => setPicking({})}
      />
      {figures.map((job, index) => (
        <JobCard
          key={job.job.key}
          {...part}
          figures={job}
          index={index}
          count={figures.length}
          autoFocus={job === firstToMeasure}
          editJobs={editJobs}
          onAddWork={setPicking}
        />
      ))}
      {figures.length < limits.jobs && (
        <Button
          variant="text"
          icon="plus"
          label={t('plan.jobs.add')}
          onPress={() => editJobs((jobs) => [...jobs, blankJob()])}
        />
      )}
      {picking && <WorkItemPicker onAdd={add} onDismiss={() => setPicking(null)} />}
    </Section>
  );
}

export const JobsSection = memo(JobsSectionView);
