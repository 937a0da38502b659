import type { ReactElement } from 'react';
import { View } from 'react-native';

import { firstOf, lastOf, spellsOf, type CalendarDate, type ClosedDates } from '#contract';

import { useFormat } from '../../utils/format';
import { formatDayRuns } from '../../utils/format/dayRuns';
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

type Spell = ReturnType<typeof spellsOf>[number];

/** A longer job gets a tile for each unbroken run of days. */
const mostSingleDays = 12;

function tilesOf(workDays: readonly CalendarDate[], today = ''): Spell[] {
  if (workDays.length <= mostSingleDays) return workDays.map((day) => ({ from: day, to: day }));
  // Today stands alone.
  return [
    workDays.filter((day) => day < today),
    workDays.filter((day) => day === today),
    workDays.filter((day) => day > today),
  ].flatMap(spellsOf);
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
  const runs = spellsOf(workDays);
  const tiles = tilesOf(workDays, today);
  const [start, end] = [firstOf(workDays), lastOf(workDays)];
  const isOn = today !== undefined && start <= today && today <= end;
  const isOffToday = isOn && !workDays.includes(today);
  // Work days are frozen, so a date that was closed later may still be worked.
  const skipped = closedDates.filter(
    ({ from, to }) => start < from && to < end && !workDays.some((day) => from <= day && day <= to),
  );
  const days = formatDayRuns(workDays, format);
  const spoken = [t('jobs.workDays', { days }), isOn && !isOffToday && t('jobs.worksToday')];

  return (
    <Stack gap="xs" testID="day-strip">
      <Row accessible role="img" aria-label={spoken.filter(Boolean).join('. ')} wrap gap="xs">
        {tiles.map((tile) => (
          <Row key={tile.from} gap="xs" style={styles.holder}>
            <Tile {...tile} today={today} tone={tone} />
            {tile.to < end && runs.some(({ to }) => to === tile.to) && <View style={styles.gap} />}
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

function Tile({
  from: first,
  to: last,
  today,
  tone,
}: Spell & { today?: string; tone: Tone }): ReactElement {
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
