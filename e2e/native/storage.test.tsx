import { screen } from '@testing-library/react-native';
import { closeApp, openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { describeJob, masonTile, say, seeHome, skipMaterials } from './support/steps';
import { cacheKey, savedQueries, storedText } from './support/stored';
import { field, openTab, press, see, seeIn, seeNo, type, until } from './support/user';

const firm = openFirm();

test('the cache keeps one page of a list and the latest 40 orders', async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her);
  await openAppAs(her, 'orders');
  await until(() => expect(savedQueries(her, 'getBooking')).toHaveLength(1));
  await closeApp();

  // As after years of use: 100 old orders, and a list scrolled to its third page.
  const cache = JSON.parse(phone.storage.entries.get(cacheKey(her))!);
  const detail = savedQueries(her, 'getBooking')[0]!;
  const list = savedQueries(her, 'listBookings')[0]!;
  const emptyPage = { items: [], nextCursor: null };
  const queryOf = (queryKey: unknown[], state: object) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state,
  });
  for (let age = 1; age <= 100; age++) {
    const state = { ...detail.state, dataUpdatedAt: detail.state.dataUpdatedAt - age };
    cache.state.push(queryOf(['getBooking', { params: { id: `old-${age}` } }], state));
  }
  const data = { pages: [emptyPage, emptyPage, emptyPage], pageParams: [null, 'a', 'b'] };
  cache.state.push(queryOf(['listBookings', { query: { q: 'x' } }], { ...list.state, data }));
  phone.storage.entries.set(cacheKey(her), JSON.stringify(cache));

  await openApp('orders');
  await until(() => expect(savedQueries(her, 'getBooking')).toHaveLength(40));
  expect(storedText()).toContain(order.id);
  expect(storedText()).toContain('old-39');
  expect(storedText()).not.toContain('old-40');
  const pageCounts = savedQueries(her, 'listBookings').map(({ state }) => state.data.pages?.length);
  expect(pageCounts.length).toBeGreaterThan(1);
  expect(new Set(pageCounts)).toEqual(new Set([1]));
});

test.each([
  ["another version's", (cache: string) => cache.replace(/"version":\d+/, '"version":1')],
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
