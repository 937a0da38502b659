import type { Page } from '@playwright/test';

import { signInToDemo } from '../support/apiUser';
import {
  act,
  at,
  confirmedOrder,
  orderWithProof,
  read,
  receiveCash,
  sample,
  sendProof,
} from './steps/bookings';
import { button } from './steps/customer';
import {
  admin,
  boardRow,
  boardSearch,
  dialog,
  dialogButton,
  enterRefundAccount,
  fillDialog,
  openAction,
  recordPayment,
  recordRefund,
  submitDialog,
  verifyPayment,
} from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const stage = (page: Page) => admin(page).getByTestId('stage');
const status = (page: Page) => admin(page).getByTestId('booking-status');
const ledger = (page: Page) => admin(page).getByTestId('ledger');

async function correct(page: Page, action: string, amount: string, reason: string) {
  await admin(page).getByRole('button', { name: action }).last().click();
  await fillDialog(page, { 'Right amount': amount, Reason: reason });
  await submitDialog(page, 'Save');
}

test('a short payment is received, the rest stays due, and only a credit lets her off', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await orderWithProof(operator, customer);
  const { page } = await signedIn(operator, at(order));

  await openAction(page, 'Verify payment');
  await fillDialog(page, { 'Amount received': '0' });
  await dialogButton(page, 'Verify payment').click();
  await expect(dialog(page).getByLabel('Amount received')).toHaveAttribute('aria-invalid', 'true');
  await fillDialog(page, { 'Amount received': '1' });
  await expect(dialog(page).getByText('Rp944,999 stays due.')).toBeVisible();
  await expectAccessible(page);
  await submitDialog(page, 'Verify payment');
  await expect(status(page)).toContainText('Confirmed');
  await expect(stage(page)).toContainText('Waiting for the customer to pay Rp944,999');
  await expect(page.getByTestId('proof')).toContainText('Received');

  await recordPayment(page, 'Cash', '912.345');
  await expect(stage(page)).toContainText('Rp32,654');
  await openAction(page, 'Give a credit');
  await fillDialog(page, { 'Credit amount': '32.654' });
  await dialogButton(page, 'Give a credit').click();
  await expect(dialog(page).getByText('This is required.')).toBeVisible();
  await fillDialog(page, { Reason: 'A returning customer' });
  await submitDialog(page, 'Give a credit');
  await expect(status(page)).toContainText('Paid');
  await expect(ledger(page)).toContainText('A returning customer');
  await expect(ledger(page)).toContainText(operator.user.name!);
  expect(await read(customer, order)).toMatchObject({
    money: { receivedIdr: 912_346, creditedIdr: 32_654, balanceIdr: 0 },
    payments: [{ method: 'transfer' }, { method: 'cash' }],
  });

  await page.goto('/app/');
  for (const typed of ['912.345', order.code.slice(1, 5), `Pesanan ${order.code}`]) {
    await boardSearch(page).fill('nobody at all');
    await expect(page.getByText('No booking matches')).toBeVisible();
    await boardSearch(page).fill(typed);
    await expect(boardRow(page, order.code)).toBeVisible();
  }
});

test('a rejected proof whose money turns up is paid, and a mistaken one is undone', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const booking = await sample(operator, { task: 'proofToCheck', status: 'confirmed' });
  const { page } = await signedIn(operator, at(booking));
  await openAction(page, 'Reject proof');
  await expect(dialog(page).getByRole('button', { name: /proof of payment/i })).toBeVisible();
  await dialogButton(page, 'Reject proof').click();
  await expect(dialog(page).getByText('This is required.')).toBeVisible();
  await expectAccessible(page);
  // The ready-made note is in the language of the customer, who is the one to read it.
  await dialogButton(page, 'Not arrived').click();
  await submitDialog(page, 'Reject proof');
  await expect(page.getByTestId('proof')).toContainText('belum masuk');

  await correct(page, 'Correct the amount', `${booking.totalIdr}`, 'It came a day later');
  await expect(status(page)).toContainText('Paid');

  await correct(page, 'Correct the amount', '0', 'That was another order');
  await expect(status(page)).toContainText('Confirmed');
  await expect(ledger(page)).toContainText('That was another order');
  expect((await read(operator, booking)).money.dueNowIdr).toBe(booking.totalIdr);
});

