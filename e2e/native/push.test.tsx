import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ApiUser } from '../support/apiUser';
import { closeApp, openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { offlineBanner, say, seeHome, seeSignIn, signIn, signOut } from './support/steps';
import { button, openTab, press, see, seeIn, seeLabel, seeNo, until } from './support/user';

const firm = openFirm({ pushes: true });
const banner = () => screen.queryByTestId('notification-banner');

/** Waits until the server holds the phone's token for this session, and gives the token. */
async function registration(user: ApiUser): Promise<string> {
  await until(async () => expect((await user.call('getMe')).pushToken).toBe(phone.push.token));
  return phone.push.token;
}

function pushTo(token: string, words: string | RegExp) {
  return until(() => {
    const push = firm
      .pushesTo(token)
      .find(({ notification: { title, body } }) => `${title} ${body}`.match(words));
    if (!push) throw new Error(`No push says ${words}`);
    return push;
  });
}

/** Pushes go out in turn, so once a later one has arrived an earlier one would have too. */
async function laterPushArrives(): Promise<void> {
  const witness = await firm.newCustomer();
  const pushToken = `witness-${witness.user.id}`;
  await witness.call('updateMe', { body: { pushToken } });
  await firm.order(witness);
  await pushTo(pushToken, 'Order received');
  await firm.order(witness, 'confirmed');
  await pushTo(pushToken, 'Order confirmed');
}

async function customerWithPushes() {
  const her = await firm.newCustomer();
  await openAppAs(her);
  await seeHome();
  return { her, token: await registration(her) };
}

test('acceptance 5: the operator assigns 1 worker and confirms; the customer gets a push, and sees it confirmed', async () => {
  const { her, token } = await customerWithPushes();
  const order = await firm.order(her);

  phone.push.token = 'the-operators-phone';
  await openAppAs(firm.operator);
  await press(new RegExp(order.code));
  await press('Assign and confirm');
  await see('2 of 2 chosen');
  await fireEvent.press(screen.getAllByRole('checkbox', { checked: true })[0]!);
  await see('1 of 2 chosen');
  await press('Confirm booking');
  await see(`${order.code}: confirmed`);

  const push = await pushTo(token, 'Order confirmed');
  const [stored] = (await her.call('listNotifications')).items;
  expect(push).toMatchObject({
    token,
    notification: { title: 'Order confirmed', body: expect.stringContaining(order.code) },
    data: { notificationId: stored!.id, bookingId: order.id },
    android: { priority: 'high', notification: { channel_id: 'renovasi' } },
  });

  phone.push.token = token;
  phone.push.tapToLaunch(push);
  await openAppAs(her);
  await seeIn('next-step', 'Confirmed');
  await see('1 of 2 assigned');
  await press('Back');
  await seeHome();
});

describe('registration', () => {
  test('it asks after sign-in and not before, and follows a refreshed token', async () => {
    const her = await firm.newCustomer();
    await openApp();
    await seeSignIn();
    expect(phone.push.timesAsked).toBe(0);

    await openAppAs(her);
    await registration(her);
    expect(phone.push.timesAsked).toBe(1);

    const token = phone.push.refreshToken();
    await registration(her);
    await firm.order(her);
    await pushTo(token, 'Order received');
  });

  test('a token that changes offline is registered on reconnecting', async () => {
    const { her } = await customerWithPushes();
    phone.network.goOffline();
    await see(offlineBanner);
    const token = phone.push.refreshToken();
    phone.network.goOnline();
    expect(await registration(her)).toBe(token);
  });

  test('Android asks from version 13 on, and iOS always', async () => {
    phone.system.androidApiLevel = 32;
    await customerWithPushes();
    expect(phone.push.timesAsked).toBe(Platform.OS === 'ios' ? 1 : 0);
  });

  test.each([
    ['a denial', { permission: 'denied' }],
    ['a failing token call', { reachesFirebase: false }],
    ['a build without Firebase files', { hasFirebaseFiles: false }],
  ])('%s changes nothing else', async (_, trouble) => {
    Object.assign(phone.push, trouble);
    const her = await firm.newCustomer();
    const order = await firm.order(her);
    await openAppAs(her, `orders/${order.id}`);
    await seeIn('next-step', 'Submitted');
    await firm.confirm(order);
    await seeIn('next-step', 'Confirmed');
    expect((await her.call('getMe')).pushToken).toBeNull();

    await press('Back');
    await signOut();
    await signIn(her.user.phone);
    await seeHome();
  });

  test('the Profile toggle stops pushes on the server, and starts them again', async () => {
    const { her, token } = await customerWithPushes();
    const isEnabled = async () => (await her.call('getMe')).notificationsEnabled;
    await openTab('Profile');
    await press(/^Push notifications/, 'switch');
    await until(async () => expect(await isEnabled()).toBe(false));
    const order = await firm.order(her);
    await laterPushArrives();
    expect(firm.pushesTo(token)).toEqual([]);

    await openApp('profile');
    await until(() => expect(button(/^Push notifications/, 'switch')).not.toBeChecked());
    await press(/^Push notifications/, 'switch');
    await until(async () => expect(await isEnabled()).toBe(true));
    await firm.confirm(order);
    await pushTo(token, 'Order confirmed');
  });
});

describe('with the app open', () => {
  test('a push shows a banner, which opens the order', async () => {
    const { her, token } = await customerWithPushes();
    phone.network.loseSockets();
    const order = await firm.order(her);
    phone.push.receive(await pushTo(token, 'Order received'));
    await seeIn('notification-banner', 'Order received');
    await press(/^Order received/);
    await see(`Order ${order.code}`);
    expect(banner()).toBeNull();
  });

  test('a message shows no banner in its chat, and elsewhere one for socket and push together', async () => {
    const her = await firm.newCustomer();
    const id = await firm.chatWith(her);
    await openAppAs(her, `chats/${id}`);
    const token = await registration(her);
    await say('Hello');
    await seeLabel('Sent');
    await firm.say(firm.consultant, id, 'Good morning');
    const inChat = await pushTo(token, 'Good morning');
    await act(() => phone.push.receive(inChat));
    await see('Good morning');
    expect(banner()).toBeNull();

    await press('Back');
    await firm.say(firm.consultant, id, 'How long is the wall?');
    await seeIn('notification-banner', 'How long is the wall?');
    await press('Dismiss');
    const atHome = await pushTo(token, 'How long');
    await act(() => phone.push.receive(atHome));
    expect(banner()).toBeNull();
  });

  test('a tap on a push opens its chat or order, and is not repeated at the next start', async () => {
    const { her, token } = await customerWithPushes();
    phone.system.moveAppTo('background');
    phone.network.loseSockets();
    const order = await firm.order(her);
    await firm.say(firm.consultant, await firm.chatWith(her), 'Good morning');
    const pushes = [await pushTo(token, 'Good morning'), await pushTo(token, 'Order received')];

    phone.network.regainServer();
    phone.system.moveAppTo('active');
    phone.push.tap(pushes[0]!);
    await seeIn('message', 'Good morning');
    phone.push.tap(pushes[1]!);
    await see(`Order ${order.code}`);

    await openApp();
    await openTab('Orders');
    await seeIn('order-card', order.code);
  });

  test('the list marks what is new until it has been seen, and opens the order', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her, 'confirmed');
    await openAppAs(her);
    await press(/^Notifications/);
    await see('Order received');
    await see('New');
    await press(/^Order confirmed/);
    await see(`Order ${order.code}`);

    await press('Back');
    await see('Order received');
    await seeNo('New');
  });
});

