import { spellsOf, type CalendarDate } from '#contract';

import type { Format } from './useFormat';

/** `9–11 Mar 2027; Mon, 15 Mar 2027`: days in order, with those that follow each other as a range. */
export function formatDayRuns(days: readonly CalendarDate[], format: Format): string {
  return spellsOf(days)
    .map(({ from, to }) => format.dateRange(from, to))
    .join('; ');
}
