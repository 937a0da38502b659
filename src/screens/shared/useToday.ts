import { useEffect, useState } from 'react';

import { dateIn, type CalendarDate, type TimeZone } from '#contract';

import { watchMidnight } from '../../store/session/midnight';
import { localDay } from '../../utils/format';

/** Today in a job's city, or else by this device's clock. It moves on while the screen is open. */
export function useToday(timeZone?: TimeZone): CalendarDate {
  const [now, setNow] = useState(Date.now);
  useEffect(() => watchMidnight(() => setNow(Date.now())), []);
  return timeZone ? dateIn(timeZone, now) : localDay(now);
}
