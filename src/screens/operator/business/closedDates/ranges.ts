import { addDays, type CalendarDate, type ClosedDates, type InputOf } from '#contract';

import { localDay } from '../../../../utils/format';

/** Older ranges are dropped at the next save, so that the years never fill the list. */
const keptDays = 365;

export const today = (): CalendarDate => localDay(Date.now());

export function upcoming(ranges: ClosedDates[]): ClosedDates[] {
  return ranges.filter(({ to }) => to >= today());
}

type Changes = InputOf<'updateSettings', 'body'>;

export function reopening(seen: ClosedDates[], { from, to }: ClosedDates): Changes {
  const oldest = addDays(today(), -keptDays);
  const others = seen.filter((range) => range.from !== from || range.to !== to);
  return { closedDates: others.filter((range) => range.to >= oldest), closedDatesSeen: seen };
}

/** The same dates again only take the new name, so a second try adds nothing. */
export function closing(seen: ClosedDates[], range: ClosedDates): Changes {
  const { closedDates = [], closedDatesSeen } = reopening(seen, range);
  return { closedDates: [...closedDates, range], closedDatesSeen };
}
