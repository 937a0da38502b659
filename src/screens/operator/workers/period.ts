import { addDays, daysWorkedQuery, firstOf, lastOf, weekOf } from '#contract';

import { localDay } from '../../../utils/format';
import type { Period } from '../PeriodFields';

export type { Period };

export function thisWeek(): Period {
  const days = weekOf(localDay(Date.now()));
  return { from: firstOf(days), to: lastOf(days) };
}

/** A link may hold anything. */
export function readPeriod({ from, to }: Partial<Period>): Period | undefined {
  return daysWorkedQuery.safeParse({ from, to }).data;
}

/** The period of the same length before or after. */
export function shifted({ from, to }: Period, direction: 1 | -1): Period {
  const days = direction * ((Date.parse(to) - Date.parse(from)) / 86_400_000 + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}
