import { useState, type ReactElement } from 'react';

import { limits, type MaterialLine } from '#contract';

import { JobFields } from '../../../components/booking/JobFields';
import { MaterialRow } from '../../../components/booking/MaterialRow';
import { Button, Card, IconButton, Row, Section, Text } from '../../../components/ui';
import { withMaterial } from '../../../store/plans/planDraft';
import { useTrades } from '../../../store/queries/catalogue';
import { useT } from '../../../utils/i18n';
import { MaterialPicker } from '../../shared/MaterialPicker';
import { newJob, type TypedJob } from './typedCommonJob';

type ReportValid = (valid: boolean, field: string) => void;

interface JobsProps {
  jobs: TypedJob[];
  /** Shown at each job that has no trade. */
  tradeError: string | undefined;
  onChange: (jobs: TypedJob[]) => void;
  onValidChange: ReportValid;
}

export function UsualJobs({ jobs, tradeError, onChange, onValidChange }: JobsProps): ReactElement {
  const t = useT();
  const trades = useTrades().data ?? [];
  const nextKey = Math.max(...jobs.map(({ key }) => key)) + 1;
  return (
    <Section title={t('catalogue.commonJobs.work')}>
      {jobs.map((job, index) => (
        <Card key={job.key} testID="job-fields">
          {jobs.length > 1 && (
            <Row justify="space-between">
              <Text variant="subtitle">{t('draft.jobNumber', { number: index + 1 })}</Text>
              <IconButton
                icon="trash-can-outline"
                label={t('draft.removeJob', { number: index + 1 })}
                onPress={() => onChange(jobs.filter((other) => other !== job))}
              />
            </Row>
          )}
          <JobFields
            job={job}
            // Its own trade may be withdrawn, and must still be named.
            trades={
              !job.trade || trades.some(({ id }) => id === job.trade?.id)
                ? trades
                : [job.trade, ...trades]
            }
            tradeError={job.trade ? undefined : tradeError}
            isFirst={index === 0}
            onChange={(changes) =>
              onChange(jobs.map((other) => (other === job ? { ...job, ...changes } : other)))
            }
            onValidChange={(valid, field) => onValidChange(valid, `${job.key} ${field}`)}
          />
        </Card>
      ))}
      {jobs.length < limits.jobs && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('draft.addJob')}
          onPress={() => onChange([...jobs, newJob(nextKey)])}
        />
      )}
    </Section>
  );
}

interface MaterialsProps {
  lines: MaterialLine[];
  onChange: (lines: MaterialLine[]) => void;
  onValidChange: ReportValid;
}

export function UsualMaterials({ lines, onChange, onValidChange }: MaterialsProps): ReactElement {
  const t = useT();
  const [isPicking, setIsPicking] = useState(false);
  const setLine = (line: MaterialLine): void => onChange(withMaterial({ materials: lines }, line));
  return (
    <Section title={t('catalogue.commonJobs.materials')}>
      {lines.length > 0 && (
        <Card list>
          {lines.map((line) => (
            <MaterialRow
              key={line.materialId}
              material={line}
              quantity={line.quantity}
              onChange={setLine}
              onValidChange={onValidChange}
            />
          ))}
        </Card>
      )}
      <Button
        variant="outlined"
        icon="plus"
        label={t('plan.materials.add')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <MaterialPicker lines={lines} onChange={setLine} onDismiss={() => setIsPicking(false)} />
      )}
    </Section>
  );
}
