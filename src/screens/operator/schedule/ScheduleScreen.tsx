import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, radius, spacing, useIsWide } from '../../../components/theme';
import { EmptyState, QueryState, Row, Screen, Stack, Text } from '../../../components/ui';
import { useAllTrades } from '../../../store/queries/catalogueAdmin';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { FilterControls, WeekControl } from './controls';
import { DayChoice, useDayNote, WeekHeading } from './dayHeadings';
import { linesOf, matching } from './lines';
import { ScheduleGrid } from './ScheduleGrid';
import { ScheduleLinks } from './ScheduleLinks';
import { useWeek } from './useWeek';

/** Workers by days: a week at a desk, and one day on a phone. */
export function ScheduleScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const isWide = useIsWide();
  const { today, day, week, filters, go, query, isBehind } = useWeek();
  const [rowWidth, setRowWidth] = useState<number>();
  const schedule = query.data;
  const tradesQuery = useAllTrades();
  const trades = tradesQuery.data;

  const columns = useMemo(
    () => week.filter((column) => isWide || column.day === day),
    [week, isWide, day],
  );
  const shown = useMemo(() => {
    const matches = matching(filters);
    return (
      schedule && { jobs: schedule.jobs.filter(matches), workers: schedule.workers.filter(matches) }
    );
  }, [schedule, filters]);
  const lines = useMemo(
    () => shown && trades && linesOf(shown, trades, columns),
    [shown, trades, columns],
  );
  const noteOf = useDayNote(isBehind ? undefined : shown?.workers);

  const goTo = (date: string): void => go({ day: date === today ? undefined : date });
  const everyone = [...(schedule?.workers ?? []), ...(schedule?.jobs ?? [])];
  const weekControl = <WeekControl day={day} onChange={goTo} />;
  const filterControls = (
    <FilterControls
      filters={filters}
      trades={trades?.filter(({ id }) => everyone.some(({ tradeId }) => tradeId === id)) ?? []}
      cities={everyone.flatMap(({ city }) => city ?? [])}
      onChange={go}
      onToday={columns.some(({ isToday }) => isToday) ? undefined : () => goTo(today)}
    />
  );
  const ruler = <View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)} />;
  const phoneHeader = (
    <Stack style={styles.phoneHeader}>
      {filterControls}
      {columns.map((column) => (
        <Text key={column.day} variant="small" quiet>
          {`${format.date(column.day)} · ${noteOf(column)}`}
        </Text>
      ))}
    </Stack>
  );

  return (
    <Screen
      fullWidth
      scroll={false}
      testID="schedule"
      title={t('navigation.Schedule')}
      actions={<ScheduleLinks />}
      header={
        isWide ? (
          <Row wrap justify="space-between">
            {weekControl}
            {filterControls}
          </Row>
        ) : (
          <Stack gap="none">
            {weekControl}
            <DayChoice week={week} value={day} onChange={goTo} />
          </Stack>
        )
      }
    >
      <View style={isWide ? styles.sheet : styles.underStrip}>
        {isWide && <WeekHeading week={week} noteOf={noteOf} width={rowWidth} />}
        {schedule && lines ? (
          <ScheduleGrid
            schedule={schedule}
            lines={lines}
            columns={columns}
            day={day}
            header={isWide ? ruler : phoneHeader}
            empty={
              <Nobody
                hasWorkers={schedule.workers.length > 0}
                onClear={() => go({ trade: undefined, city: undefined })}
              />
            }
          />
        ) : (
          <Stack padding="lg">
            <QueryState<unknown> query={schedule ? tradesQuery : query} />
          </Stack>
        )}
      </View>
    </Screen>
  );
}

function Nobody({
  hasWorkers,
  onClear,
}: {
  hasWorkers: boolean;
  onClear: () => void;
}): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const why = hasWorkers ? 'noMatch' : 'none';
  const addWorkers = (): void =>
    navigation.navigate('Tabs', { screen: 'Catalogue', params: { kind: 'workers' } });
  return (
    <EmptyState
      icon="account-hard-hat-outline"
      title={t(`schedule.${why}.title`)}
      message={t(`schedule.${why}.message`)}
      action={
        hasWorkers
          ? { label: t('schedule.clearFilters'), onPress: onClear }
          : { label: t('schedule.addWorkers'), onPress: addWorkers }
      }
    />
  );
}

const useStyles = makeStyles((theme) => ({
  sheet: {
    flex: 1,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderColor: theme.hairline,
    borderRadius: radius,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  underStrip: { flex: 1, borderTopWidth: 1, borderTopColor: theme.hairline },
  phoneHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
