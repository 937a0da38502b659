import type { ReactElement } from 'react';

import { limits, type PlannedJob } from '#contract';

import { useT } from '../../utils/i18n';
import type { EditedJob } from '../../utils/orderParts';
import { useTextScale } from '../theme';
import { Row, SegmentedControl, Stack, Stepper, Text } from '../ui';
import { TradeField } from './TradeField';

type Link = Pick<PlannedJob, 'alongside' | 'waitDays'>;

interface Props {
  job: EditedJob;
  /** Left out, the trade is settled and is not asked for. */
  trades?: readonly NonNullable<EditedJob['trade']>[];
  tradeError?: string;
  /** The first job follows no other. */
  isFirst: boolean;
  onChange: (changes: Partial<EditedJob>) => void;
  onValidChange: (valid: boolean, field: string) => void;
}

/** Which trade, how many workers, for how long, and how the job follows the one before it. */
export function JobFields({
  job,
  trades,
  tradeError,
  isFirst,
  onChange,
  onValidChange,
}: Props): ReactElement {
  const t = useT();
  const count = { flexGrow: 1, flexBasis: 140 * useTextScale() };
  return (
    <Stack>
      {trades && (
        <TradeField
          trades={trades}
          value={job.trade}
          error={tradeError}
          onChange={(trade) => onChange({ trade })}
        />
      )}
      <Row wrap gap="md" align="flex-start">
        <Stack style={count}>
          <Stepper
            label={t('draft.workers')}
            max={limits.workers}
            value={job.workerCount}
            onChange={(workerCount) => onChange({ workerCount })}
            onValidChange={(valid) => onValidChange(valid, 'workerCount')}
          />
        </Stack>
        <Stack style={count}>
          <Stepper
            label={t('draft.days')}
            max={limits.days}
            value={job.days}
            onChange={(days) => onChange({ days })}
            onValidChange={(valid) => onValidChange(valid, 'days')}
          />
        </Stack>
      </Row>
      {!isFirst && <JobLinkFields link={job} onChange={onChange} onValidChange={onValidChange} />}
    </Stack>
  );
}

const starts = ['after', 'alongside', 'wait'] as const;

/** When a job starts: after those before it, with the one before it, or after some days' wait. */
export function JobLinkFields({
  link: { alongside, waitDays },
  onChange,
  onValidChange,
}: {
  link: Link;
  onChange: (link: Link) => void;
  onValidChange: Props['onValidChange'];
}): ReactElement {
  const t = useT();
  const following = waitDays > 0 ? 'wait' : 'after';
  const start = alongside ? 'alongside' : following;
  return (
    <Stack gap="sm">
      <Text variant="label">{t('jobs.starts.label')}</Text>
      <SegmentedControl
        label={t('jobs.starts.label')}
        options={starts.map((value) => ({ value, label: t(`jobs.starts.${value}`) }))}
        value={start}
        onChange={(chosen) =>
          onChange({
            alongside: chosen === 'alongside',
            waitDays: chosen === 'wait' ? Math.max(1, waitDays) : 0,
          })
        }
      />
      {start === 'wait' && (
        <Stepper
          label={t('jobs.waitDays')}
          hint={t('jobs.waitHint')}
          max={limits.waitDays}
          value={waitDays}
          onChange={(days) => onChange({ alongside: false, waitDays: days })}
          onValidChange={(valid) => onValidChange(valid, 'waitDays')}
        />
      )}
    </Stack>
  );
}
