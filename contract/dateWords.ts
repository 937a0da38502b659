import type { CalendarDate } from './calendar';
import type { Language } from './schemas/accounts';

export const weekdays = {
  id: ['Min', 'Sen', 'Sel', 'Rab', 'Kam', 'Jum', 'Sab'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};
const months = {
  id: ['Jan', 'Feb', 'Mar', 'Apr', 'Mei', 'Jun', 'Jul', 'Agu', 'Sep', 'Okt', 'Nov', 'Des'],
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
};

export type DateParts = Record<'weekday' | 'day' | 'month' | 'year', string>;

// A calendar date parses as midnight UTC and is read back in UTC, so no zone can shift it.
export function datePartsOf(date: CalendarDate, language: Language): DateParts {
  const utc = new Date(date);
  return {
    weekday: weekdays[language][utc.getUTCDay()] ?? '',
    day: String(utc.getUTCDate()),
    month: months[language][utc.getUTCMonth()] ?? '',
    year: String(utc.getUTCFullYear()),
  };
}

/** `9 Mar 2027` */
export function formatShortDate(date: CalendarDate, language: Language): string {
  const { day, month, year } = datePartsOf(date, language);
  return `${day} ${month} ${year}`;
}

/** `Tue, 9 Mar 2027` */
export function formatDate(date: CalendarDate, language: Language): string {
  return `${datePartsOf(date, language).weekday}, ${formatShortDate(date, language)}`;
}

/** `Tue, 9 Mar`, for a day so near that its year is plain. */
export function formatNearDate(date: CalendarDate, language: Language): string {
  const { weekday, day, month } = datePartsOf(date, language);
  return `${weekday}, ${day} ${month}`;
}

/** `9–11 Mar 2027`: what both ends share is said once. */
export function formatDateRange(
  first: CalendarDate,
  last: CalendarDate,
  language: Language,
): string {
  if (first === last) return formatDate(first, language);
  const from = datePartsOf(first, language);
  const to = datePartsOf(last, language);
  const end = formatShortDate(last, language);
  if (from.year !== to.year) return `${formatShortDate(first, language)} – ${end}`;
  return from.month === to.month ? `${from.day}–${end}` : `${from.day} ${from.month} – ${end}`;
}
