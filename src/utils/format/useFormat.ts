import {
  datePartsOf,
  formatAmount,
  formatDate,
  formatDateRange,
  formatNearDate,
  formatPhone,
  formatShortDate,
  inLanguage,
  unitInLanguage,
  type CalendarDate,
  type DateParts,
  type Language,
  type WorkingHours,
} from '#contract';
import { translatorFor, useLanguage, type Translate } from '../i18n';
import * as dates from './dates';
import type { Instant } from './dates';
import { formatNumber, formatRupiah, formatTyped, formatUngrouped } from './numbers';

interface Named {
  name: string;
  nameEn?: string | null;
}

export interface Format {
  rupiah: (amountIdr: number) => string;
  quantity: (value: number) => string;
  /** `3 sak`, or `3 bags`. */
  amount: (quantity: number, unit: string) => string;
  unit: (unit: string) => string;
  decimal: (value: number, places: number) => string;
  ungrouped: (value: number) => string;
  typed: (value: number) => string;
  date: (date: CalendarDate) => string;
  shortDate: (date: CalendarDate) => string;
  nearDate: (date: CalendarDate) => string;
  dateRange: (first: CalendarDate, last: CalendarDate) => string;
  dateParts: (date: CalendarDate) => DateParts;
  hours: (hours: WorkingHours) => string;
  /** From `HH:MM`. */
  clockTime: (time: string) => string;
  time: (instant: Instant) => string;
  dateTime: (instant: Instant) => string;
  day: (instant: Instant, now?: Instant) => string;
  recent: (instant: Instant, now?: Instant) => string;
  waiting: (since: Instant, now?: Instant) => string;
  /** `2 workers × 3 days` */
  labour: (job: { workerCount: number; days: number }) => string;
  /** `2 workers · 3 days` */
  crew: (job: { workerCount: number; days: number }) => string;
  /** What an order or a plan is called: its own title, or else its trades. */
  title: (work: { title: string | null; jobs: readonly { trade: Named }[] }) => string;
  phone: (phone: string) => string;
  address: (place: { line: string; city: string }) => string;
  name: (entry: Named) => string;
  text: (indonesian: string, english: string | null | undefined) => string;
}

function createFormat(language: Language): Format {
  const t = translatorFor(language);
  const nameOf = ({ name, nameEn }: Named): string => inLanguage(name, nameEn, language);
  const counts = ({ workerCount, days }: { workerCount: number; days: number }): string[] => [
    t('common.workers', { count: workerCount }),
    t('common.days', { count: days }),
  ];
  return {
    rupiah: (amountIdr) => formatRupiah(amountIdr, language),
    quantity: (value) => formatNumber(value, language),
    amount: (quantity, unit) => formatAmount(quantity, unit, language),
    unit: (unit) => unitInLanguage(unit, language),
    decimal: (value, places) => formatNumber(value, language, places),
    ungrouped: (value) => formatUngrouped(value, language),
    typed: (value) => formatTyped(value, language),
    date: (date) => formatDate(date, language),
    shortDate: (date) => formatShortDate(date, language),
    nearDate: (date) => formatNearDate(date, language),
    dateRange: (first, last) => formatDateRange(first, last, language),
    dateParts: (date) => datePartsOf(date, language),
    hours: (hours) => dates.formatHours(hours, language),
    clockTime: (time) => dates.formatTimeOfDay(time, language),
    time: (instant) => dates.formatTime(instant, language),
    dateTime: (instant) => dates.formatDateTime(instant, language),
    day: (instant, now = Date.now()) => dates.formatDay(instant, now, language, t),
    recent: (instant, now = Date.now()) => dates.formatRecent(instant, now, language, t),
    waiting: (since, now = Date.now()) => dates.formatWaiting(since, now, t),
    labour: (job) => counts(job).join(' × '),
    crew: (job) => counts(job).join(' · '),
    title: ({ title, jobs }) =>
      title ?? [...new Set(jobs.map(({ trade }) => nameOf(trade)))].join(', '),
    phone: formatPhone,
    address: ({ line, city }) => `${line}, ${city}`,
    name: nameOf,
    text: (indonesian, english) => inLanguage(indonesian, english, language),
  };
}

const formats: Record<Language, Format> = { en: createFormat('en'), id: createFormat('id') };

/** For a text that is sent to someone who may read another language than the user. */
export function wordsIn(language: Language): { t: Translate; format: Format } {
  return { t: translatorFor(language), format: formats[language] };
}

/** Formats in the current language. None of it needs `Intl`, which varies from phone to phone. */
export function useFormat(): Format {
  return formats[useLanguage()];
}