test('too much is returned once, each refund by itself, to an account that the operator enters', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await orderWithProof(operator, customer);
  const { page } = await signedIn(operator, at(order));
  await openAction(page, 'Verify payment');
  await fillDialog(page, { 'Amount received': '1.273.000' });
  await expect(dialog(page).getByText('Rp328,000 will be due back')).toBeVisible();
  await submitDialog(page, 'Verify payment');

  await page.goto('/app/');
  await expect(page.getByTestId('board-row').first()).toBeVisible();
  await expect(boardRow(page, order.code)).toHaveCount(0);
  await page.getByRole('radio', { name: 'All bookings' }).click();
  await page.getByRole('radio', { name: /^Refund awaits account/ }).click();
  await boardRow(page, order.code).click();
  await enterRefundAccount(page, '001122334455');

  await openAction(page, 'Record refund');
  await expect(dialog(page).getByText('001122334455')).toBeVisible();
  await fillDialog(page, { 'Amount sent': '328.001', 'Bank reference': 'TRF-1' });
  await dialogButton(page, 'Record refund').click();
  await expect(dialog(page).getByText('Enter at most')).toBeVisible();
  await fillDialog(page, { 'Amount sent': '300.000' });
  await submitDialog(page, 'Record refund');
  await expect(stage(page)).toContainText('Transfer Rp28,000');
  await recordRefund(page, 'TRF-2');
  await expect(page.getByTestId('ledger-entry').filter({ hasText: 'Refund sent' })).toContainText([
    'Rp300,000Reference TRF-1',
    'Rp28,000Reference TRF-2',
  ]);
  await expect(status(page)).toContainText('Paid');

  await openAction(page, 'Cancel booking');
  await expect(dialog(page).getByText('Rp945,000 will be due back')).toBeVisible();
  await fillDialog(page, { Reason: 'She is moving' });
  await submitDialog(page, 'Cancel booking');
  await expect(stage(page)).toContainText('Transfer Rp945,000');
  const refunds = (await read(customer, order)).ledger.filter(({ kind }) => kind === 'refund');
  expect(refunds).toMatchObject([
    { amountIdr: 300_000, reference: 'TRF-1' },
    { amountIdr: 28_000, reference: 'TRF-2' },
  ]);
});

test('a second transfer is refunded, and a correction after the refund leaves a balance to collect', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await confirmedOrder(operator, customer);
  await receiveCash(operator, order, 945_000);
  await sendProof(customer, order);
  const { page } = await signedIn(operator, at(order));
  await expect(stage(page)).toContainText('though nothing was due');
  await verifyPayment(page, '945.000');
  await enterRefundAccount(page, '001122334455');
  await act(operator, order, { action: 'cancel', reason: 'She is moving' });
  await expect(stage(page)).toContainText('Transfer Rp1,890,000');
  await recordRefund(page, 'TRF-1');

  await correct(page, 'Correct the amount', '900.000', 'Misread');
  await expect(stage(page)).toContainText('The customer owes Rp45,000');
  await correct(page, 'Correct this entry', '1.845.000', 'The bank sent less');
  await expect(stage(page)).not.toContainText('owes');
  expect(await read(operator, order)).toMatchObject({ tasks: [], money: { balanceIdr: 0 } });
});

test('a job cancelled after it started keeps what the work cost', async ({ apiUser, signedIn }) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('customer')];
  const booking = await sample(customer, { status: 'in_progress' });
  const { page } = await signedIn(operator, at(booking));
  await openAction(page, 'Cancel booking');
  await fillDialog(page, {
    Reason: 'One day was worked',
    'Keep for work done': `${booking.totalIdr + 1}`,
  });
  await dialogButton(page, 'Cancel booking').click();
  await expect(dialog(page).getByText('Enter at most')).toBeVisible();
  await fillDialog(page, { 'Keep for work done': `${booking.money.receivedIdr - 250_000}` });
  await expect(dialog(page).getByText('Rp250,000 will be due back')).toBeVisible();
  await submitDialog(page, 'Cancel booking');
  await expect(stage(page)).toContainText('Rp250,000 is due back');

  const account = { bank: 'BRI', holder: 'Sari', number: '001122334455' };
  await act(customer, booking, { action: 'setRefundAccount', ...account });
  await recordRefund(page, 'TRF-77');
  expect((await read(customer, booking)).money).toMatchObject({
    refundedIdr: 250_000,
    balanceIdr: 0,
  });
});

