import { screen } from '@testing-library/react-native';
import { closeApp, openApp, openAppAs, storedText } from './support/app';
import { openFirm, type Customer } from './support/firm';
import { images } from './support/images';
import { phone } from './support/phone';
import {
  describeJob,
  masonTile,
  needsConnection,
  offlineBanner,
  say,
  seeHome,
  skipMaterials,
} from './support/steps';
import { button, field, openTab, press, see, seeIn, seeNo, type, until } from './support/user';

const firm = openFirm();
const cacheKey = ({ user }: Customer) => `user:${user.id}:queries`;
const callsLike = (line: RegExp) => phone.network.calls.filter((call) => line.test(call.line));
const submitCall = /^PATCH \/bookings\//;

function savedQueries(customer: Customer, name: string): { state: { data: unknown } }[] {
  const { queries } = JSON.parse(phone.storage.entries.get(cacheKey(customer)) ?? '{}');
  return queries.filter(({ queryKey }: { queryKey: string[] }) => queryKey[0] === name);
}

async function atReview() {
  const her = await firm.newCustomer();
  await openAppAs(her);
  await describeJob();
  await skipMaterials();
  await until(() => expect(button('Submit order')).toBeEnabled());
  return her;
}

describe('with no network', () => {
  test('orders, their details and chats open after a restart, under the banner', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her, 'confirmed');
    const chatId = await firm.chatWith(her, 'A garden wall');
    await firm.say(firm.consultant, chatId, 'How long is it?');
    await openAppAs(her, 'orders');
    await seeIn('order-card', order.code);
    await openTab('Consult');
    await press(/A garden wall/);
    await seeIn('message', 'How long is it?');
    await until(() => {
      expect(savedQueries(her, 'getBooking')).toHaveLength(1);
      expect(savedQueries(her, 'getConsultation')).toHaveLength(1);
      expect(storedText()).toMatch(new RegExp(`chat\\.${chatId}\\n.*How long is it`));
    });

    await closeApp();
    phone.network.goOffline();
    await openApp();
    await see(offlineBanner);
    await openTab('Orders');
    await press(new RegExp(order.code));
    await seeIn('next-step', 'Transfer Rp945,000');
    await seeIn('workers', order.workers[0]!.name);
    await see(offlineBanner);
    await see(needsConnection);
    expect(button('Upload proof of payment')).toBeDisabled();

    await press('Back');
    await openTab('Consult');
    await press(/A garden wall/);
    await seeIn('message', 'How long is it?');
    await see(offlineBanner);
  });

  test('saved orders show while a weak signal still holds the request', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her);
    await openAppAs(her, 'orders');
    await until(() => expect(savedQueries(her, 'listBookings')).not.toEqual([]));

    await closeApp();
    phone.network.stall();
    await openApp('orders');
    await seeIn('order-card', order.code);
  });

  test('Submit and Add photo are disabled with the reason, and nothing fires on reconnecting', async () => {
    const her = await atReview();
    phone.network.goOffline();
    await see(needsConnection);
    expect(button('Submit order')).toBeDisabled();
    await press('Edit the job');
    await until(() => expect(button('Add photo')).toBeDisabled());
    await see(needsConnection);
    await skipMaterials();

    phone.network.goOnline();
    await until(() => expect(button('Submit order')).toBeEnabled());
    expect(callsLike(submitCall)).toEqual([]);
    expect((await her.call('listBookings')).items).toEqual([]);
  });

  test('a submit that fails on a weak signal is not sent later', async () => {
    const her = await atReview();
    const submit = phone.network.hold('request', submitCall);
    await press('Submit order');
    await until(() => expect(submit.isHolding).toBe(true));
    phone.network.loseServer();
    await see(offlineBanner);

    phone.network.regainServer();
    await until(() => expect(button('Submit order')).toBeEnabled());
    await until(() => expect(storedText()).toContain('"workerCount":2'));
    await openApp();
    await see('Unfinished order');
    await openTab('Orders');
    await see('Book your first job');
    expect(callsLike(submitCall)).toHaveLength(1);
    expect((await her.call('listBookings')).items).toEqual([]);
  });

  test('a proof that fails to upload stays on screen, and goes only when sent again', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her, 'confirmed');
    await openAppAs(her, `orders/${order.id}`);
    phone.photos.choose(await images.small());
    await press('Upload proof of payment');
    await press('Choose from library');
    const upload = phone.network.hold('request', /^POST \/uploads/);
    await press('Send proof');
    await until(() => expect(upload.isHolding).toBe(true));
    phone.network.goOffline();
    await see('No connection. Check your signal and try again.');
    expect(button('Send proof')).toBeDisabled();

    phone.network.goOnline();
    await until(() => expect(button('Send proof')).toBeEnabled());
    expect(callsLike(/^POST \/uploads/)).toHaveLength(1);
    await press('Send proof');
    await seeIn('next-step', 'We are checking your proof');
    expect((await firm.read(order)).payments).toHaveLength(1);
  });
});

describe('a lost reply to a submit', () => {
  async function loseReply() {
    const her = await atReview();
    const reply = phone.network.hold('reply', submitCall);
    await press('Submit order');
    await until(() => expect(reply.isHolding).toBe(true));
    phone.network.goOffline();
    await see(offlineBanner);
    await closeApp();
    return her;
  }

  test('after a restart and a retry there is one booking, and Review opens it', async () => {
    const her = await loseReply();
    await openApp('book/review');
    await see(needsConnection);
    phone.network.goOnline();

    await seeIn('next-step', 'Submitted');
    const { items } = await her.call('listBookings');
    expect(items).toHaveLength(1);
    await see(`Order ${items[0]!.code}`);
  });

  test('Home shows the order, and no longer offers the draft', async () => {
    const her = await loseReply();
    phone.network.goOnline();
    await openApp();
    await see('Active orders');
    await seeNo('Unfinished order');
    expect((await her.call('listBookings')).items).toHaveLength(1);
  });
});

