import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '../../../e2e/native/support/phone';
import { push } from './push';

const confirmed = {
  data: { notificationId: 'n1', bookingId: 'b1' },
  notification: { title: 'Confirmed', body: 'Please pay' },
};
const message = { ...confirmed.data, ...confirmed.notification };

test('the user is asked, and a yes gives the token', async () => {
  expect(await push.requestToken()).toBe(phone.push.token);
  expect(phone.push.timesAsked).toBe(1);
});

test('a no gives no token', async () => {
  phone.push.permission = 'denied';
  expect(await push.requestToken()).toBeNull();
});

test('only Android before 13 gives a token without asking', async () => {
  phone.system.androidApiLevel = 32;
  expect(await push.requestToken()).toBe(phone.push.token);
  expect(phone.push.timesAsked).toBe(Platform.OS === 'android' ? 0 : 1);
});

test('a phone that cannot reach Firebase just has no token', async () => {
  phone.push.reachesFirebase = false;
  expect(await push.requestToken()).toBeNull();
  await expect(push.deleteToken()).resolves.toBeUndefined();
});

test('a build without Firebase files asks nothing and does nothing', async () => {
  phone.push.hasFirebaseFiles = false;
  const listener = jest.fn();
  push.handleInBackground();
  for (const subscribe of [push.onMessage, push.onTap, push.onTokenRefresh]) subscribe(listener)();
  await push.deleteToken();
  expect(await push.requestToken()).toBeNull();
  expect(push.isAvailable()).toBe(false);
  expect(phone.push).toMatchObject({ timesAsked: 0, handlesBackground: false });
  expect(listener).not.toHaveBeenCalled();
});

test('a deleted token is not handed out again', async () => {
  const first = await push.requestToken();
  await push.deleteToken();
  expect(await push.requestToken()).not.toBe(first);
});

test('new tokens are reported until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = push.onTokenRefresh(listener);
  const token = phone.push.refreshToken();
  unsubscribe();
  phone.push.refreshToken();
  expect(listener.mock.calls).toEqual([[token]]);
});

test("an open app hears its server's pushes, and no others", () => {
  const listener = jest.fn();
  push.onMessage(listener);
  phone.push.receive({ notification: { title: 'Test', body: 'From the console' } });
  phone.push.receive(confirmed);
  expect(listener.mock.calls).toEqual([[message]]);
});

test('a tap is reported from a cold start and from the background', async () => {
  const listener = jest.fn();
  phone.push.tapToLaunch(confirmed);
  push.onTap(listener);
  await waitFor(() => expect(listener.mock.calls).toEqual([[message]]));
  phone.push.tap({ data: { notificationId: 'n2', consultationId: 'c1' } });
  expect(listener).toHaveBeenLastCalledWith({ notificationId: 'n2', consultationId: 'c1' });
});

test('a tap is not replayed to whoever signs in next', async () => {
  const unsubscribe = push.onTap(() => {});
  phone.push.tap(confirmed);
  unsubscribe();
  const next = jest.fn();
  push.onTap(next);
  await new Promise(setImmediate);
  expect(next).not.toHaveBeenCalled();
});

test('pushes have a handler in the background', () => {
  push.handleInBackground();
  expect(phone.push.handlesBackground).toBe(true);
});
