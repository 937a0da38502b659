import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ScheduledJob, ScheduledWorker, TimeOff, Trade } from '#contract';

import { tradeTone } from '../../../components/booking/tradeTone';
import { fullRadius, makeStyles, spacing, touchTarget, useTheme } from '../../../components/theme';
import { Icon, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { Bar } from './Bar';
import { Cell } from './Cell';
import { useGrid } from './grid';
import { GridRow } from './GridRow';
import { runsOf, type Column, type Run } from './lines';

function datesOf({ first, last }: Run<unknown>): TimeOff {
  return { from: first.day, to: last.day };
}

/** Names the trade of the workers below it or, without one, the jobs that lack workers. */
export const HeadingRow = memo(function HeadingRow({
  trade,
  count,
}: {
  trade: Trade | undefined;
  count: number;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const tone = trade ? tradeTone[trade.icon] : 'error';
  return (
    <View style={styles.heading}>
      <Icon name={trade?.icon ?? 'account-alert-outline'} size={18} tone={tone} />
      <Text variant="label" tone={tone} role="heading" aria-level={2}>
        {trade ? format.name(trade) : t('schedule.needsWorkers')}
      </Text>
      <Text variant="small" quiet tabular style={styles.count}>
        {count}
      </Text>
    </View>
  );
});

export const ShortRow = memo(function ShortRow({
  job,
  trade,
}: {
  job: ScheduledJob;
  trade: Trade | undefined;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const { columns, openOrder, staff } = useGrid();
  const { booking, customerName, city, missing, status } = job;
  return (
    <GridRow
      testID="short-job"
      title={customerName ?? booking.code}
      detail={[trade && format.name(trade), city].filter(Boolean).join(' · ')}
      onPress={() => openOrder(job)}
    >
      {runsOf(columns, ({ index }) => missing?.[index] || null).map((run, place) =>
        run.value === null ? (
          <View key={place} style={{ width: `${100 / columns.length}%` }} />
        ) : (
          <Bar
            key={place}
            isOpen
            run={run}
            owner={customerName ?? booking.code}
            tone={status === 'submitted' ? 'neutral' : 'error'}
            title={t('schedule.missing', { number: run.value })}
            detail={status === 'submitted' ? t('schedule.unconfirmed') : booking.code}
            onPress={() => staff(job, datesOf(run))}
          />
        ),
      )}
    </GridRow>
  );
});

export const WorkerRow = memo(function WorkerRow({
  worker,
  trade,
}: {
  worker: ScheduledWorker;
  trade: Trade;
}): ReactElement {
  const t = useT();
  const { columns, jobs, openOrder, openWorker, markOff, endTimeOff } = useGrid();
  const styles = useStyles();
  const { outline } = useTheme();
  const { name, city, days } = worker;

  function cellOf(run: Run<ScheduledWorker['days'][number]>, place: number): ReactElement {
    const { value, first } = run;
    const job = typeof value === 'number' ? jobs[value] : undefined;
    if (job) {
      const { booking, customerName, status, overdueAfter } = job;
      const isOverdue = overdueAfter !== undefined;
      const note = status === 'submitted' ? t('schedule.unconfirmed') : booking.code;
      return (
        <Bar
          key={place}
          run={run}
          owner={name}
          tone={isOverdue ? 'error' : tradeTone[trade.icon]}
          isOpen={status === 'submitted'}
          title={customerName ?? booking.code}
          detail={isOverdue ? t('schedule.runningOver') : note}
          onPress={() => openOrder(job)}
        />
      );
    }
    if (value !== 'off') return <FreeCell key={place} worker={worker} column={first} />;
    return (
      <Bar
        key={place}
        run={run}
        owner={name}
        tone="neutral"
        icon="calendar-remove-outline"
        title={t('schedule.off')}
        onPress={() => endTimeOff(worker, datesOf(run))}
      />
    );
  }

  return (
    <GridRow
      testID="worker-row"
      title={name}
      detail={city}
      onPress={() => openWorker(worker)}
      action={
        <Cell
          aria-label={t('schedule.timeOff.titleFor', { name })}
          onPress={() => markOff(worker)}
          style={styles.action}
        >
          <Icon name="calendar-remove-outline" size={20} color={outline} />
        </Cell>
      }
    >
      {runsOf(columns, ({ index }) => days[index] ?? null).map(cellOf)}
    </GridRow>
  );
});

function FreeCell({ worker, column }: { worker: ScheduledWorker; column: Column }): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { columns, markOff } = useGrid();
  const [isHovered, setIsHovered] = useState(false);
  // A browser attaches its listeners again whenever these change.
  const hover = useCallback(() => setIsHovered(true), []);
  const leave = useCallback(() => setIsHovered(false), []);
  const { day, closedFor } = column;
  const state = closedFor === undefined ? t('schedule.free') : t('schedule.restDay');
  return (
    <Cell
      aria-label={t('schedule.markFree', { name: worker.name, date: format.nearDate(day) })}
      onPress={() => markOff(worker, { from: day, to: day })}
      onHoverIn={hover}
      onHoverOut={leave}
      style={[styles.free, { width: `${100 / columns.length}%` }, isHovered && styles.hovered]}
    >
      {(isHovered || columns.length === 1) && (
        <Text variant="small" quiet>
          {isHovered ? t('schedule.timeOff.add') : state}
        </Text>
      )}
    </Cell>
  );
}

const useStyles = makeStyles((theme) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.hairline,
    backgroundColor: theme.ground,
  },
  action: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: fullRadius,
  },
  count: { flexShrink: 0 },
  free: { justifyContent: 'center', minHeight: touchTarget, paddingHorizontal: spacing.md },
  hovered: { backgroundColor: theme.tones.neutral.soft },
}));
