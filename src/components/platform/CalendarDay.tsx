import type { ReactElement } from 'react';
import type { CalendarDate } from '#contract';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, touchTarget } from '../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  day: CalendarDate;
  selected: boolean;
  disabled: boolean;
  onPick: (day: CalendarDate) => void;
}

export function CalendarDay({ day, selected, disabled, onPick }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const date = useFormat().date(day);
  return (
    <Touchable
      aria-label={selected ? t('pickers.chosenDate', { date }) : date}
      disabled={disabled}
      onPress={() => onPick(day)}
      testID={`day-${day}`}
      style={[styles.day, selected && styles.selected, disabled && styles.disabled]}
    >
      <Text tabular bold={selected} style={selected && styles.selectedText}>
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
  selected: { backgroundColor: tones.primary.main },
  selectedText: { color: tones.primary.onMain },
  disabled: { opacity: 0.38 },
}));
