import NetInfo from '@react-native-community/netinfo';
import { phone } from '../../../e2e/native/support/phone';
import { watchConnection } from './network';

test('each change is reported once, and unknown is not offline', () => {
  const listener = jest.fn();
  phone.network.report(null);
  const unsubscribe = watchConnection(listener);
  for (const connected of [true, false, false, true]) phone.network.report(connected);
  unsubscribe();
  phone.network.report(false);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test("NetInfo's probe of an outside host is switched off", () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? [];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
