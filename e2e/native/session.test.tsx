import { screen } from '@testing-library/react-native';
import { createClient } from '../../server/testing/client';
import { openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { images } from './support/images';
import { phone } from './support/phone';
import {
  describeJob,
  masonTile,
  offlineBanner,
  say,
  seeHome,
  seeSignIn,
  signIn,
  signOut,
  skipMaterials,
} from './support/steps';
import { storedText } from './support/stored';
import { button, field, openTab, press, see, seeIn, seeNo, type, until } from './support/user';

const firm = openFirm();
const sessionEnded = 'Your session has ended. Sign in again to continue.';

/** Takes round trips of its own, so any answer that was released before it has arrived. */
async function staysSignedIn() {
  await describeJob();
  await skipMaterials();
  await press('Submit order');
  await seeIn('next-step', 'Submitted');
}

describe('signing in', () => {
  test('a 429 shows a countdown, after which a code can be asked for', async () => {
    const number = firm.newNumber();
    await openApp();
    await type('Phone number', number);
    await createClient(firm.url).call('requestCode', { body: { phone: number } });
    await press('Send code');

    await see(/^You can ask for a new code in (1:00|0:\d\d)\.$/);
    expect(button('Send code')).toBeDisabled();

    phone.clock.skip(60_000);
    await seeNo(/You can ask for a new code/);
    expect(button('Send code')).toBeEnabled();
  });

  test('a network error keeps the form, and each step can be tried again', async () => {
    const number = firm.newNumber();
    await openApp();
    await type('Phone number', number);
    phone.network.loseServer();
    await press('Send code');
    await see('No connection. Check your signal and try again.');
    expect(field('Phone number')).toHaveDisplayValue(number);

    phone.network.regainServer();
    await press('Try again');
    await see(/Your code is/);
    phone.network.loseServer();
    await press('Sign in');
    await see('No connection. Check your signal and try again.');

    phone.network.regainServer();
    await press('Try again');
    await see('What should we call you?');
  });

  test('the session and the language survive a restart', async () => {
    await openApp();
    await signIn(firm.newNumber(), 'Sari');
    await openTab('Profile');
    await press('Indonesia', 'radio');

    await openApp();
    await see('Halo, Sari');
  });

  test('a phone with no room left can still sign in and out', async () => {
    phone.storage.isFull = true;
    await openApp();
    await signIn(firm.newNumber(), 'Sari');
    await see('Hello, Sari');

    phone.storage.isFull = false;
    await press(masonTile);
    await until(() => expect(storedText()).toContain('user:'));
    await press('Back');
    await signOut();
    await until(() => expect(storedText()).not.toContain('user:'));
  });

  test('a slow read of the profile does not undo the name that was just saved', async () => {
    const saving = phone.network.hold('request', /^PATCH \/me/);
    await openApp();
    await signIn(firm.newNumber(), 'Sari');
    await until(() => expect(saving.isHolding).toBe(true));
    const reading = phone.network.hold('reply', /^GET \/me$/);
    phone.push.refreshToken();
    await until(() => expect(reading.isHolding).toBe(true));
    saving.release();
    await see('Hello, Sari');

    const next = phone.network.hold('request', /^PATCH \/me/);
    reading.release();
    await until(() => expect(next.isHolding).toBe(true));
    expect(screen.getByText('Hello, Sari')).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  /** Her session ends while she has a draft and a pending message. */
  async function endWithUnsentWork() {
    const her = await firm.newCustomer({ name: 'Ayu' });
    const order = await firm.order(her);
    const chatId = await firm.chatWith(her);
    await openAppAs(her);
    await press(masonTile);
    await type('Job description', 'Secret description');
    phone.system.openLink(`renovasi://chats/${chatId}`);
    await until(() => field('Message'));
    await until(() => expect(storedText()).toContain(order.code));
    phone.network.goOffline();
    await say('Secret message');
    await see('Pending');
    await her.call('signOut');
    phone.network.goOnline();

    await see(sessionEnded);
    const copies = new RegExp(`Ayu|${order.code}|${her.token}`);
    await until(() => expect(storedText()).not.toMatch(copies));
    await openApp();
    await seeSignIn();
    return { her, chatId };
  }

  test('a 401 signs her out, and only her unsent work waits for her', async () => {
    const { her, chatId } = await endWithUnsentWork();
    await signIn(her.user.phone);
    await press('Continue order');
    await until(() => expect(field('Job description')).toHaveDisplayValue('Secret description'));
    await until(async () => expect(await firm.textsIn(chatId)).toEqual(['Secret message']));
  });

  test('it is erased when someone else signs in', async () => {
    const { her, chatId } = await endWithUnsentWork();
    await signIn(firm.newNumber(), 'Budi');
    await see('Hello, Budi');
    expect(storedText()).not.toMatch(new RegExp(`Secret|${her.user.id}`));
    expect(await firm.textsIn(chatId)).toEqual([]);
  });

  test('a late 401 ends only its own session', async () => {
    const [first, second] = [await firm.newCustomer(), await firm.newCustomer({ name: 'Budi' })];
    const slow = phone.network.hold('request', /^POST \/consultations/);
    await openAppAs(first, 'consult/new');
    await type('Topic', 'A new roof');
    await press('Start consultation');
    await press('Back');
    await signOut();
    await signIn(second.user.phone);
    await see('Hello, Budi');
    await until(async () => expect((await first.attempt('getMe')).status).toBe(401));

    const refusal = phone.network.hold('reply', /^POST \/consultations/);
    slow.release();
    await until(() => expect(refusal.isHolding).toBe(true));
    refusal.release();
    await staysSignedIn();
  });

  test("a late answer to one user's deletion does not sign out the next", async () => {
    const [first, second] = [await firm.newCustomer(), await firm.newCustomer({ name: 'Budi' })];
    const slow = phone.network.hold('reply', /^DELETE \/me/);
    await openAppAs(first, 'delete-account');
    await press('Delete my account');
    await press('Delete');
    await seeSignIn();
    await signIn(second.user.phone);
    await see('Hello, Budi');

    slow.release();
    await staysSignedIn();
  });

  test('a deletion leaves nothing, even when its 401 arrives before its answer', async () => {
    const her = await firm.newCustomer();
    const slow = phone.network.hold('reply', /^DELETE \/me/);
    await openAppAs(her);
    await press(masonTile);
    await type('Job description', 'Secret description');
    phone.system.openLink('renovasi://delete-account');
    await press('Delete my account');
    await press('Delete');
    await see(sessionEnded);

    slow.release();
    await until(() => expect(storedText()).not.toMatch(new RegExp(`Secret|${her.user.id}`)));
  });

  test('the next user sees and sends nothing of the last: draft, queued message, slow request', async () => {
    const first = await firm.newCustomer({ name: 'Ayu' });
    const second = await firm.newCustomer({ name: 'Budi' });
    const order = await firm.order(first);
    const chatId = await firm.chatWith(first, 'Secret topic');
    await openAppAs(first, `chats/${chatId}`);
    await see('Secret topic');
    await press('Back');

    // Two photos: the first is on its way when she signs out, and the second has not left.
    await press(masonTile);
    await type('Job description', 'Secret description');
    const slowUpload = phone.network.hold('reply', /^POST \/uploads/);
    phone.photos.choose(await images.small(), await images.small());
    await press('Add photo');
    await press('Choose from library');
    await until(() => expect(slowUpload.isHolding).toBe(true));
    phone.network.loseSockets();
    phone.system.openLink(`renovasi://chats/${chatId}`);
    await say('Secret message');
    await see('Pending');
    await until(() => expect(storedText()).toMatch(/Secret description/));
    await until(() => expect(storedText()).toMatch(/Secret message/));

    phone.system.openLink('renovasi://profile');
    await signOut();
    phone.network.regainServer();
    await signIn(second.user.phone);
    await see('Hello, Budi');
    const callsBefore = phone.network.calls.length;
    slowUpload.release();

    await press(masonTile);
    await see(/^Home · /);
    expect(field('Job description')).toHaveDisplayValue('');
    expect(screen.queryByLabelText('Photo 1')).toBeNull();
    await press('Back');
    await openTab('Orders');
    await see('Book your first job');
    await openTab('Consult');
    await see('Start a free consultation');

    // His own message arrives, so hers would have by now.
    const hisChatId = await firm.chatWith(second);
    phone.system.openLink(`renovasi://chats/${hisChatId}`);
    await say('Hello');
    await until(async () => expect(await firm.textsIn(hisChatId)).toEqual(['Hello']));
    expect(await firm.textsIn(chatId)).toEqual([]);
    expect(storedText()).not.toMatch(new RegExp(`Secret|Ayu|${order.code}|${first.token}`));
    const calls = phone.network.calls.slice(callsBefore).filter(({ line }) => !/logout/.test(line));
    expect(calls.filter(({ token }) => token === first.token)).toEqual([]);
  });

  test.each(['stays open', 'restarts'])(
    'a sign-out with no signal reaches the server if the app %s',
    async (app) => {
      const her = await firm.newCustomer();
      await openAppAs(her);
      await seeHome();
      phone.network.goOffline();
      await see(offlineBanner);
      await signOut();
      expect((await her.attempt('getMe')).status).toBe(200);
      if (app === 'restarts') await openApp();
      await seeSignIn();

      phone.network.goOnline();
      await until(async () => expect((await her.attempt('getMe')).status).toBe(401));
      await until(() => expect(storedText()).not.toContain(her.token));
    },
  );
});

describe('deep links', () => {
  test('one starts the app at an order, another moves it to a chat, and Back leads Home', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her);
    const chatId = await firm.chatWith(her, 'A new roof');
    await openAppAs(her, `orders/${order.id}`);
    await see(`Order ${order.code}`);
    await press('Back');
    await seeHome();

    phone.system.openLink(`renovasi://chats/${chatId}`);
    await until(() => field('Message'));
    await see('A new roof');
  });

  test("an unknown link opens Home, and a link to another's order shows nothing of it", async () => {
    const order = await firm.order(await firm.newCustomer());
    await openAppAs(await firm.newCustomer(), 'no/such/screen');
    await seeHome();

    phone.system.openLink(`renovasi://orders/${order.id}`);
    await see('Check the link, or go back to the list. This may belong to another account.');
  });

  test('one that arrives at the sign-in screen is followed after signing in, and only once', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her);
    await openApp('privacy');
    await seeSignIn();
    phone.system.openLink(`renovasi://orders/${order.id}`);
    await signIn(her.user.phone);
    await see(`Order ${order.code}`);

    await press('Back');
    await signOut();
    await signIn(her.user.phone);
    await seeHome();
  });
});
