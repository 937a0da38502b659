import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { pickDay } from '../../../e2e/native/support/gestures';
import { ThemeProvider } from '../theme';
import { DateField } from './DateField';

const calendar = {
  restDays: [7],
  closedDates: [{ from: '2096-02-06', to: '2096-02-11', name: 'Idul Fitri' }],
};

function StartDate() {
  const [day, setDay] = useState<string | null>(null);
  const range = { min: '2096-01-30', max: '2096-02-28' };
  return (
    <DateField label="Start date" value={day} {...range} calendar={calendar} onChange={setDay} />
  );
}

const button = (name: string | RegExp) => screen.getByRole('button', { name });

beforeEach(async () => {
  await render(<StartDate />, { wrapper: ThemeProvider });
  await fireEvent.press(button(/^Start date/));
});

test('backing out changes nothing', async () => {
  await fireEvent.press(button('Close'));
  expect(button('Start date: Choose a date')).toBeOnTheScreen();
  expect(screen.queryByTestId('next-month')).toBeNull();
});

test('the calendar offers only the allowed days', async () => {
  expect(button('Previous month')).toBeDisabled();
  expect(button(/29 Jan 2096/)).toBeDisabled();
  expect(button('Mon, 30 Jan 2096')).toBeEnabled();

  await fireEvent.press(button('Next month'));
  expect(screen.getByText('February 2096')).toBeOnTheScreen();
  expect(button('Tue, 28 Feb 2096')).toBeEnabled();
  expect(button('Wed, 29 Feb 2096')).toBeDisabled();
  expect(button('Next month')).toBeDisabled();
});

test('a closed date is named and cannot be chosen, and a rest day is marked and can', async () => {
  expect(screen.queryByText(/Idul Fitri/)).toBeNull();
  await fireEvent.press(button('Next month'));
  expect(screen.getByText('Closed 6–11 Feb 2096: Idul Fitri')).toBeOnTheScreen();
  expect(button('Mon, 6 Feb 2096, closed: Idul Fitri')).toBeDisabled();
  expect(button('Sat, 11 Feb 2096, closed: Idul Fitri')).toBeDisabled();
  expect(button('Sun, 12 Feb 2096, rest day')).toBeEnabled();

  await pickDay('2096-02-12');
  expect(button('Start date: Sun, 12 Feb 2096')).toBeOnTheScreen();
});

test('only Android has the wheel, which picks an open day and shows why a closed one is not', async () => {
  const hasWheel = screen.queryByRole('button', { name: 'Go to a date' }) !== null;
  expect(hasWheel).toBe(Platform.OS === 'android');
  if (!hasWheel) return;

  async function spinTo(day: string) {
    await fireEvent.press(button('Go to a date'));
    // Half past midnight, when the day in UTC is still yesterday for all of Indonesia.
    await fireEvent(screen.getByTestId('native-date-picker'), 'confirm', new Date(`${day}T00:30`));
  }
  await spinTo('2096-02-06');
  expect(screen.getByText('Closed 6–11 Feb 2096: Idul Fitri')).toBeOnTheScreen();
  await spinTo('2096-02-13');
  expect(button('Start date: Mon, 13 Feb 2096')).toBeOnTheScreen();
});
