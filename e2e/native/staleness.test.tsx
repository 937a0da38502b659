import { addDays, dateIn, midnightOf, timeZones } from '#contract';
import { closeApp, openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { masonTile, offlineBanner } from './support/steps';
import { savedQueries, storedText } from './support/stored';
import { button, press, see, seeIn, seeNo, until } from './support/user';

const startsAt = new Date().toISOString();
const firm = openFirm({ startsAt });

const seeBell = (unread: number) =>
  until(() => button(unread ? `Notifications, ${unread} new` : 'Notifications'));
const seeOnTab = (name: string, count: string) =>
  until(() => expect(button(name, 'tab')).toHaveTextContent(new RegExp(`^\\D*${count}${name}$`)));

/** The first connection refreshes everything, so only what changes after it proves an event. */
async function socketConnects(): Promise<void> {
  await until(() => expect(phone.network.calls.map(({ line }) => line)).toContain('GET /me'));
}

test('an open order follows the bank account and the support number', async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'confirmed');
  await openAppAs(her, `orders/${order.id}`);
  await see(order.paymentInstructions!.holder);
  await socketConnects();

  const bankAccount = { bank: 'Mandiri', holder: 'PT Rekening Baru', number: '1370012345678' };
  await firm.operator.call('updateSettings', { body: { bankAccount } });
  await see(bankAccount.holder);
  await seeNo(order.paymentInstructions!.holder);
  await seeIn('notification-banner', order.code);

  await press('Contact support');
  await firm.operator.call('updateSettings', { body: { supportPhone: '+6281277778888' } });
  await see(/7777.8888/);
});

test('Home follows rates, withdrawn trades and the opening of bookings', async () => {
  const { items: trades } = await firm.operator.call('listTrades', { query: { limit: 200 } });
  const mason = trades.find(({ nameEn }) => nameEn === 'Mason')!;
  const change = ({ id }: typeof mason, body: object) =>
    firm.operator.call('updateTrade', { params: { id }, body });
  await openAppAs(await firm.newCustomer());
  await until(() => button(masonTile));
  await socketConnects();

  await change(mason, { dayRateIdr: 171_000 });
  await see('Rp171,000');
  await change(mason, { active: false, dayRateIdr: mason.dayRateIdr });
  await seeNo('Mason');
  for (const trade of trades) await change(trade, { active: false });
  await see('Booking opens soon');
  for (const trade of trades) await change(trade, { active: true });
  await until(() => button(masonTile));
});

test('the bell and Consult count past a page, and fall as things are read on any device', async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'confirmed');
  const chatIds = [await firm.chatWith(her, 'A roof'), await firm.chatWith(her, 'A floor')];
  await her.call('markNotificationsRead');
  await firm.sendProof(her, order);
  await firm.verify(order);
  const ofOrder = (await her.call('getBadges')).unreadNotifications;
  expect(ofOrder).toBeGreaterThan(0);
  for (let count = 0; count < 22; count++) await firm.say(firm.consultant, chatIds[0]!, 'Hello?');
  await firm.say(firm.consultant, chatIds[1]!, 'Tiles?');

  await openAppAs(her);
  await seeBell(23 + ofOrder);
  await seeOnTab('Consult', '23');

  await press(/^Notifications/);
  await press(/Tiles\?/);
  await seeIn('message', 'Tiles?');
  await press('Back');
  await press('Back');
  await seeBell(22 + ofOrder);
  await seeOnTab('Consult', '22');

  await press(/Waiting for the start date/);
  await see(`Order ${order.code}`);
  await press('Back');
  await seeBell(22);

  const params = { id: chatIds[0]! };
  const { lastSeq } = await her.call('getConsultation', { params });
  await her.call('markChatRead', { params, body: { seq: lastSeq } });
  await seeBell(0);
  await seeOnTab('Consult', '');
});

test('a notice that opens nothing is read by a tap, and the rest by one button', async () => {
  await firm.operator.call('markNotificationsRead');
  for (const number of ['11111', '22222', '33333']) {
    const bankAccount = { bank: 'BCA', holder: 'PT Contoh', number };
    await firm.operator.call('updateSettings', { body: { bankAccount } });
  }
  await openAppAs(firm.operator, 'notifications');
  await press(/22222/);
  await press('Back');
  await seeBell(2);
  await press(/^Notifications/);
  await press('Mark all as read');
  await seeNo('New');
  await press('Back');
  await seeBell(0);
});

