/** A day as `YYYY-MM-DD`. Such strings sort and compare as the days do. */
export type CalendarDate = string;

export const timeZones = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'] as const;
export type TimeZone = (typeof timeZones)[number];

/** Stands in until the job's city is known to be served. */
export const defaultTimeZone: TimeZone = 'Asia/Jakarta';

const hourMs = 3_600_000;
const dayMs = 24 * hourMs;

// Indonesia has no daylight saving, so fixed offsets are exact and need no Intl.
export const utcOffsetHours: Record<TimeZone, number> = {
  'Asia/Jakarta': 7,
  'Asia/Makassar': 8,
  'Asia/Jayapura': 9,
};

/** How long the customer has to complete a job herself before an operator may. */
const completionGraceDays = 3;

function dateOf(utcMs: number): CalendarDate {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function dateIn(zone: TimeZone, instantMs: number): CalendarDate {
  return dateOf(instantMs + utcOffsetHours[zone] * hourMs);
}

/** The instant at which a day begins. */
export function midnightOf(date: CalendarDate, zone: TimeZone): number {
  return Date.parse(date) - utcOffsetHours[zone] * hourMs;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateOf(Date.parse(date) + days * dayMs);
}

/** The day from which an operator may complete an order that the customer has left open. */
export function completableFrom(endDate: CalendarDate): CalendarDate {
  return addDays(endDate, completionGraceDays);
}

export interface DateRange {
  min: CalendarDate;
  max: CalendarDate;
}

/** A customer books from tomorrow to a year ahead. */
export function bookableDates(today: CalendarDate): DateRange {
  const yearAhead = new Date(today);
  yearAhead.setUTCFullYear(yearAhead.getUTCFullYear() + 1);
  return { min: addDays(today, 1), max: dateOf(yearAhead.getTime()) };
}

/** An operator may also move a job to today. */
export function reschedulableDates(today: CalendarDate): DateRange {
  return { ...bookableDates(today), min: today };
}

export function startDateRefusal(
  startDate: CalendarDate,
  { min, max }: DateRange,
): 'START_DATE_TOO_EARLY' | 'START_DATE_TOO_LATE' | null {
  if (startDate < min) return 'START_DATE_TOO_EARLY';
  return startDate > max ? 'START_DATE_TOO_LATE' : null;
}

/** Days in order, with those that follow each other joined. */
export function spellsOf(days: readonly CalendarDate[]): Record<'from' | 'to', CalendarDate>[] {
  const spells: ReturnType<typeof spellsOf> = [];
  for (const day of days) {
    const last = spells.at(-1);
    if (last && addDays(last.to, 1) === day) last.to = day;
    else spells.push({ from: day, to: day });
  }
  return spells;
}

/** Weeks run from Monday. */
export function weekOf(date: CalendarDate): CalendarDate[] {
  const monday = addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}
