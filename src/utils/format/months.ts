import { addDays, type CalendarDate, type Language } from '#contract';

/** A month as `YYYY-MM`. */
export type Month = string;

const monthNames = {
  id: 'Januari Februari Maret April Mei Juni Juli Agustus September Oktober November Desember',
  en: 'January February March April May June July August September October November December',
};

export function monthOf(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

/** `March 2027` */
export function formatMonth(month: Month, language: Language): string {
  const name = monthNames[language].split(' ')[Number(month.slice(5)) - 1];
  return `${name} ${month.slice(0, 4)}`;
}

/**
 * A month's page of a wall calendar, Sunday first, with the neighbouring days that fill it. Always
 * six weeks, so that nothing moves under the thumb when the month changes.
 */
export function weeksOf(month: Month): CalendarDate[][] {
  const first = `${month}-01`;
  const sunday = addDays(first, -new Date(first).getUTCDay());
  return Array.from({ length: 6 }, (_week, week) =>
    Array.from({ length: 7 }, (_day, day) => addDays(sunday, week * 7 + day)),
  );
}
