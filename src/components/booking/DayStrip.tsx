import type { ReactElement } from 'react';
import { View } from 'react-native';

import { addDays, firstOf, lastOf, type CalendarDate, type ClosedDates } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, spacing, useTheme, type Tone } from '../theme';
import { Row, Stack, Text } from '../ui';

interface Props {
  workDays: readonly CalendarDate[];
  /** In the job's city. */
  today?: CalendarDate;
  /** The firm's, to name a holiday that falls in a gap. */
  closedDates?: readonly ClosedDates[];
  tone?: Tone;
}

interface Run {
  first: CalendarDate;
  last: CalendarDate;
}

/** A longer job gets a tile for each unbroken run of days. */
const mostSingleDays = 12;

/** Consecutive days, apart from those that are to stand alone. */
function runsOf(days: readonly CalendarDate[], alone: readonly unknown[] = []): Run[] {
  const runs: Run[] = [];
  for (const day of days) {
    const run = runs[runs.length - 1];
    const joins =
      run && addDays(run.last, 1) === day && !alone.includes(day) && !alone.includes(run.last);
    if (joins) run.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}

/** A job's work days as tiles, with a gap wherever nobody comes. */
export function DayStrip({
  workDays,
  today,
  closedDates = [],
  tone = 'primary',
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const runs = runsOf(workDays);
  const tiles = runsOf(workDays, workDays.length > mostSingleDays ? [today] : workDays);
  const [start, end] = [firstOf(workDays), lastOf(workDays)];
  const isOn = today !== undefined && start <= today && today <= end;
  const isOffToday = isOn && !workDays.includes(today);
  // Work days are frozen, so a date that was closed later may still be worked.
  const skipped = closedDates.filter(
    ({ from, to }) => start < from && to < end && !workDays.some((day) => from <= day && day <= to),
  );
  const days = runs.map(({ first, last }) => format.dateRange(first, last)).join('; ');
  const spoken = [t('jobs.workDays', { days }), isOn && !isOffToday && t('jobs.worksToday')];

  return (
    <Stack gap="xs" testID="day-strip">
      <Row accessible role="img" aria-label={spoken.filter(Boolean).join('. ')} wrap gap="xs">
        {tiles.map((tile) => (
          <Row key={tile.first} gap="xs" style={styles.holder}>
            <Tile {...tile} today={today} tone={tone} />
            {tile.last < end && runs.some(({ last }) => last === tile.last) && (
              <View style={styles.gap} />
            )}
          </Row>
        ))}
      </Row>
      {isOffToday && <Text variant="small">{t('jobs.offToday')}</Text>}
      {skipped.map(({ from, to, name }, index) => (
        <Text key={index} variant="small" quiet>
          {t('jobs.closed', { dates: format.dateRange(from, to), name })}
        </Text>
      ))}
    </Stack>
  );
}

function Tile({ first, last, today, tone }: Run & { today?: string; tone: Tone }): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { main, onMain, soft, onSoft } = useTheme().tones[tone];
  const isToday = first === today;
  const ink = { color: isToday ? onMain : onSoft };
  const [from, to] = [format.dateParts(first), format.dateParts(last)];
  const months = from.month === to.month ? from.month : `${from.month}–${to.month}`;
  const single = isToday ? t('common.today') : from.weekday;
  return (
    <View style={[styles.tile, { backgroundColor: isToday ? main : soft }]}>
      <Text variant="caption" style={ink}>
        {first === last ? single : months}
      </Text>
      <Text variant="label" tabular style={ink}>
        {first === last ? from.day : `${from.day}–${to.day}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  holder: { maxWidth: '100%' },
  tile: {
    flexShrink: 1,
    minWidth: 40,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius,
  },
  // An empty slot. A dash between two days would read as "through".
  gap: {
    width: spacing.md,
    alignSelf: 'stretch',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.outline,
    borderRadius: radius,
  },
}));
