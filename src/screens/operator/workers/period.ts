import { addDays, daysWorkedQuery, type CalendarDate } from '#contract';

export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

/** From Monday to Sunday. */
export function weekOf(day: CalendarDate): Period {
  const from = addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
  return { from, to: addDays(from, 6) };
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
