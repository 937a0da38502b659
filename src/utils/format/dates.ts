import {
  addDays,
  formatDate,
  formatShortDate,
  type CalendarDate,
  type Language,
  type WorkingHours,
} from '#contract';
import type { Translate } from '../i18n';

const minuteMs = 60_000;

/** An ISO 8601 instant, or milliseconds since 1970. */
export type Instant = string | number;

/** What the phone's own clock showed at an instant, as `YYYY-MM-DDTHH:mm…`. */
function wallClock(instant: Instant): string {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * minuteMs).toISOString();
}

/** The day on which an instant fell, by the phone's clock. */
export function localDay(instant: Instant): CalendarDate {
  return wallClock(instant).slice(0, 10);
}

/** `14.05` or `14:05` */
export function formatTime(instant: Instant, language: Language): string {
  return formatTimeOfDay(wallClock(instant).slice(11, 16), language);
}

export function formatTimeOfDay(time: string, language: Language): string {
  return language === 'id' ? time.replace(':', '.') : time;
}

/** `08.00–16.00` or `08:00–16:00` */
export function formatHours({ from, to }: WorkingHours, language: Language): string {
  return `${formatTimeOfDay(from, language)}–${formatTimeOfDay(to, language)}`;
}

export function formatDateTime(instant: Instant, language: Language): string {
  return `${formatShortDate(localDay(instant), language)}, ${formatTime(instant, language)}`;
}

/** `Today`, `Yesterday` or the date. */
export function formatDay(
  instant: Instant,
  now: Instant,
  language: Language,
  t: Translate,
): string {
  const day = localDay(instant);
  const today = localDay(now);
  if (day === today) return t('common.today');
  return day === addDays(today, -1) ? t('common.yesterday') : formatDate(day, language);
}

/** For a list row: the time if it was today, and otherwise the day. */
export function formatRecent(
  instant: Instant,
  now: Instant,
  language: Language,
  t: Translate,
): string {
  return localDay(instant) === localDay(now)
    ? formatTime(instant, language)
    : formatDay(instant, now, language, t);
}

/** `12 min`, `3 h` or `2 days` */
export function formatWaiting(since: Instant, now: Instant, t: Translate): string {
  const minutes = Math.floor((new Date(now).getTime() - new Date(since).getTime()) / minuteMs);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('common.underAMinute');
  if (hours < 1) return t('common.minutes', { count: minutes });
  return hours < 24
    ? t('common.hours', { count: hours })
    : t('common.days', { count: Math.floor(hours / 24) });
}
