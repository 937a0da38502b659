import { addDays } from '#contract';

import { signInToDemo } from '../support/apiUser';
import {
  act,
  at,
  confirmedOrder,
  freeWorkers,
  newOrder,
  orderWithProof,
  read,
  receiveCash,
  sendProof,
} from './steps/bookings';
import { button } from './steps/customer';
import {
  admin,
  assignAndConfirm,
  dialog,
  dialogButton,
  fillDialog,
  openAction,
  pickDay,
  submitDialog,
} from './steps/operator';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

test('of two operators on one booking, one wins and the other is told who', async ({
  apiUser,
  signedIn,
  server,
}) => {
  const first = await apiUser('operator');
  const phone = '+628125550009';
  await first.call('addStaff', { body: { phone, name: 'Rina', role: 'operator' } });
  const order = await newOrder(await apiUser('newCustomer'));
  const { page: winner } = await signedIn(await signInToDemo(server.url, phone), at(order));
  const { page: loser } = await signedIn(first, at(order));

  // The loser's click is already on its way when the winner's lands.
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await loser.route(`**/bookings/${order.id}`, async (route) => {
    if (route.request().method() === 'PATCH') await held;
    await route.fallback();
  });
  await openAction(loser, 'Cancel booking');
  await fillDialog(loser, { Reason: 'Outside our area' });
  await dialogButton(loser, 'Cancel booking').click();
  await assignAndConfirm(winner);
  release();

  await expect(dialog(loser).getByRole('alert')).toContainText('Order confirmed by Rina');
  await expect(dialogButton(loser, 'Cancel booking')).toBeDisabled();
  expect((await read(first, order)).status).toBe('confirmed');

  await dialogButton(loser, 'Review and continue').click();
  await submitDialog(loser, 'Cancel booking');
  await expect(winner.getByTestId('stage')).toContainText('Outside our area');
});

test('a step that a colleague has just taken cannot be taken again', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const order = await newOrder(await apiUser('newCustomer'));
  const [one, two] = [await signedIn(operator, at(order)), await signedIn(operator, at(order))];
  await openAction(two.page, 'Assign and confirm');
  await assignAndConfirm(one.page);
  await expect(dialog(two.page).getByRole('alert')).toContainText('This step no longer applies');
  await expect(dialogButton(two.page, 'Confirm booking')).toBeDisabled();
});

test('a colleague’s crew, date and amount are shown, and untouched fields follow them', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const order = await confirmedOrder(operator, await apiUser('newCustomer'));
  const [other] = await freeWorkers(operator, order).then((free) =>
    free.filter(({ id }) => !order.assignedWorkerIds.includes(id)),
  );
  const { page } = await signedIn(operator, at(order));
  const alert = dialog(page).getByRole('alert');

  await openAction(page, 'Reschedule');
  await pickDay(page, 'New start date', addDays(order.startDate, 7));
  await act(operator, order, { action: 'assignWorkers', workerIds: [other!.id] });
  await expect(alert).toContainText(`Crew: ${order.workers[0]!.name} → ${other!.name}`);
  await dialogButton(page, 'Review and continue').click();
  await submitDialog(page, 'Reschedule');
  expect(await read(operator, order)).toMatchObject({
    startDate: addDays(order.startDate, 7),
    assignedWorkerIds: [other!.id],
  });

  await openAction(page, 'Reschedule');
  await fillDialog(page, { Reason: 'She is away' });
  await act(operator, order, { action: 'reschedule', startDate: addDays(order.startDate, 14) });
  await expect(alert).toContainText(/Start date: .+ → .+/);
  await dialogButton(page, 'Review and continue').click();
  await expect(dialog(page).getByText('Choose a different date.')).toBeVisible();
  await expect(dialogButton(page, 'Reschedule')).toBeDisabled();

  await page.reload();
  await openAction(page, 'Record payment');
  await fillDialog(page, { Note: 'The rest' });
  await receiveCash(operator, order, 45_000);
  await expect(alert).toContainText('Received: Rp0 → Rp45,000');
  await dialogButton(page, 'Review and continue').click();
  await submitDialog(page, 'Record payment');
  expect((await read(operator, order)).payments).toMatchObject([
    { receivedIdr: 45_000 },
    { receivedIdr: 900_000, note: 'The rest' },
  ]);
});

