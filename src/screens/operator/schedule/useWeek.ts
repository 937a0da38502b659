import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import {
  closureOn,
  fields,
  firstOf,
  isRestDay,
  weekOf,
  type CalendarDate,
  type Schedule,
} from '#contract';

import { useSettings } from '../../../store/queries/catalogue';
import { useSchedule } from '../../../store/queries/schedule';
import { useT } from '../../../utils/i18n';
import { useTab } from '../../shared/useTab';
import { useToday } from '../../shared/useToday';
import type { Column, Filters } from './lines';

type Params = Filters & { day?: string };

export interface Week {
  today: CalendarDate;
  day: CalendarDate;
  week: Column[];
  filters: Filters;
  go: (params: Params) => void;
  query: { data: Schedule | undefined; error: unknown; refetch: () => unknown };
  /** The rows are still those of the week before. */
  isBehind: boolean;
}

/** The day and the filters live in the URL. */
export function useWeek(): Week {
  const t = useT();
  const { params, setParams } = useTab<Params>();
  const today = useToday();
  const day = fields.calendarDate.safeParse(params.day).data ?? today;
  const monday = firstOf(weekOf(day));

  // Every change to any order makes it stale, so it waits while another screen is in front.
  const { data, error, refetch, isPlaceholderData, isPaused } = useSchedule(monday, useIsFocused());
  const calendar = useSettings().data;
  const week = useMemo(
    () =>
      weekOf(monday).map((date, index) => {
        const isRest = calendar !== undefined && isRestDay(date, calendar);
        const closure = calendar && closureOn(date, calendar);
        const closedFor = closure?.name ?? (isRest ? t('schedule.restDay') : undefined);
        return { day: date, index, isToday: date === today, closedFor };
      }),
    [monday, today, calendar, t],
  );
  const { trade, city } = params;

  return {
    today,
    day,
    week,
    filters: useMemo(() => ({ trade, city }), [trade, city]),
    go: setParams,
    query: { data: isPlaceholderData && isPaused ? undefined : data, error, refetch },
    isBehind: isPlaceholderData,
  };
}
