import type { ReactElement, ReactNode } from 'react';

import {
  spanOf,
  type CalendarDate,
  type ClosedDates,
  type JobState,
  type PlannedJob,
} from '#contract';

import { useFormat } from '../../utils/format';
import { useT, type Translate } from '../../utils/i18n';
import { makeStyles, spacing, useHasLargeText, type Tone } from '../theme';
import { Divider, IconTile, Pill, Row, Stack, Text, type IconName } from '../ui';
import { DayStrip } from './DayStrip';
import { tradeTone } from './tradeTone';

/** A plan's job has no days yet, and a draft's no state. */
export interface ListedJob extends Omit<PlannedJob, 'tradeId' | 'laborIdr'> {
  workDays?: readonly CalendarDate[];
  state?: JobState;
}

interface Props<Job> {
  jobs: readonly Job[];
  today?: CalendarDate;
  closedDates?: readonly ClosedDates[];
  /** What a role adds under a job, such as its crew and its actions. */
  children?: (job: Job, index: number) => ReactNode;
}

const stateLooks: Record<JobState, { icon: IconName; tone: Tone }> = {
  planned: { icon: 'clock-outline', tone: 'neutral' },
  started: { icon: 'hammer', tone: 'primary' },
  finished: { icon: 'check-circle-outline', tone: 'success' },
};

export function JobStatePill({ state }: { state: JobState }): ReactElement {
  const t = useT();
  return <Pill label={t(`jobs.state.${state}`)} {...stateLooks[state]} />;
}

/** How a job follows the one before it, unless it simply comes next. */
export function linkInWords(
  { alongside, waitDays }: Pick<PlannedJob, 'alongside' | 'waitDays'>,
  t: Translate,
): string | false {
  return alongside ? t('jobs.alongside') : waitDays > 0 && t('jobs.wait', { count: waitDays });
}

/** The jobs of an order or a plan in their sequence, for the inside of a card. */
export function JobList<Job extends ListedJob>({
  jobs,
  today,
  closedDates,
  children,
}: Props<Job>): ReactElement {
  const styles = useStyles();
  // Until work begins, every job would only repeat that it has not started.
  const hasBegun = jobs.some(({ state }) => state === 'started' || state === 'finished');
  return (
    <Stack role="list" testID="job-list">
      {jobs.map((job, index) => (
        <Stack key={index} gap="sm" role="listitem" testID="job" style={index > 0 && styles.later}>
          <JobHeading job={job} isFirst={index === 0} state={hasBegun ? job.state : undefined} />
          {job.state !== 'finished' && (
            <JobDays job={job} today={today} closedDates={closedDates} />
          )}
          {children?.(job, index)}
        </Stack>
      ))}
    </Stack>
  );
}

/** For a `JobSummary`: the days of an order's only job, or else its list between two lines. */
export function JobsInSummary<Job extends ListedJob>({
  hidesDays,
  ...list
}: Props<Job> & { hidesDays?: boolean }): ReactElement {
  const { jobs, children, ...days } = list;
  const [only, second] = jobs;
  if (!only || second) {
    return (
      <>
        <Divider />
        <JobList {...list} />
        <Divider />
      </>
    );
  }
  return (
    <>
      {!hidesDays && <JobDays job={only} {...days} />}
      {children?.(only, 0)}
    </>
  );
}

function JobDays({
  job: { workDays, trade },
  ...days
}: Omit<Props<ListedJob>, 'jobs' | 'children'> & { job: ListedJob }): ReactElement | null {
  if (!workDays || workDays.length === 1) return null;
  return <DayStrip workDays={workDays} tone={tradeTone[trade.icon]} {...days} />;
}

function JobHeading({
  job,
  isFirst,
  state,
}: {
  job: ListedJob;
  isFirst: boolean;
  state: JobState | undefined;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { trade, workDays } = job;

  // A job that has days may have been moved since, so only they say when it is.
  function when(): string | false {
    if (workDays) {
      const { startDate, endDate } = spanOf([{ workDays }]);
      return format.dateRange(startDate, endDate);
    }
    return !isFirst && linkInWords(job, t);
  }

  const timing = when();
  return (
    <Row gap="md" align="flex-start">
      {!hasLargeText && <IconTile icon={trade.icon} tone={tradeTone[trade.icon]} size={36} />}
      <Stack gap="none" grow>
        <Text variant="subtitle">{format.name(trade)}</Text>
        <Row wrap justify="space-between" gap="xs">
          <Text variant="small" quiet>
            {format.crew(job)}
          </Text>
          {state && <JobStatePill state={state} />}
        </Row>
        {timing && <Text variant="small">{timing}</Text>}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  later: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: theme.hairline },
}));
