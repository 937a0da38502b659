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