test('a proof that has come in place of the one on screen is not verified unseen', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await orderWithProof(operator, customer);
  const { page } = await signedIn(operator, at(order));
  await openAction(page, 'Verify payment');

  const params = { id: order.id, paymentId: (await read(operator, order)).payments[0]!.id };
  await operator.call('decidePayment', { params, body: { status: 'rejected', note: 'Blurred' } });
  await sendProof(customer, order);
  await expect(dialog(page).getByRole('alert')).toContainText(
    /payment sent by .* no longer applies/,
  );
  await expect(dialogButton(page, 'Verify payment')).toBeDisabled();
});

test('a payment whose answer was lost is shown as recorded, once', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const order = await confirmedOrder(operator, await apiUser('newCustomer'));
  const { page } = await signedIn(operator, at(order));
  await page.route(`**/bookings/${order.id}`, async (route) => {
    if (route.request().method() !== 'PATCH') return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await openAction(page, 'Record payment');
  await fillDialog(page, { 'Amount received': '100.000' });
  await submitDialog(page, 'Record payment');
  await expect(page.getByText(`${order.code}: payment recorded`)).toBeVisible();
  expect((await read(operator, order)).money.receivedIdr).toBe(100_000);
});

test('a held or drummed Enter stops at the next booking, and a double click at the dialog', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const query = { task: 'proofToCheck' } as const;
  const waiting = async () => (await operator.call('listBookings', { query })).items;
  await orderWithProof(operator, await apiUser('newCustomer'));
  const [first, second, third] = await waiting();
  const { page } = await signedIn(operator, { viewport: deskSize, path: '?filter=proofToCheck' });
  const heading = (code: string) => admin(page).getByRole('heading', { name: code });
  const mainAction = admin(page).getByRole('button', { name: 'Verify payment' });

  await expect(heading(first!.code)).toBeVisible();
  await openAction(page, 'Verify payment');
  await expect(dialog(page).getByLabel('Amount received')).toBeFocused();
  await page.keyboard.down('Enter');
  await expect(heading(second!.code)).toBeVisible();
  await expect(mainAction).toBeFocused();
  // A key that is already down repeats.
  for (let repeats = 0; repeats < 10; repeats++) await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  // The page's clock stands still, so that no pause between presses is long, however slow the machine.
  await page.keyboard.press('Enter');
  await expect(dialog(page).getByLabel('Amount received')).toBeFocused();
  await page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
  });
  await page.keyboard.press('Enter');
  await expect(heading(third!.code)).toBeVisible();
  for (let presses = 0; presses < 10; presses++) await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  // On a phone, the dialog's button comes up under the finger that opened it.
  const phone = (await signedIn(operator, at(third!))).page;
  await openAction(phone, 'Verify payment');
  const confirm = dialogButton(phone, 'Verify payment');
  await confirm.hover();
  await phone.mouse.down({ clickCount: 2 });
  await phone.mouse.up({ clickCount: 2 });
  await fillDialog(phone, { 'Amount received': '1.000' });
  await submitDialog(phone, 'Verify payment');
  expect((await read(operator, third!)).money.receivedIdr).toBe(1_000);
});

test('an open bank form shows a colleague’s account, and does not put the old one back', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('operator', { path: 'business' });
  const before = (await call('getSettings', {})).bankAccount!;
  await button(page, /^Bank account/).click();
  await fillDialog(page, { 'Account holder': 'PT Renovasi Jaya' });
  const bankAccount = { bank: 'Mandiri', holder: before.holder, number: '9988776655' };
  await call('updateSettings', { body: { bankAccount } });

  await expect(dialog(page).getByRole('alert')).toContainText(
    `Account number: ${before.number} → 9988776655`,
  );
  await expect(dialogButton(page, 'Save')).toBeDisabled();
  await dialogButton(page, 'Review and continue').click();
  await submitDialog(page, 'Save');
  expect((await call('getSettings', {})).bankAccount).toMatchObject({
    ...bankAccount,
    holder: 'PT Renovasi Jaya',
  });
});
