import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { closureOn, weekdays, type CalendarDate, type WorkCalendar } from '#contract';
import { addMonths, formatMonth, monthOf, weeksOf } from '../../utils/format/months';
import { useLanguage, useT } from '../../utils/i18n';
import { spacing, touchTarget } from '../theme';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { CalendarDay } from './CalendarDay';
import { CalendarKey } from './CalendarKey';
import { DateWheel } from './DateWheel';
import type { DateWheelProps } from './types';

interface Props extends DateWheelProps {
  value: CalendarDate | null;
  calendar?: WorkCalendar;
  onDismiss: () => void;
}

const alwaysOpen: WorkCalendar = { restDays: [], closedDates: [] };

/** One calendar for every platform, since their own pickers cannot mark days. */
export function DatePicker({
  title,
  value,
  initial,
  min,
  max,
  calendar = alwaysOpen,
  onPick,
  onDismiss,
}: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const [month, setMonth] = useState(monthOf(initial));
  return (
    <Dialog visible flush title={title} onDismiss={onDismiss}>
      <View style={styles.calendar}>
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('pickers.previousMonth')}
            disabled={min !== undefined && month <= monthOf(min)}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <View aria-live="polite" style={styles.cell}>
            <Text variant="subtitle" align="center">
              {formatMonth(month, language)}
            </Text>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('pickers.nextMonth')}
            disabled={max !== undefined && month >= monthOf(max)}
            onPress={() => setMonth(addMonths(month, 1))}
            testID="next-month"
          />
        </Row>
        {/* Each day's label already says its weekday. */}
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weekdays[language].map((weekday) => (
            <Text key={weekday} variant="confined" quiet grow align="center" numberOfLines={1}>
              {weekday}
            </Text>
          ))}
        </View>
        {weeksOf(month).map((days) => (
          <View key={days[0]} style={[styles.week, styles.days]}>
            {days.map((day) => (
              <View key={day} style={[styles.cell, styles.day]}>
                {monthOf(day) === month && (
                  <CalendarDay
                    day={day}
                    selected={day === value}
                    calendar={calendar}
                    isOutOfRange={day < (min ?? day) || day > (max ?? day)}
                    onPick={onPick}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
        <CalendarKey month={month} calendar={calendar} />
        <DateWheel
          title={title}
          initial={initial}
          min={min}
          max={max}
          onPick={(day) => (closureOn(day, calendar) ? setMonth(monthOf(day)) : onPick(day))}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.xs },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.sm },
  days: { minHeight: touchTarget },
  cell: { flex: 1 },
  day: { paddingVertical: 1 },
});
