import type { ReactElement } from 'react';

import { addDays, type CalendarDate } from '#contract';

import { DateField } from '../../components/platform/DateField';
import { useT } from '../../utils/i18n';

export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

interface Props {
  labels?: Record<keyof Period, string>;
  mostDays?: number;
  value: Period;
  onChange: (period: Period) => void;
}

/** A first and a last day. A first day that the last no longer suits makes it a single day. */
export function PeriodFields({
  labels,
  mostDays,
  value: { from, to },
  onChange,
}: Props): ReactElement {
  const t = useT();
  const latestEnd = (first: CalendarDate): CalendarDate | undefined =>
    mostDays ? addDays(first, mostDays - 1) : undefined;

  function startOn(day: CalendarDate): void {
    const suits = day <= to && to <= (latestEnd(day) ?? to);
    onChange({ from: day, to: suits ? to : day });
  }

  return (
    <>
      <DateField
        label={labels?.from ?? t('business.export.from')}
        value={from}
        onChange={startOn}
      />
      <DateField
        label={labels?.to ?? t('business.export.to')}
        value={to}
        min={from}
        max={latestEnd(from)}
        onChange={(day) => onChange({ from, to: day })}
      />
    </>
  );
}
