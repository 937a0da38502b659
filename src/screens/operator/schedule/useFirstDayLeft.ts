import { useCallback } from 'react';

import { defaultTimeZone, defaultWorkingHours, firstDayLeft, type CalendarDate } from '#contract';

import { useSettings } from '../../../store/queries/catalogue';

/** Where time off begins or ends unless she says otherwise: in the evening, tomorrow. */
export function useFirstDayLeft(): () => CalendarDate {
  const hours = useSettings().data?.workingHours ?? defaultWorkingHours;
  return useCallback(() => firstDayLeft(defaultTimeZone, Date.now(), hours), [hours]);
}
