import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Stepper, Text } from '.';

function Harness({ quantity }: { quantity?: boolean }) {
  const [value, setValue] = useState(1);
  const [valid, setValid] = useState(true);
  return (
    <>
      <Stepper
        label="Amount"
        quantity={quantity}
        max={quantity ? undefined : 20}
        value={value}
        onChange={setValue}
        onValidChange={setValid}
      />
      <Text testID="result">{valid ? value : 'waiting'}</Text>
    </>
  );
}

const input = () => screen.getByLabelText('Amount');
const result = () => screen.getByTestId('result');
const button = (name: string) => screen.getByRole('button', { name });

test('the buttons stop at the limits', async () => {
  await render(<Harness />);
  expect(button('Decrease Amount')).toBeDisabled();
  await fireEvent.changeText(input(), '19');
  await fireEvent.press(button('Increase Amount'));
  expect(input()).toHaveDisplayValue('20');
  expect(button('Increase Amount')).toBeDisabled();
});

test.each([
  ['2,5', '2.5'],
  ['1.000', '1000'],
])('the quantity %s is %s', async (typed, value) => {
  await render(<Harness quantity />);
  await fireEvent.changeText(input(), typed);
  expect(result()).toHaveTextContent(value);
});

test.each([
  ['21', false, 'Enter at most 20.'],
  ['2,5', false, 'Enter a whole number.'],
  ['0,125', true, 'Use at most two decimals.'],
])(
  '%s stays in the field with its reason until it is corrected',
  async (typed, quantity, reason) => {
    await render(<Harness quantity={quantity} />);
    await fireEvent.changeText(input(), typed);
    await fireEvent(input(), 'blur');
    expect(input()).toHaveDisplayValue(typed);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(result()).toHaveTextContent('waiting');

    await fireEvent.changeText(input(), '3');
    expect(result()).toHaveTextContent('3');
  },
);

test('a reading past the limit is refused like any other', async () => {
  await render(<Harness quantity />);
  await fireEvent.changeText(input(), '12.500');
  await fireEvent.press(button('12500'));
  expect(screen.getByText('Enter at most 10,000.')).toBeOnTheScreen();
  expect(result()).toHaveTextContent('waiting');
});

test('a cleared quantity becomes none only once the field is left', async () => {
  await render(<Harness quantity />);
  await fireEvent.changeText(input(), '');
  expect(result()).toHaveTextContent('waiting');
  await fireEvent(input(), 'blur');
  expect(result()).toHaveTextContent('0');
});
