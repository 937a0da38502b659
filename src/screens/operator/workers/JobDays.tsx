import type { ReactElement } from 'react';

import { firstOf, lastOf, type CalendarDate, type DaysOnJob } from '#contract';

import { makeStyles, radius, spacing, touchTarget } from '../../../components/theme';
import { Row, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import type { Named } from '../board/jobs';
import { customerOf } from '../customerOf';
import type { ChosenDay } from './StrikeDialog';

interface Props {
  worker: Named;
  job: DaysOnJob;
  onChoose: (chosen: ChosenDay) => void;
}

/** One worker's days on one job: beside its order where there is room, and else below it. */
export function JobDays({ worker, job, onChoose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { order, days, struckDays, isRevisit } = job;
  const all = [...days, ...struckDays].sort();
  const about = [
    order.code,
    format.dateRange(firstOf(all), lastOf(all)),
    t('common.days', { count: days.length }),
    isRevisit && t('workers.days.revisit'),
  ];
  return (
    <Row wrap gap="xs" testID="job-days">
      <Touchable
        style={styles.order}
        onPress={() => navigation.navigate('Order', { id: order.id })}
      >
        <Text>{customerOf(order, t)}</Text>
        <Text variant="small" quiet tabular>
          {about.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <Row wrap gap="xs" style={styles.days}>
        {all.map((day) => {
          const isStruck = struckDays.includes(day);
          return (
            <Day
              key={day}
              day={day}
              isStruck={isStruck}
              onPress={() => onChoose({ worker, job, day, isStruck })}
            />
          );
        })}
      </Row>
    </Row>
  );
}

interface DayProps {
  day: CalendarDate;
  isStruck: boolean;
  onPress: () => void;
}

function Day({ day, isStruck, onPress }: DayProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const parts = format.dateParts(day);
  const date = format.nearDate(day);
  const words = { tone: isStruck ? 'error' : 'trust', style: isStruck && styles.lined } as const;
  return (
    <Touchable
      aria-label={isStruck ? t('workers.days.struck', { date }) : date}
      style={[styles.day, isStruck && styles.struck]}
      onPress={onPress}
    >
      <Text variant="caption" {...words}>
        {parts.weekday}
      </Text>
      <Text variant="label" tabular {...words}>
        {parts.day}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones, surface }) => ({
  order: {
    width: 280,
    maxWidth: '100%',
    minHeight: touchTarget,
    paddingRight: spacing.sm,
    justifyContent: 'center',
  },
  days: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  day: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: tones.trust.soft,
    backgroundColor: tones.trust.soft,
  },
  struck: { borderStyle: 'dashed', borderColor: tones.error.main, backgroundColor: surface },
  lined: { textDecorationLine: 'line-through' },
}));