test('a booking left unpaid past its start asks for a new date, and history keeps its names', async ({
  apiUser,
  signedIn,
  server,
}) => {
  const operator = await apiUser('operator');
  const booking = await sample(operator, { task: 'startPassed', status: 'paid' });
  const hire = { phone: '+628125550009', role: 'operator' } as const;
  const { id } = await operator.call('addStaff', { body: { ...hire, name: 'Rina' } });
  const { page: hers } = await signedIn(await signInToDemo(server.url, hire.phone), at(booking));
  await correct(hers, 'Correct the amount', '0', 'It never arrived');
  await expect(stage(hers)).toContainText('is still unpaid. Reschedule or cancel it.');
  await expect(button(hers, 'Start job')).toBeHidden();

  await operator.call('updateStaff', { params: { id }, body: { active: false } });
  await operator.call('addStaff', { body: { ...hire, name: 'Joko' } });
  const { page } = await signedIn(operator, at(booking));
  await expect(ledger(page)).toContainText('Rina');
  await expect(admin(page)).not.toContainText('Joko');
});

test('a booking with two tasks shows both, and the filter says which comes first', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const booking = await sample(operator, { task: 'startsToday' });
  await receiveCash(operator, booking, 50_000);
  const account = { bank: 'BRI', holder: 'Sari', number: '001122334455' };
  await act(operator, booking, { action: 'setRefundAccount', ...account });

  const { page } = await signedIn(operator);
  for (const [filter, other] of [
    ['refundDue', 'Start job'],
    ['startsToday', 'Record refund'],
  ] as const) {
    await page.goto(`/app/?filter=${filter}`);
    await expect(boardRow(page, booking.code)).toContainText('Starts today');
    await expect(boardRow(page, booking.code)).toContainText('Refund due');
    await boardRow(page, booking.code).click();
    await expect(stage(page).getByRole('button')).toHaveAccessibleName(other);
  }
  await recordRefund(page, 'TRF-1');
  await expect(stage(page)).not.toContainText('Refund due');
  await expect(button(page, 'Start job')).toBeEnabled();
});

test('"Next booking" keeps to the filter, and ends', async ({ apiUser, signedIn }) => {
  const operator = await apiUser('operator');
  const { items } = await operator.call('listBookings', { query: { task: 'proofToCheck' } });
  expect(items.length).toBeGreaterThan(1);
  const { page } = await signedIn(operator, { path: '?filter=proofToCheck' });
  await boardRow(page, items[0]!.code).click();
  for (const [index, { code }] of items.entries()) {
    if (index > 0) await openAction(page, 'Next booking');
    await expect(admin(page).getByRole('heading', { name: code })).toBeVisible();
    await verifyPayment(page);
    await expect(button(page, 'Verify payment')).toBeHidden();
  }
  await expect(button(page, 'Next booking')).toBeHidden();
  expect((await operator.call('countBookings', {})).needsAction).toBeGreaterThan(0);
});

test('"Next booking" passes each balance that is still owed once', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const working = await sample(operator, { status: 'in_progress' });
  const params = { id: working.id, paymentId: working.payments[0]!.id };
  const body = { status: 'verified', receivedIdr: 1_000, note: 'Misread' } as const;
  await operator.call('decidePayment', { params, body });
  const { items } = await operator.call('listBookings', { query: { task: 'balanceDue' } });
  expect(items).toHaveLength(2);

  const { page } = await signedIn(operator, { path: '?filter=balanceDue' });
  await boardRow(page, items[1]!.code).click();
  await openAction(page, 'Next booking');
  await expect(admin(page).getByRole('heading', { name: items[0]!.code })).toBeVisible();
  await expect(button(page, 'Next booking')).toBeHidden();
});
