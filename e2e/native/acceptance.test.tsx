import { screen } from '@testing-library/react-native';
import { sendBathroomPlan } from '../support/plans';
import { openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import {
  bookPlan,
  bubbles,
  cement,
  chooseStartDate,
  describeJob,
  dialogsClose,
  offlineBanner,
  say,
  seeHome,
  signIn,
  uploadProof,
} from './support/steps';
import { storedText } from './support/stored';
import { button, openTab, press, see, seeIn, seeLabel, seeNo, type, until } from './support/user';

const firm = openFirm();

test('1: a new customer sees the empty prompts in Orders and Consult', async () => {
  await openApp();
  await signIn(firm.newNumber(), 'Sari');
  await openTab('Orders');
  await see('Book your first job');
  await openTab('Consult');
  await see('Start a free consultation');
});

test('2 and 3: labour is 900,000, and with 10 sacks the fee is 78,000 and the total 1,628,000', async () => {
  const her = await firm.newCustomer();
  await openAppAs(her);
  await describeJob();
  await seeIn('running-total', 'Rp900,000');

  await press('Continue');
  await type('Search materials', 'semen 40');
  await press(`Add ${cement}`);
  await type(cement, '10');
  await press('Review order');
  await until(() => expect(button('Submit order')).toBeEnabled());
  await seeIn('price-labour', 'Rp900,000');
  await seeIn('price-materials', 'Rp650,000');
  await seeIn('price-fee', 'Rp78,000');
  await seeIn('price-total', 'Rp1,628,000');

  await press('Submit order');
  await seeIn('next-step', 'Submitted');
  expect((await her.call('listBookings')).items).toMatchObject([{ totalIdr: 1_628_000 }]);
});

test('4: an address in an unlisted city blocks Submit with "Not yet served"', async () => {
  const her = await firm.newCustomer({ city: 'Jayapura' });
  await openAppAs(her);
  await describeJob();
  await see('Not yet served in this city');
  await press('Continue');
  await see('Choose an address in a city that we serve.');

  await openApp('book/review');
  await see('Review & submit');
  await see('Not yet served in this city');
  await see('See the note at the top before you submit.');
  expect(button('Submit order')).toBeDisabled();
  expect(button('Start a free consultation')).toBeEnabled();
});

// 5 needs a server that pushes, and is in push.test.tsx.

test("6: the customer sees the operator's note on a rejected proof, and uploads again", async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'confirmed');
  await openAppAs(her, `orders/${order.id}`);
  await uploadProof();

  await openAppAs(firm.operator, `orders/${order.id}`);
  await press('Reject proof');
  await type('Note', 'The amount is cut off');
  await press('Reject proof');
  await see(`${order.code}: proof rejected`);

  await openAppAs(her, `orders/${order.id}`);
  await seeIn('next-step', 'The amount is cut off');
  await uploadProof();
  const { payments } = await firm.read(order);
  expect(payments.map(({ status }) => status)).toEqual(['rejected', 'pending']);
});

test('7: worker phone numbers are hidden until the operator verifies the payment', async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'proofSent');
  const worker = order.workers[0]!;
  await openAppAs(her, `orders/${order.id}`);
  await seeIn('workers', worker.name);
  await seeIn('workers', 'Phone number shown after payment');
  await until(() => expect(storedText()).toContain(worker.name));
  expect(storedText()).not.toContain(worker.phone);

  await openAppAs(firm.operator, `orders/${order.id}`);
  await press('Verify payment');
  await see('Amount due');
  await press('Verify payment');
  await see(`${order.code}: payment verified`);

  await openAppAs(her, `orders/${order.id}`);
  await seeIn('workers', new RegExp([...worker.phone!.slice(1)].join('\\D?')));
  await press(`Call ${worker.name}`);
  expect(phone.system.openedUrls).toEqual([`tel:${worker.phone}`]);
});

test('8: the cancel option goes once the booking is paid', async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'proofSent');
  await openAppAs(her, `orders/${order.id}`);
  await see('Cancel order');

  await firm.verify(order);
  await seeIn('next-step', 'You have paid');
  expect(screen.queryByText('Cancel order')).toBeNull();
});

test('9 and 10: a consultation charges nothing, and Review shows the plan that it ended in', async () => {
  const her = await firm.newCustomer();
  await openAppAs(her, 'consult');
  await press('New consultation');
  await type('Topic', 'A wall for the garden');
  await press('Start consultation');
  await say('20 m² of new wall');
  await seeLabel('Sent');

  await openAppAs(firm.consultant);
  await press('Claim: A wall for the garden');
  await see('20 m² of new wall');
  await press('Write a plan');
  await press('Add work items');
  await press(/^Half-brick red-brick wall/, 'checkbox');
  await press('Add 1 work item');
  await type('Area', '20');
  await press('Send plan');
  await seeIn('plan-card', 'Mason');
  await press('Chat options');
  await press(/^Close consultation/);
  await see('Close this consultation?');
  await press('Close consultation');
  await see('Consultation closed');

  await openAppAs(her, 'orders');
  await see('Book your first job');
  expect((await her.call('listBookings')).items).toEqual([]);

  const [chat] = (await her.call('listConsultations')).items;
  const messages = await her.call('listMessages', { params: { id: chat!.id } });
  const plan = messages.items.find((message) => message.plan)!.plan!;
  await openTab('Consult');
  await press(/A wall for the garden/);
  await press('Book this plan');
  await see(/^Home · /);
  await chooseStartDate();
  await press('Review order');
  await until(() => expect(button('Submit order')).toBeEnabled());
  await see('Mason');
  await seeIn('price-labour', `${plan.workerCount} workers × ${plan.days} days`);
  const lines = screen.getAllByTestId('price-material');
  expect(lines).toHaveLength(3);
  expect(lines[0]).toHaveTextContent(/Red brick.*1,439/);
  await seeIn('price-total', `Rp${plan.estimateIdr.toLocaleString('en')}`);
});

