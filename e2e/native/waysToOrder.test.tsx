import { finishedOrder } from '../support/finishedOrder';
import { openAppAs } from './support/app';
import { openFirm, type Customer } from './support/firm';
import { chooseStartDate, dialogsClose } from './support/steps';
import { button, press, see, seeIn, type, until } from './support/user';

const firm = openFirm();

async function reviewAndSubmit(): Promise<void> {
  await chooseStartDate();
  await press('Review order');
  await until(() => expect(button('Submit order')).not.toBeBusy());
  await press('Submit order');
}

async function latestOrderOf(her: Customer) {
  return firm.read((await her.call('listBookings', { query: {} })).items[0]!);
}

test('a common job needs only its date', async () => {
  const her = await firm.newCustomer();
  await openAppAs(her);
  await press(/^Leaking tap/);
  await see(/^Home · /);
  await reviewAndSubmit();
  await seeIn('next-step', 'Submitted');
  expect(await latestOrderOf(her)).toMatchObject({ title: 'Leaking tap', workerCount: 1 });
});

test('a finished order is ordered again, with the same worker', async () => {
  const her = await firm.newCustomer();
  const { id, workers, totalIdr } = await finishedOrder(firm.operator, her);
  await openAppAs(her, `orders/${id}`);
  await press(/^Order again/);
  await press(/^Ask for the same workers/, 'switch');
  await reviewAndSubmit();
  await seeIn('next-step', 'Submitted');
  expect(await latestOrderOf(her)).toMatchObject({
    status: 'submitted',
    totalIdr,
    requestedWorkerIds: [workers[0]!.id],
  });
});

test('an operator takes an order by phone, and it is the caller’s', async () => {
  const her = await firm.newCustomer({ name: 'Bu Ratna' });
  await openAppAs(firm.operator);
  await press('New order');
  await type('Customer’s phone number', her.user.phone);
  await see('This number is on file as Bu Ratna.');
  await press(/^Leaking tap/);
  await press(/^Address:/);
  await press(/^City:/);
  await press('Bandung', 'radio');
  await type('Street and number', 'Jl. Braga 7');
  await press('Use this address');
  await dialogsClose();
  await reviewAndSubmit();
  await seeIn('booking-admin', 'Bu Ratna');
  expect(await latestOrderOf(her)).toMatchObject({ title: 'Keran bocor', city: 'Bandung' });
});
