import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lastOf, type CalendarDate, type Schedule } from '#contract';

import { EndTimeOffDialog } from './EndTimeOffDialog';
import { GridContext, type Grid } from './grid';
import type { Column, Line } from './lines';
import { HeadingRow, ShortRow, WorkerRow } from './rows';
import { TimeOffDialog, type TimeOffProps } from './TimeOffDialog';
import { useFirstDayLeft } from './useFirstDayLeft';

interface Contents {
  schedule: Schedule;
  lines: Line[];
  columns: Column[];
  /** The day that the screen is on. */
  day: CalendarDate;
}

interface Props extends Contents {
  /** Scrolls away with the rows. */
  header: ReactElement;
  empty: ReactElement;
}

type Opened = Omit<TimeOffProps, 'onClose'> & { Dialog: (props: TimeOffProps) => ReactElement };

/** The recycled rows, and what pressing them opens. */
export function ScheduleGrid({ header, empty, ...wanted }: Props): ReactElement {
  const { schedule, lines, columns, day } = useDrawn(wanted);
  const isOtherWeek = !schedule.days.includes(wanted.day);
  const navigation = useNavigation();
  const firstDayLeft = useFirstDayLeft();
  const [opened, setOpened] = useState<Opened | null>(null);

  const grid = useMemo((): Grid => {
    const openOrder: Grid['openOrder'] = ({ booking }) =>
      navigation.navigate('Order', { id: booking.id });
    const markOff: Grid['markOff'] = (worker, dates) => {
      const from = lastOf([day, firstDayLeft()]);
      setOpened({ Dialog: TimeOffDialog, worker, dates: dates ?? { from, to: from } });
    };
    return {
      columns,
      jobs: schedule.jobs,
      openOrder,
      markOff,
      openWorker: ({ id }) => navigation.navigate('Worker', { id }),
      endTimeOff: (worker, dates) => setOpened({ Dialog: EndTimeOffDialog, worker, dates }),
      staff(job, dates) {
        const absent = schedule.workers.find(({ id }) => id === job.absentWorkerId);
        const isOffThroughout = schedule.days.every(
          (date, index) => date < dates.from || date > dates.to || absent?.days[index] === 'off',
        );
        if (absent && isOffThroughout) markOff(absent, dates);
        else openOrder(job);
      },
    };
  }, [schedule, columns, day, firstDayLeft, navigation]);

  return (
    <GridContext value={grid}>
      <View
        aria-busy={isOtherWeek || lines !== wanted.lines}
        style={[styles.fill, isOtherWeek && styles.behind]}
      >
        <FlashList
          testID="schedule-grid"
          data={lines}
          keyExtractor={idOf}
          getItemType={kindOf}
          renderItem={renderLine}
          drawDistance={drawDistance}
          maintainVisibleContentPosition={unanchored}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
        />
      </View>
      {opened && (
        <opened.Dialog
          worker={opened.worker}
          dates={opened.dates}
          onClose={() => setOpened(null)}
        />
      )}
    </GridContext>
  );
}

/**
 * The heading shows a new day, week or filter at once, and the rows follow. Until another week has
 * arrived they stay as they were.
 */
function useDrawn(wanted: Contents): Contents {
  const [arrived, setArrived] = useState(wanted);
  const isNew = wanted.lines !== arrived.lines || wanted.day !== arrived.day;
  if (isNew && wanted.schedule.days.includes(wanted.day)) setArrived(wanted);
  return useDeferredValue(arrived);
}

// As on a phone. In a browser the list would keep twice as many rows ready, and redraw them all.
const drawDistance = 250;

// Otherwise a job that has just fallen short would arrive out of sight, above the first row.
const unanchored = { disabled: true };

const idOf = ({ id }: Line): string => id;
const kindOf = ({ kind }: Line): string => kind;

const renderLine: ListRenderItem<Line> = ({ item }) => {
  switch (item.kind) {
    case 'heading':
      return <HeadingRow trade={item.trade} count={item.count} />;
    case 'short':
      return <ShortRow job={item.job} trade={item.trade} />;
    case 'worker':
      return <WorkerRow worker={item.worker} trade={item.trade} />;
  }
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  behind: { opacity: 0.4, pointerEvents: 'none' },
});