test('a plan of several jobs is 4 presses from one submitted order', async () => {
  const her = await firm.newCustomer();
  const plan = await sendBathroomPlan(firm.consultant, await firm.chatWith(her));
  await openAppAs(her, `chats/${plan.consultationId}`);
  await bookPlan();
  expect((await her.call('listBookings')).items).toMatchObject([
    { planId: plan.id, title: 'Kamar mandi', jobs: plan.jobs, totalIdr: plan.estimateIdr },
  ]);
});

test('11: a message written offline is pending, survives a restart, and is delivered once', async () => {
  const her = await firm.newCustomer();
  const id = await firm.chatWith(her, 'A garden wall');
  await openAppAs(her, `chats/${id}`);
  await until(() => expect(storedText()).toContain('A garden wall'));
  phone.network.goOffline();
  await see(offlineBanner);
  await say('Are you there?');
  await see('Pending');

  await openApp(`chats/${id}`);
  await see('Are you there?');
  await see('Pending');
  expect(await firm.textsIn(id)).toEqual([]);

  phone.network.goOnline();
  await seeNo('Pending');
  expect(bubbles()).toHaveLength(1);
  expect(await firm.textsIn(id)).toEqual(['Are you there?']);
});

describe('deleting the account', () => {
  const deleted = 'Your account has been deleted.';

  async function confirmDeletion() {
    await press('Delete my account');
    await press('Delete');
  }

  test('12: with no active booking it goes, and signing in again starts as a new user', async () => {
    const her = await firm.newCustomer({ name: 'Ayu' });
    await firm.chatWith(her);
    await openAppAs(her);
    await openTab('Profile');
    await press('Delete account');
    await confirmDeletion();
    await see(deleted);
    await until(() => expect(storedText()).not.toContain(her.user.id));

    await signIn(her.user.phone, 'Someone New');
    await see('Hello, Someone New');
    await openTab('Consult');
    await see('Start a free consultation');
    await openTab('Profile');
    await press('Saved addresses');
    await see('No saved addresses');
  });

  test('it warns of the orders that it cancels, and does nothing until confirmed', async () => {
    const her = await firm.newCustomer();
    const orders = [await firm.order(her), await firm.order(her, 'confirmed')];
    await openAppAs(her, 'delete-account');
    await see('These orders will be cancelled:');
    for (const { code } of orders) expect(button(new RegExp(code))).toBeOnTheScreen();

    await press('Delete my account');
    await press('Cancel');
    await dialogsClose();
    expect((await firm.read(orders[0]!)).status).toBe('submitted');

    await confirmDeletion();
    await see(deleted);
    for (const order of orders) expect((await firm.read(order)).status).toBe('cancelled');
  });

  test('with a proof still to be checked, it asks for a refund account first', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her, 'proofSent');
    await openAppAs(her, 'delete-account');
    await see('Where should a refund go?');
    await press('Delete my account');
    await see('This is required.');
    expect(screen.queryByText('Delete your account for good?')).toBeNull();

    await type('Bank', 'BCA');
    await type('Account holder', 'Ayu Lestari');
    await type('Account number', '123 456 7890');
    await confirmDeletion();
    await see(deleted);
    expect(await firm.read(order)).toMatchObject({
      status: 'cancelled',
      refundAccount: { bank: 'BCA', holder: 'Ayu Lestari', number: '1234567890' },
    });
  });

  test.each(['paid', 'in_progress'])('it is refused while an order is %s', async (status) => {
    const her = await firm.newCustomer();
    const order = await firm.order(her, 'paid');
    if (status === 'in_progress') await firm.startToday(order);
    await openAppAs(her, 'delete-account');
    await see(/^You cannot delete your account while an order is paid or in progress/);
    expect(button('Delete my account')).toBeDisabled();

    await press(new RegExp(order.code));
    await see(`Order ${order.code}`);
  });

  test('it is refused when a payment is verified after the screen was read', async () => {
    const her = await firm.newCustomer();
    const order = await firm.order(her, 'confirmed');
    await openAppAs(her, 'delete-account');
    await press('Delete my account');
    await firm.sendProof(her, order);
    await firm.verify(order);
    await press('Delete');
    await see(/^You have an order that is paid or in progress/);
    await openApp();
    await seeHome();
  });
});