test('Queue counts past a page, and falls when a chat is claimed elsewhere', async () => {
  const queued = async () =>
    (await firm.consultant.call('listConsultations', { query: { scope: 'queue', limit: 200 } }))
      .items;
  for (let customers = 0; customers < 7; customers++) {
    const her = await firm.newCustomer();
    for (const topic of ['Roof', 'Wall', 'Floor']) {
      await her.call('createConsultation', { body: { topic } });
    }
  }
  const waiting = await queued();
  await openAppAs(firm.consultant);
  await seeOnTab('Queue', String(waiting.length));
  await socketConnects();

  const params = { id: waiting[0]!.id };
  await firm.consultant.call('actOnConsultation', { params, body: { action: 'claim' } });
  await seeOnTab('Queue', String(waiting.length - 1));
});

test('Delete account opens up once the order in its way is cancelled', async () => {
  const her = await firm.newCustomer();
  const { id } = await firm.order(her, 'paid');
  await openAppAs(her, 'delete-account');
  await see('You still have active orders');
  await socketConnects();

  const body = { action: 'cancel', reason: 'No crew' } as const;
  await firm.operator.call('actOnBooking', { params: { id }, body });
  await see('Where should a refund go?');
  await seeNo('You still have active orders');
});

test.each(['open', 'closed'])(
  "a deleted customer leaves an operator's phone whose app was %s",
  async (appWas) => {
    const her = await firm.newCustomer({ name: 'Wulan Hilang' });
    const stays = await firm.order(await firm.newCustomer());
    const { id, code } = await firm.order(her);
    await openAppAs(firm.operator, `orders/${stays.id}`);
    await see(new RegExp(stays.code));
    phone.system.openLink(`renovasi://orders/${id}`);
    await until(() =>
      expect(JSON.stringify(savedQueries(firm.operator, 'getBooking'))).toContain(code),
    );
    phone.system.openLink('renovasi://profile');
    await see('Sign out');
    expect(storedText()).toContain('Wulan Hilang');

    if (appWas === 'closed') await closeApp();
    await her.call('deleteMe');
    if (appWas === 'closed') await openApp('profile');
    await until(() =>
      expect(storedText()).not.toMatch(new RegExp(`Wulan|${her.user.phone.slice(1)}`)),
    );
    expect(JSON.stringify(savedQueries(firm.operator, 'getBooking'))).toContain(stays.code);
  },
);

describe('as the days go by', () => {
  let daysGone = 0;
  const today = () => addDays(dateIn('Asia/Jakarta', Date.parse(startsAt)), daysGone);

  async function paidOrderFor(startDate: string, name: string) {
    const order = await firm.order(await firm.newCustomer({ name }), 'paid');
    await firm.move(order, startDate);
    return order;
  }

  test("today's booking on the board opens with no network, though it was never opened", async () => {
    const order = await paidOrderFor(today(), 'Tari Hari Ini');
    await openAppAs(firm.operator, '?filter=startsToday');
    await until(() => {
      expect(JSON.stringify(savedQueries(firm.operator, 'getBooking'))).toContain(order.code);
    });

    await closeApp();
    phone.network.goOffline();
    await openApp('?filter=startsToday');
    await see(offlineBanner);
    await press(new RegExp(order.code));
    await see(/Jl\. Melati 12/);
    await firm.move(order, addDays(today(), 300));
  });

  test.each(timeZones)('an open board learns what starts today at midnight in %s', async (zone) => {
    const tomorrow = addDays(today(), 1);
    const order = await paidOrderFor(tomorrow, 'Bayu Besok');
    phone.clock.setTo(new Date(midnightOf(tomorrow, zone) - 30 * 60_000).toISOString());
    // With a socket, the skipped minutes would end in a reconnect, which refreshes everything.
    phone.network.loseSockets();
    await openAppAs(firm.operator, '?filter=startsToday');
    await until(() => expect(savedQueries(firm.operator, 'listBookings')).not.toEqual([]));
    await seeNo('Bayu Besok');

    daysGone += 1;
    await firm.setClock(new Date(Date.parse(startsAt) + daysGone * 86_400_000).toISOString());
    expect((await firm.read(order)).task).toBe('startsToday');
    phone.clock.skip(31 * 60_000);
    await see(/Bayu Besok/);
    await firm.move(order, addDays(today(), 300 + 4 * daysGone));
  });
});