describe('after a sign-out with no signal', () => {
  async function signedOutOffline() {
    const { her, token } = await customerWithPushes();
    const order = await firm.order(her);
    await pushTo(token, 'Order received');
    phone.network.goOffline();
    phone.push.reachesFirebase = false;
    await signOut();
    await closeApp();
    // As on a full phone, so the server never hears of the sign-out.
    phone.storage.entries.delete('signOuts');
    phone.network.goOnline();
    await openApp();
    await seeSignIn();
    return { her, token, order };
  }

  test("the next user registers the same token, and the last user's order pushes nothing to it", async () => {
    const { her, token, order } = await signedOutOffline();
    const next = await firm.newCustomer();
    await signIn(next.user.phone);
    await seeHome();
    phone.push.reachesFirebase = true;
    await openApp();
    await until(async () => expect((await her.call('getMe')).pushToken).toBeNull());
    expect(phone.push.token).toBe(token);

    await firm.confirm(order);
    await laterPushArrives();
    const his = await firm.order(next);
    await pushTo(token, his.code);
    expect(firm.pushesTo(token).map(({ data }) => data.bookingId)).toEqual([order.id, his.id]);
  });

  test('the token is deleted even if the next user wants no pushes', async () => {
    const { token } = await signedOutOffline();
    const next = await firm.newCustomer();
    await next.call('updateMe', { body: { notificationsEnabled: false } });
    phone.push.reachesFirebase = true;
    await signIn(next.user.phone);
    await seeHome();
    expect(phone.push.token).not.toBe(token);
  });
});
