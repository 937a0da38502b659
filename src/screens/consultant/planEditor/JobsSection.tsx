import { useState, type ReactElement } from 'react';

import { limits } from '#contract';

import { Button, Section } from '../../../components/ui';
import {
  hasWork,
  jobWithWork,
  orBlank,
  withJobMoved,
  withWork,
  type Work,
} from '../../../store/plans/draftJobs';
import { blankJob, withChanged, without, type DraftJob } from '../../../store/plans/planDraft';
import { useT } from '../../../utils/i18n';
import { JobCard } from './JobCard';
import type { SectionProps } from './sectionProps';
import { WorkItemPicker } from './WorkItemPicker';

export function JobsSection({ draft, figures, edit, ...part }: SectionProps): ReactElement {
  const t = useT();
  /** With no key, the work goes to the job of its trade. */
  const [picking, setPicking] = useState<{ key?: string } | null>(null);
  // Until work items are added, the keyboard belongs to the chat beside the editor.
  const [isMeasuring, setIsMeasuring] = useState(false);
  const firstToMeasure = isMeasuring && figures.jobs.find(({ lacksSize }) => lacksSize);

  function editJobs(change: (jobs: DraftJob[]) => DraftJob[]): void {
    edit(({ jobs }) => ({ jobs: change(jobs) }));
  }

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
      description={draft.jobs.some(hasWork) ? undefined : t('plan.workItems.intro')}
    >
      <Button
        variant="tonal"
        tone="trust"
        icon="ruler-square"
        label={t('plan.workItems.add')}
        onPress={() => setPicking({})}
      />
      {figures.jobs.map((job, index) => {
        const { key } = job.job;
        return (
          <JobCard
            key={key}
            {...part}
            figures={job}
            index={index}
            count={draft.jobs.length}
            autoFocus={job === firstToMeasure}
            edit={(change) => editJobs((jobs) => withChanged(jobs, key, change))}
            onAddWork={() => setPicking({ key })}
            onMove={(by) => editJobs((jobs) => withJobMoved(jobs, key, by))}
            onRemove={() => editJobs((jobs) => orBlank(without(jobs, key)))}
          />
        );
      })}
      {draft.jobs.length < limits.jobs && (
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
