import type { ReactElement } from 'react';
import { closureOn, isRestDay, type CalendarDate, type WorkCalendar } from '#contract';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, touchTarget } from '../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useMarkStyles } from './CalendarKey';

interface Props {
  day: CalendarDate;
  calendar: WorkCalendar;
  selected: boolean;
  isOutOfRange: boolean;
  onPick: (day: CalendarDate) => void;
}

export function CalendarDay({
  day,
  calendar,
  selected,
  isOutOfRange,
  onPick,
}: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const marks = useMarkStyles();
  const closure = closureOn(day, calendar);
  const isRest = !closure && isRestDay(day, calendar);
  const isFilled = selected && !closure;
  const label = [
    useFormat().date(day),
    closure && t('pickers.closedFor', { name: closure.name }),
    isRest && t('pickers.restDay'),
    selected && t('pickers.chosen'),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isOutOfRange || closure !== undefined}
      onPress={() => onPick(day)}
      testID={`day-${day}`}
      style={[
        styles.day,
        isRest && marks.rest,
        closure && marks.closed,
        isFilled && styles.selected,
        isOutOfRange && styles.outOfRange,
      ]}
    >
      <Text
        tabular
        bold={selected}
        style={[closure && styles.closedText, isFilled && styles.selectedText]}
      >
        {Number(day.slice(8))}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  day: {
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
  },
  closedText: { color: tones.error.main, textDecorationLine: 'line-through' },
  selected: { backgroundColor: tones.primary.main },
  selectedText: { color: tones.primary.onMain },
  outOfRange: { opacity: 0.38 },
}));