describe('trouble on the way', () => {
  async function atOrder() {
    const her = await firm.newCustomer();
    const order = await firm.order(her);
    await openAppAs(her, `orders/${order.id}`);
    await seeIn('next-step', 'Submitted');
    phone.network.loseSockets();
    return order;
  }

  function returnToApp(): void {
    phone.system.moveAppTo('background');
    phone.system.moveAppTo('active');
  }

  test('a 5xx shows the banner over the saved data, and the app recovers by itself', async () => {
    const order = await atOrder();
    phone.network.failWith(503);
    returnToApp();
    await see(offlineBanner);
    await firm.confirm(order);
    await seeIn('next-step', 'Submitted');

    phone.network.regainServer();
    await seeIn('next-step', 'Confirmed');
    await seeNo(offlineBanner);
  });

  test('so does a timeout', async () => {
    const order = await atOrder();
    phone.network.stall();
    const before = callsLike(/^GET \/bookings\//).length;
    returnToApp();
    await until(() => expect(callsLike(/^GET \/bookings\//).length).toBeGreaterThan(before));
    phone.clock.skip(15_000);
    await see(offlineBanner);
    await firm.confirm(order);

    phone.network.regainServer();
    await seeIn('next-step', 'Confirmed');
    await seeNo(offlineBanner);
  });

  test('a phone that wrongly reports no network is online once the server answers', async () => {
    await atOrder();
    phone.network.regainServer();
    phone.network.report(false);
    returnToApp();
    await until(() => expect(callsLike(/health/)).not.toEqual([]));
    await press('Cancel order');
    await until(() => expect(button('Cancel order')).toBeEnabled());
  });
});

describe("the phone's storage", () => {
  test('the cache keeps one page of a list and the latest 40 orders', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her);
    await openAppAs(her, 'orders');
    await until(() => expect(savedQueries(her, 'getBooking')).toHaveLength(1));
    await closeApp();

    // As after years of use: 100 old orders, and a list scrolled to its third page.
    const cache = JSON.parse(phone.storage.entries.get(cacheKey(her))!);
    const find = (name: string) =>
      cache.queries.find(({ queryKey }: { queryKey: string[] }) => queryKey[0] === name);
    const [detail, list] = [find('getBooking'), find('listBookings')];
    const emptyPage = { items: [], nextCursor: null };
    const queryOf = (queryKey: unknown[], state: object) => ({
      queryKey,
      queryHash: JSON.stringify(queryKey),
      state,
    });
    for (let age = 1; age <= 100; age++) {
      const state = { ...detail.state, dataUpdatedAt: detail.state.dataUpdatedAt - age };
      cache.queries.push(queryOf(['getBooking', { params: { id: `old-${age}` } }], state));
    }
    const data = { pages: [emptyPage, emptyPage, emptyPage], pageParams: [null, 'a', 'b'] };
    cache.queries.push(queryOf(['listBookings', { query: { q: 'x' } }], { ...list.state, data }));
    phone.storage.entries.set(cacheKey(her), JSON.stringify(cache));

    await openApp('orders');
    await until(() => expect(savedQueries(her, 'getBooking')).toHaveLength(40));
    expect(storedText()).toContain(order.id);
    expect(storedText()).toContain('old-39');
    expect(storedText()).not.toContain('old-40');
    const onePage = { state: { data: { pages: [expect.anything()] } } };
    expect(savedQueries(her, 'listBookings')).toMatchObject([onePage, onePage]);
  });

  test.each([
    [
      "another version's",
      (cache: string) => cache.replace(/"formatVersion":\d+/, '"formatVersion":0'),
    ],
    ['a corrupt', (cache: string) => cache.slice(0, cache.length / 2)],
  ])('%s cache is discarded, while the draft and the outbox stay', async (_, damage) => {
    const her = await firm.newCustomer();
    const order = await firm.order(her);
    const chatId = await firm.chatWith(her);
    await openAppAs(her);
    await press(masonTile);
    await type('Job description', 'A leaning wall');
    phone.system.openLink(`renovasi://chats/${chatId}`);
    await until(() => field('Message'));
    await until(() => expect(storedText()).toContain(order.code));
    phone.network.goOffline();
    await say('Still there?');
    await see('Pending');
    await closeApp();
    phone.storage.entries.set(cacheKey(her), damage(phone.storage.entries.get(cacheKey(her))!));

    await openApp('orders');
    await see('No connection. Check your signal and try again.');
    expect(screen.queryByText(order.code)).toBeNull();
    phone.network.goOnline();
    await seeIn('order-card', order.code);
    await until(async () => expect(await firm.textsIn(chatId)).toEqual(['Still there?']));
    await openTab('Home');
    await press('Continue order');
    await until(() => expect(field('Job description')).toHaveDisplayValue('A leaning wall'));
  });

  test('a full phone loses nothing that is on screen', async () => {
    const her = await firm.newCustomer();
    const chatId = await firm.chatWith(her);
    await openAppAs(her);
    await seeHome();
    phone.storage.isFull = true;
    await describeJob();
    await type('Job description', 'A leaning wall');

    phone.system.openLink(`renovasi://chats/${chatId}`);
    await until(() => field('Message'));
    phone.network.goOffline();
    await say('Still there?');
    await see('Pending');
    phone.network.goOnline();
    await seeNo('Pending');
    expect(await firm.textsIn(chatId)).toEqual(['Still there?']);

    await press('Back');
    await skipMaterials();
    await press('Submit order');
    await seeIn('next-step', 'Submitted');
    await see('A leaning wall');
  });
});
