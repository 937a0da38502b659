import { closeApp, openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { savedQueries, storedText } from './support/stored';
import { images } from './support/images';
import { phone } from './support/phone';
import { describeJob, needsConnection, offlineBanner, skipMaterials } from './support/steps';
import { button, openTab, press, see, seeIn, seeNo, until } from './support/user';

const firm = openFirm();
const callsLike = (line: RegExp) => phone.network.calls.filter((call) => line.test(call.line));
const submitCall = /^PATCH \/bookings\//;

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
