import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addDays,
  bookableDates,
  dateIn,
  reschedulableDates,
  startDateRefusal,
  timeZones,
} from './calendar';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
  it('takes tomorrow from the zone of the job', () => {
    vi.stubEnv('TZ', zone);
    const now = Date.parse('2027-03-09T16:30Z');
    const inJakarta = bookableDates(dateIn('Asia/Jakarta', now));
    const inMakassar = bookableDates(dateIn('Asia/Makassar', now));
    expect(startDateRefusal('2027-03-10', inJakarta)).toBeNull();
    expect(startDateRefusal('2027-03-10', inMakassar)).toBe('START_DATE_TOO_EARLY');
  });

  it('counts days across daylight saving, leap days and the new year', () => {
    vi.stubEnv('TZ', zone);
    expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
    expect(addDays('2027-12-30', 2)).toBe('2028-01-01');
    expect(addDays('2027-11-07', 0)).toBe('2027-11-07');
  });
});

it('agrees with the time zone database on which day it is', () => {
  const instant = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...timeZones), instant, (timeZone, now) => {
      expect(dateIn(timeZone, now)).toBe(new Date(now).toLocaleDateString('sv-SE', { timeZone }));
    }),
    { seed: 7, numRuns: 300 },
  );
});

it.each([
  ['2027-03-08', 'START_DATE_TOO_EARLY', 'START_DATE_TOO_EARLY'],
  ['2027-03-09', 'START_DATE_TOO_EARLY', null],
  ['2027-03-10', null, null],
  ['2028-03-09', null, null],
  ['2028-03-10', 'START_DATE_TOO_LATE', 'START_DATE_TOO_LATE'],
])('on 9 March 2027 answers %s with %s to book and %s to reschedule', (date, book, move) => {
  expect(startDateRefusal(date, bookableDates('2027-03-09'))).toBe(book);
  expect(startDateRefusal(date, reschedulableDates('2027-03-09'))).toBe(move);
});
