import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarDate, ScheduledWorker } from '#contract';

import { makeStyles, radius, spacing, touchTarget } from '../../../components/theme';
import { Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useGridStyles } from './grid';
import type { Column } from './lines';

/** Why a day is closed, or else how many of these workers are free on it. */
export function useDayNote(workers: ScheduledWorker[] | undefined): (column: Column) => string {
  const t = useT();
  return ({ index, closedFor }) => {
    const number = workers?.filter(({ days }) => days[index] === null).length;
    return closedFor ?? (number === undefined ? ' ' : t('schedule.freeCount', { number }));
  };
}

/** The head of a desk's grid. */
export function WeekHeading({
  week,
  noteOf,
  width,
}: {
  /** That of the rows, which a scroll bar can make narrower. */
  width: number | undefined;
  week: Column[];
  noteOf: (column: Column) => string;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const grid = useGridStyles();
  const styles = useStyles();
  return (
    <View style={[grid.row, { maxWidth: width }]}>
      <View style={grid.who} />
      <View style={grid.days}>
        {week.map((column) => {
          const { day, isToday, closedFor } = column;
          const parts = format.dateParts(day);
          return (
            <View
              key={day}
              style={[
                grid.day,
                styles.head,
                closedFor !== undefined && grid.closed,
                isToday && styles.today,
              ]}
            >
              <Text variant="label" tone={isToday ? 'primary' : undefined} align="center">
                {`${parts.weekday} ${parts.day}${isToday ? ` · ${t('common.today')}` : ''}`}
              </Text>
              <Text variant="caption" quiet align="center" numberOfLines={2}>
                {noteOf(column)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface DayChoiceProps {
  week: Column[];
  value: CalendarDate;
  onChange: (day: CalendarDate) => void;
}

/** A phone shows one day of the week at a time. */
export function DayChoice({ week, value, onChange }: DayChoiceProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('schedule.day')} style={styles.strip}>
      {week.map(({ day, isToday, closedFor }) => {
        const parts = format.dateParts(day);
        const isChosen = day === value;
        const ink = isChosen && styles.onChosen;
        const tone = isToday ? 'primary' : undefined;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isChosen}
            aria-label={[format.date(day), isToday && t('common.today'), closedFor]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onChange(day)}
            style={[
              styles.choice,
              closedFor !== undefined && styles.closed,
              isToday && styles.outlined,
              isChosen && styles.chosen,
            ]}
          >
            <Text variant="confined" quiet tone={tone} style={ink}>
              {parts.weekday}
            </Text>
            <Text variant="subtitle" tabular tone={tone} style={ink}>
              {parts.day}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  head: { alignItems: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
  today: { backgroundColor: tones.primary.soft },
  strip: { flexDirection: 'row', marginHorizontal: -spacing.md },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  closed: { backgroundColor: tones.neutral.soft },
  outlined: { borderColor: tones.primary.main },
  chosen: { backgroundColor: tones.primary.main },
  onChosen: { color: tones.primary.onMain },
}));
