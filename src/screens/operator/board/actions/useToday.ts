import { useState } from 'react';

import { dateIn, type CalendarDate, type TimeZone } from '#contract';

/** Today in the job's city, as of when the dialog opened. */
export function useToday(timeZone: TimeZone): CalendarDate {
  const [openedAt] = useState(Date.now);
  return dateIn(timeZone, openedAt);
}
