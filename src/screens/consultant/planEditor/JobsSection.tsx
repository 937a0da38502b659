import { useState, type ReactElement } from 'react';

import type { WorkNormId } from '#contract';

import { Button, Card, Section } from '../../../components/ui';
import type { TypedJob } from '../../../store/plans/planDraft';
import { readJob } from '../../../store/plans/planFigures';
import { useT } from '../../../utils/i18n';
import { JobMeasurements } from './JobMeasurements';
import { JobPicker } from './JobPicker';
import type { SectionProps } from './sectionProps';

interface Props extends SectionProps {
  /** Gives the keyboard to the first job that has no size, as it appears. */
  autoFocus: boolean;
  onAdd: (normIds: WorkNormId[]) => void;
}

export function JobsSection({ draft: { jobs }, edit, autoFocus, onAdd }: Props): ReactElement {
  const t = useT();
  const [isPicking, setIsPicking] = useState(false);
  const firstToMeasure = jobs.find((job) => readJob(job).amount === null);

  function change(key: string, changes: Partial<TypedJob>): void {
    edit((draft) => ({
      jobs: draft.jobs.map((job) => (job.key === key ? { ...job, ...changes } : job)),
    }));
  }

  function remove(key: string): void {
    edit((draft) => ({ jobs: draft.jobs.filter((job) => job.key !== key) }));
  }

  return (
    <Section
      title={t('plan.jobs.title')}
      description={jobs.length === 0 ? t('plan.jobs.intro') : undefined}
    >
      {jobs.length > 0 && (
        <Card list>
          {jobs.map((job) => (
            <JobMeasurements
              key={job.key}
              job={job}
              autoFocus={autoFocus && job === firstToMeasure}
              onChange={(changes) => change(job.key, changes)}
              onRemove={() => remove(job.key)}
            />
          ))}
        </Card>
      )}
      <Button
        variant="tonal"
        tone="trust"
        icon="ruler-square"
        label={t('plan.jobs.add')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <JobPicker onAdd={onAdd} onDismiss={() => setIsPicking(false)} />}
    </Section>
  );
}
