import { screen } from '@testing-library/react-native';
import { openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { masonTile, offlineBanner, seeHome } from './support/steps';
import { storedText } from './support/stored';
import { button, openTab, press, see, seeIn, type, until } from './support/user';

const firm = openFirm();
const fallback = 'Needs an app update';

/** Gives every status, step, task, action, kind and icon a value that this release has never met. */
function answerAsNewerServer(): void {
  phone.network.reword(/^GET \/(bookings|notifications|catalogue|consultations)/, (json) =>
    json
      .replace(/"(status|nextStep|task|action|kind|icon)":("[^"]*"|null)/g, '"$1":"fromTheFuture"')
      .replace(/"(allowedActions|tasks)":\[(?=")/g, '"$1":["fromTheFuture",'),
  );
}

function expectPlainWords(): void {
  expect(screen.queryAllByText(/fromTheFuture|undefined|^\?$|could not be shown/)).toEqual([]);
}

test("unknown values show a plain fallback on a customer's screens", async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'proofSent');
  await firm.say(firm.consultant, await firm.chatWith(her), 'How long is it?');
  answerAsNewerServer();
  await openAppAs(her);
  await until(() => button(masonTile));
  await press(/^Notifications/);
  await press(/^Order confirmed/);
  await seeIn('next-step', fallback);
  await seeIn('timeline', fallback);
  await see('Rp945,000');
  expectPlainWords();

  await press('Back');
  expectPlainWords();
  await press('Back');
  expectPlainWords();
  await openTab('Orders');
  await seeIn('order-card', order.code);
  await seeIn('order-card', fallback);
  expectPlainWords();
  await openTab('Consult');
  await see('A garden wall');
  expectPlainWords();
});

test("and on an operator's, where the actions that it knows still work", async () => {
  const order = await firm.order(await firm.newCustomer(), 'proofSent');
  answerAsNewerServer();
  await openAppAs(firm.operator);
  await see(fallback);
  expectPlainWords();

  phone.system.openLink(`renovasi://orders/${order.id}`);
  await seeIn('timeline', fallback);
  expectPlainWords();
  await press(/^Cancel/);
  await until(() => expect(screen.queryAllByLabelText(/^Reason/)).not.toEqual([]));
});

test('an unknown refusal is a plain error, and no outage', async () => {
  await openAppAs(await firm.newCustomer());
  await seeHome();
  phone.network.reword(/^GET \/bookings\//, (json) => json.replace('NOT_FOUND', 'FROM_THE_FUTURE'));
  phone.system.openLink(`renovasi://orders/${crypto.randomUUID()}`);
  await see('Something went wrong. Please try again.');
  expect(screen.queryByText(offlineBanner)).toBeNull();
});

test('a screen that cannot be drawn offers Back and Try again, and the draft stays', async () => {
  // React reports what a boundary catches.
  const reports = jest.spyOn(console, 'error').mockImplementation();
  const her = await firm.newCustomer();
  const order = await firm.order(her);
  await openAppAs(her);
  await press(masonTile);
  await type('Job description', 'A leaning wall');
  phone.network.reword(/^GET \/bookings\//, (json) => json.replace('"timeline":', '"history":'));
  await until(() => expect(storedText()).toContain('A leaning wall'));

  await openApp(`orders/${order.id}`);
  await see('This screen could not be shown');
  await press('Back');
  await see('Unfinished order');
  await press(/We are finding your workers/);
  await see('This screen could not be shown');

  phone.network.reword(/^GET/, (json) => json);
  await press('Try again');
  await seeIn('next-step', 'Submitted');
  reports.mockRestore();
});
