import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';

import { lastOf, type CalendarDate, type Schedule } from '#contract';

import { EndTimeOffDialog } from './EndTimeOffDialog';
import { GridContext, type Grid } from './grid';
import type { Column, Line } from './lines';
import { HeadingRow, ShortRow, WorkerRow } from './rows';
import { TimeOffDialog, type TimeOffProps } from './TimeOffDialog';
import { useFirstDayLeft } from './useFirstDayLeft';

interface Props {
  schedule: Schedule;
  lines: Line[];
  columns: Column[];
  /** The day that the screen is on. */
  day: CalendarDate;
  /** Scrolls away with the rows. */
  header: ReactElement;
  empty: ReactElement;
}

type Opened = Omit<TimeOffProps, 'onClose'> & { Dialog: (props: TimeOffProps) => ReactElement };

/** The recycled rows, and what pressing them opens. */
export function ScheduleGrid({
  schedule,
  lines,
  columns,
  day,
  header,
  empty,
}: Props): ReactElement {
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
      <FlashList
        testID="schedule-grid"
        data={lines}
        keyExtractor={idOf}
        getItemType={kindOf}
        renderItem={renderLine}
        maintainVisibleContentPosition={unanchored}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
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
