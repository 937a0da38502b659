import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays } from './calendar';
import { durationOf, scheduleJobs, workDaysOf, type WorkCalendar } from './workCalendar';

const sundaysOff: WorkCalendar = { restDays: [7], closedDates: [] };

it('works 7 days from Saturday 6 March around two Sundays and a closed week', () => {
  const closedDates = [{ from: '2027-03-08', to: '2027-03-13', name: 'Idul Fitri' }];
  expect(workDaysOf('2027-03-06', 7, { ...sundaysOff, closedDates })).toEqual(
    ['06', '15', '16', '17', '18', '19', '20'].map((day) => `2027-03-${day}`),
  );
});

it('starts on a rest day that was chosen, and skips the next', () => {
  const days = workDaysOf('2027-03-07', 8, sundaysOff);
  expect([days[0], days.at(-1), days.includes('2027-03-14')]).toEqual([
    '2027-03-07',
    '2027-03-15',
    false,
  ]);
});

it('counts jobs that run alongside each other once', () => {
  const jobs = [{ days: 3 }, { days: 5, alongside: true }, { days: 2, waitDays: 4 }];
  expect(durationOf(jobs)).toEqual({ workDays: 7, waitDays: 4 });
});

const date = fc.nat(120).map((days) => addDays('2027-12-01', days));
const calendars = fc.record({
  restDays: fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { maxLength: 6 }),
  closedDates: fc.array(
    fc.tuple(date, fc.nat(14)).map(([from, days]) => ({ from, to: addDays(from, days), name: '' })),
    { maxLength: 4 },
  ),
});
const jobLists = fc.array(
  fc.record({
    days: fc.integer({ min: 1, max: 20 }),
    alongside: fc.boolean(),
    waitDays: fc.nat(9),
  }),
  { minLength: 1, maxLength: 12 },
);

it('gives every job its number of days, none closed and none wasted, in order', () => {
  const property = fc.property(calendars, jobLists, date, (calendar, jobs, start) => {
    const isClosed = (day: string) =>
      calendar.closedDates.some((c) => c.from <= day && day <= c.to);
    const isOpen = (day: string) =>
      !isClosed(day) && !calendar.restDays.includes(((new Date(day).getUTCDay() + 6) % 7) + 1);
    const openBetween = (after: string, before: string) => {
      const days = [];
      for (let day = addDays(after, 1); day < before; day = addDays(day, 1)) days.push(day);
      return days.filter(isOpen);
    };
    fc.pre(!isClosed(start));

    const scheduled = scheduleJobs(jobs, start, calendar);
    for (const [index, { workDays, days, alongside, waitDays }] of scheduled.entries()) {
      const [first, last] = [workDays[0]!, workDays.at(-1)!];
      expect(workDays).toHaveLength(days);
      expect(workDays.slice(1)).toEqual(openBetween(first, addDays(last, 1)));

      const earlier = scheduled.slice(0, index);
      if (index === 0) expect(first).toBe(start);
      else if (alongside) expect(first).toBe(earlier.at(-1)!.workDays[0]);
      else {
        const allOver = earlier
          .flatMap((job) => job.workDays)
          .sort()
          .at(-1)!;
        expect(openBetween(addDays(allOver, waitDays), addDays(first, 1))).toEqual([first]);
      }
    }
  });
  fc.assert(property, { seed: 15, numRuns: 300 });
});
