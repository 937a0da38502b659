import { addDays, type CalendarDate, type ClosedDates, type InputOf } from '#contract';

import { localDay } from '../../../../utils/format';

/** Older ranges are dropped at the next save, so that the years never fill the list. */
const keptDays = 365;

export const today = (): CalendarDate => localDay(Date.now());

export function upcoming(ranges: ClosedDates[]): ClosedDates[] {
  return ranges.filter(({ to }) => to >= today());
}

type Changes = InputOf<'updateSettings', 'body'>;

export function reopening(ranges: ClosedDates[], { from, to }: ClosedDates): Changes {
  const oldest = addDays(today(), -keptDays);
  const others = ranges.filter((range) => range.from !== from || range.to !== to);
  return { closedDates: others.filter((range) => range.to >= oldest) };
}

/** The same dates again only take the new name, so a second try adds nothing. */
export function closing(ranges: ClosedDates[], range: ClosedDates): Changes {
  const { closedDates = [] } = reopening(ranges, range);
  return { closedDates: [...closedDates, range] };
}
