import { render, screen } from '@testing-library/react-native';

import { workDaysOf } from '#contract';

import { DayStrip } from './DayStrip';

const closedDates = [{ from: '2027-03-08', to: '2027-03-13', name: 'Idul Fitri' }];
const daysFromSaturday = (count: number) =>
  workDaysOf('2027-03-06', count, { restDays: [7], closedDates });
const strip = () => screen.getByTestId('day-strip');

test('it says which days are worked, and why the others are not', async () => {
  await render(
    <DayStrip workDays={daysFromSaturday(7)} today="2027-03-09" closedDates={closedDates} />,
  );
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Work days: Sat, 6 Mar 2027; 15–20 Mar 2027',
  );
  expect(strip()).toHaveTextContent(
    'Sat6Mon15Tue16Wed17Thu18Fri19Sat20No work todayClosed 8–13 Mar 2027: Idul Fitri',
  );
});

test('a date that was closed after the job was scheduled is not called a day off', async () => {
  const workDays = workDaysOf('2027-03-06', 9, { restDays: [7], closedDates: [] });
  await render(<DayStrip workDays={workDays} closedDates={closedDates} />);
  expect(strip()).not.toHaveTextContent(/Idul Fitri/);
});

test('a long job has a tile for each week, and one for today', async () => {
  await render(<DayStrip workDays={daysFromSaturday(60)} today="2027-03-17" />);
  expect(strip()).toHaveTextContent(/^Sat6Mar15–16Today17Mar18–20Mar22–27Mar–Apr29–3Apr5–10/);
  expect(screen.getByRole('img')).toHaveAccessibleName(/Today is a work day$/);
});
