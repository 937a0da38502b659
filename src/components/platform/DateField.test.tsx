import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { pickDay } from '../../../e2e/native/support/gestures';
import { ThemeProvider } from '../theme';
import { DateField } from './DateField';
import type * as Calendar from './DatePicker';

function StartDate() {
  const [day, setDay] = useState<string | null>(null);
  return (
    <DateField label="Start date" value={day} min="2097-03-10" max="2098-03-09" onChange={setDay} />
  );
}

const open = () => fireEvent.press(screen.getByRole('button', { name: /^Start date/ }));

test('the day picked is the day shown', async () => {
  await render(<StartDate />, { wrapper: ThemeProvider });
  await open();
  await pickDay('2098-01-01');
  expect(screen.getByRole('button', { name: 'Start date: Wed, 1 Jan 2098' })).toBeOnTheScreen();
});

test('backing out changes nothing', async () => {
  await render(<StartDate />, { wrapper: ThemeProvider });
  await open();
  await (Platform.OS === 'android'
    ? fireEvent(screen.getByTestId('native-date-picker'), 'cancel')
    : fireEvent.press(screen.getByRole('button', { name: 'Close' })));
  expect(screen.getByRole('button', { name: 'Start date: Choose a date' })).toBeOnTheScreen();
  expect(screen.queryByTestId(/native-date-picker|next-month/)).toBeNull();
});

test('the calendar offers only the allowed days', async () => {
  const { DatePicker } = jest.requireActual<typeof Calendar>('./DatePicker.tsx');
  const range = { initial: '2028-01-30', min: '2028-01-30', max: '2028-02-28' };
  await render(
    <DatePicker
      title="Start date"
      value={null}
      {...range}
      onPick={() => {}}
      onDismiss={() => {}}
    />,
    { wrapper: ThemeProvider },
  );
  const button = (name: string) => screen.getByRole('button', { name });
  expect(button('Previous month')).toBeDisabled();
  expect(button('Sat, 29 Jan 2028')).toBeDisabled();
  expect(button('Sun, 30 Jan 2028')).toBeEnabled();

  await fireEvent.press(button('Next month'));
  expect(screen.getByText('February 2028')).toBeOnTheScreen();
  expect(button('Mon, 28 Feb 2028')).toBeEnabled();
  expect(button('Tue, 29 Feb 2028')).toBeDisabled();
  expect(button('Next month')).toBeDisabled();
});
