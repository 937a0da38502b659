import { defaultRestDays, type WorkCalendar } from '#contract';

import { useSettings } from '../../../store/queries/catalogue';

const usualCalendar: WorkCalendar = { restDays: defaultRestDays, closedDates: [] };

/** For previews only, so the usual week may stand in until the firm's own has loaded. */
export function useCalendar(): WorkCalendar {
  return useSettings().data ?? usualCalendar;
}
