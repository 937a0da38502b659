import { useState, type ReactElement } from 'react';
import type { CalendarDate, WorkCalendar } from '#contract';
import { localDay, useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import type { FieldProps } from '../ui/Field';
import { FieldButton } from '../ui/FieldButton';
import { DatePicker } from './DatePicker';

interface Props extends FieldProps {
  value: CalendarDate | null;
  min?: CalendarDate;
  max?: CalendarDate;
  /** The firm's: its closed dates cannot be chosen, and its rest days are marked. */
  calendar?: WorkCalendar;
  onChange: (day: CalendarDate) => void;
}

export function DateField({ value, min, max, calendar, onChange, ...field }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [openOn, setOpenOn] = useState<CalendarDate | null>(null);
  return (
    <>
      <FieldButton
        {...field}
        icon="calendar-month-outline"
        text={value ? format.date(value) : undefined}
        placeholder={t('pickers.chooseDate')}
        onPress={() => setOpenOn(clamp(value || localDay(Date.now()), min, max))}
      />
      {openOn !== null && (
        <DatePicker
          title={field.label}
          value={value}
          initial={openOn}
          min={min}
          max={max}
          calendar={calendar}
          onPick={(day) => {
            setOpenOn(null);
            onChange(day);
          }}
          onDismiss={() => setOpenOn(null)}
        />
      )}
    </>
  );
}

function clamp(day: CalendarDate, min = day, max = day): CalendarDate {
  if (day < min) return min;
  return day > max ? max : day;
}
