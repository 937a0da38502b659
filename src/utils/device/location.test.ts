import { Platform } from 'react-native';
import { phone } from '../../../e2e/native/support/phone';
import { currentPosition } from './location';

test.each(['granted', 'indoors'] as const)('the position is found when %s', async (state) => {
  phone.location.state = state;
  phone.location.position = { lat: -6.9175, lng: 107.6191 };
  expect(await currentPosition()).toEqual({
    status: 'found',
    position: { lat: -6.9175, lng: 107.6191 },
  });
});

test.each([
  ['denied', 'denied'],
  ['switchedOff', 'unavailable'],
  ['timeout', 'unavailable'],
] as const)('%s is reported as %s', async (state, status) => {
  phone.location.state = state;
  expect(await currentPosition()).toEqual({ status });
});

test('an approximate position is called so, and Android asks for it once', async () => {
  phone.location.state = 'approximate';
  const { position } = phone.location;
  expect(await currentPosition()).toEqual({ status: 'approximate', position });
  expect(phone.location.timesAsked).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a phone that finds no signal is given up on in 16 seconds', async () => {
  jest.useFakeTimers();
  phone.location.state = 'silent';
  const onResult = jest.fn();
  void currentPosition().then(onResult);
  await jest.advanceTimersByTimeAsync(16_000);
  jest.useRealTimers();
  expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
});
