import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkerDays } from '#contract';

import { spacing, useHasLargeText, useIsWide } from '../../../components/theme';
import {
  ActionBar,
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Row,
  Screen,
  Stack,
  Text,
  useToast,
  type ButtonProps,
} from '../../../components/ui';
import { useExport, type ExportFormat } from '../../../store/queries/exports';
import { useDaysWorked } from '../../../store/queries/workers';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { DoubtfulJobs } from './DoubtfulJobs';
import { JobDays } from './JobDays';
import { readPeriod, thisWeek, type Period } from './period';
import { PeriodBar } from './PeriodBar';
import { StrikeDialog, type ChosenDay } from './StrikeDialog';

/** What Saturday's pay is counted from. */
export function DaysWorkedScreen({ route }: ScreenProps<'DaysWorked'>): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [week] = useState(thisWeek);
  const period = readPeriod(route.params ?? {}) ?? week;
  const { data, error, refetch } = useDaysWorked(period);
  const [chosen, setChosen] = useState<ChosenDay | null>(null);
  const { workers = [], doubtfulJobs = [] } = data ?? {};

  const periodBar = <PeriodBar period={period} onChange={(next) => navigation.setParams(next)} />;
  const header = (
    <Stack gap="lg">
      <DoubtfulJobs jobs={doubtfulJobs} />
      {workers.length > 0 && <Totals workers={workers} />}
    </Stack>
  );
  return (
    <Screen
      testID="days-worked"
      title={t('workers.days.title')}
      onBack={navigation.goBack}
      scroll={false}
      fullWidth={isWide}
      actions={isWide && periodBar}
      header={!isWide && periodBar}
      footer={workers.length > 0 && <ExportBar period={period} />}
    >
      <PagedList
        query={{ data: data?.workers, error, refetch }}
        search={`${period.from} ${period.to}`}
        header={header}
        renderItem={({ item }) => <WorkerCard worker={item} onChoose={setChosen} />}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            tone="neutral"
            title={t('workers.days.empty.title')}
            message={t('workers.days.empty.message')}
          />
        }
      />
      {chosen && <StrikeDialog chosen={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

function Totals({ workers }: { workers: WorkerDays[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const days = workers.reduce((sum, { total }) => sum + total, 0);
  return (
    <Stack gap="xs">
      <Text variant="title" role="heading" aria-level={2}>
        {format.crew({ workerCount: workers.length, days })}
      </Text>
      <Text variant="small" quiet>
        {t('workers.days.hint')}
      </Text>
    </Stack>
  );
}

interface CardProps {
  worker: WorkerDays;
  onChoose: (chosen: ChosenDay) => void;
}

const WorkerCard = memo(function WorkerCard({ worker, onChoose }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const isStacked = useHasLargeText();
  const total = (
    <Text variant="title" tabular testID="total-days">
      {t('common.days', { count: worker.total })}
    </Text>
  );
  const heading = (
    <ListRow
      title={worker.name}
      subtitle={format.name(worker.trade)}
      trailing={!isStacked && total}
      onPress={() => navigation.navigate('Worker', { id: worker.id })}
    >
      {isStacked && total}
    </ListRow>
  );
  const jobs = (
    <Stack gap="sm" grow={isWide} style={styles.jobs}>
      {worker.jobs.map((job) => (
        <JobDays key={job.jobId} worker={worker} job={job} onChoose={onChoose} />
      ))}
    </Stack>
  );
  return isWide ? (
    <Card list testID="worker-days">
      <Row align="flex-start" gap="xl">
        <Stack style={styles.heading}>{heading}</Stack>
        {jobs}
      </Row>
    </Card>
  ) : (
    <Card list testID="worker-days">
      {heading}
      {jobs}
    </Card>
  );
});

function ExportBar({ period }: { period: Period }): ReactElement {
  const t = useT();
  const toast = useToast();
  const isWide = useIsWide();
  const command = useExport('daysWorked');

  function onSuccess(outcome: 'saved' | 'cancelled'): void {
    if (outcome === 'saved') toast(t('business.export.saved'));
  }

  const button = (format: ExportFormat, label: string): ButtonProps => ({
    label,
    needsConnection: true,
    loading: command.isPending && command.variables.format === format,
    onPress: () => command.mutate({ ...period, format }, { onSuccess }),
  });
  return (
    <Stack style={isWide && styles.exports}>
      <ActionBar
        {...button('xlsx', t('workers.days.excel'))}
        icon="download-outline"
        secondary={button('csv', t('workers.days.csv'))}
        error={command.error}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { width: '32%' },
  jobs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  exports: { width: 420, alignSelf: 'flex-end' },
});
