import { addDays, type BookingCommand, type BookingDetail } from '#contract';

import type { ApiUser } from '../support/apiUser';
import {
  button,
  describeJob,
  enterAddress,
  field,
  reviewWithCement,
  saveAddress,
  shown,
  submitOrder,
  submittedOrder,
  uploadProof,
} from './steps/customer';
import {
  assignAndConfirm,
  openBooking,
  rejectProof,
  rescheduleToToday,
  startJob,
  verifyPayment,
} from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

function act(
  person: ApiUser,
  { id }: { id: string },
  body: BookingCommand,
): Promise<BookingDetail> {
  return person.call('actOnBooking', { params: { id }, body });
}

async function confirmedOrder(customer: ApiUser, operator: ApiUser): Promise<BookingDetail> {
  const order = await submittedOrder(customer, (await saveAddress(customer)).id);
  const { items } = await operator.call('listCrewOptions', { params: { id: order.id }, query: {} });
  const free = items.find(({ busyWith }) => busyWith.length === 0)!;
  await act(operator, order, { action: 'assignWorkers', workerIds: [free.id] });
  return act(operator, order, { action: 'confirm' });
}

test('a customer and an operator carry an order from booking to rating', async ({ signedIn }) => {
  const { page, call } = await signedIn('newCustomer');
  const { page: desk } = await signedIn('operator', { viewport: deskSize });
  const nextStep = shown(page, 'next-step');
  const workers = shown(page, 'workers');

  await describeJob(page);
  await enterAddress(page);
  await reviewWithCement(page);
  const id = await submitOrder(page);
  const { code } = await call('getBooking', { params: { id } });

  await test.step('confirming tells the customer, and shows how to pay', async () => {
    await openBooking(desk, code);
    const told = page.getByRole('button', { name: /confirmed/i }).waitFor({ timeout: 60_000 });
    const [name] = await assignAndConfirm(desk);
    await told;
    await expect(nextStep).toContainText('Confirmed');
    await expect(page.getByText('1 of 2 assigned')).toBeVisible();
    await expect(workers).toContainText(name!);
    await expect(workers).not.toContainText('+62');

    const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
    await button(page, 'Copy Amount').click();
    await expect.poll(clipboard).toBe('1628000');
    await button(page, 'Copy Order code').click();
    await expect.poll(clipboard).toBe(code);
    await expectAccessible(page);
  });

  await test.step('a rejected proof shows its note, and she can upload again', async () => {
    await uploadProof(page);
    await expect(button(page, /^Upload/)).toBeHidden();
    await rejectProof(desk, 'The amount cannot be read');
    await expect(nextStep).toContainText('The amount cannot be read');
    await uploadProof(page);
    await expect(shown(page, 'proof')).toHaveText([/Being checked/]);
    await button(page, 'Show details').click();
    await expect(shown(page, 'proof')).toHaveText([/Being checked/, /Rejected.*cannot be read/]);
    await expect(workers).not.toContainText('+62');
    await expect(button(page, 'Cancel order')).toBeVisible();
  });

  await test.step('once paid, the phone number shows and she can no longer cancel', async () => {
    await verifyPayment(desk);
    await expect(nextStep).toContainText('Paid');
    await expect(workers).toContainText('+62');
    await expect(button(page, /^Call /)).toBeVisible();
    await expect(button(page, 'Cancel order')).toBeHidden();
    await expect(button(page, 'Contact support')).toBeVisible();
  });

  await test.step('she completes the job and rates it once', async () => {
    await rescheduleToToday(desk);
    await startJob(desk);
    await button(page, 'Mark job complete').click();
    await button(page, 'Yes, complete').click();
    await button(page, 'Rate this job').click();
    await page.getByRole('radio', { name: '4 stars' }).click();
    await expectAccessible(page);
    await button(page, 'Send rating').click();
    await expect(nextStep.getByRole('img', { name: 'Rated 4 of 5' })).toBeVisible();
    await expect(button(page, 'Rate this job')).toBeHidden();
    await button(page, 'Show all').click();
    await expect(shown(page, 'timeline')).toContainText(
      /submitted.*confirmed.*rejected.*verified.*Rescheduled.*started.*completed.*rated/,
    );
  });

  expect(await call('getBooking', { params: { id } })).toMatchObject({
    status: 'completed',
    rating: 4,
  });
});

test('money sent for an order that she cancelled comes back to her account', async ({
  signedIn,
  apiUser,
}) => {
  const [customer, operator] = [await apiUser('newCustomer'), await apiUser('operator')];
  const order = await confirmedOrder(customer, operator);
  const { page } = await signedIn(customer, { path: `orders/${order.id}` });
  const nextStep = shown(page, 'next-step');

  await button(page, 'Cancel order').click();
  await field(page, 'Reason').fill('We are moving house');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await expect(nextStep).toContainText(/Cancelled.*We are moving house/);
  await expect(shown(page, 'payment-instructions')).toBeHidden();

  await uploadProof(page);
  const { payments } = await operator.call('getBooking', { params: { id: order.id } });
  await operator.call('decidePayment', {
    params: { id: order.id, paymentId: payments[0]!.id },
    body: { status: 'verified' },
  });
  await expect(nextStep).toContainText('your refund of Rp945,000');

  await button(page, 'Add bank account').click();
  await field(page, 'Bank').fill('BRI');
  await field(page, 'Account holder').fill('Sample Customer');
  await field(page, 'Account number').fill('12');
  await button(page, 'Save').click();
  await expect(field(page, 'Account number')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Account number').fill('0012-3456-789');
  await button(page, 'Save').click();
  await expect(page.getByText('BRI 00123456789')).toBeVisible();

  await act(operator, order, { action: 'recordRefund', reference: 'TRF-77' });
  await expect(nextStep).toContainText('your refund has been sent');
  // Beside the refund, and in the timeline.
  await expect(page.getByText('Reference TRF-77').filter({ visible: true })).toHaveCount(2);
});

test('an order that she never opened opens offline, with uploading disabled', async ({
  signedIn,
  apiUser,
}) => {
  const customer = await apiUser('newCustomer');
  const order = await confirmedOrder(customer, await apiUser('operator'));
  const { page, loseServer, regainServer } = await signedIn(customer);
  const saved = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(saved).toContain('paymentInstructions');

  await loseServer();
  await page.goto('/app/orders');
  await shown(page, 'order-card').click();
  await expect(shown(page, 'payment-instructions')).toContainText(order.code);
  await expect(button(page, 'Upload proof of payment')).toBeDisabled();

  regainServer();
  await expect(button(page, 'Upload proof of payment')).toBeEnabled();
});

test('someone else’s order is not found', async ({ signedIn, apiUser }) => {
  const { items } = await (await apiUser('customer')).call('listBookings', { query: {} });
  const { page } = await signedIn('newCustomer', { path: `orders/${items[0]!.id}` });
  await expect(page.getByText('This may belong to another account')).toBeVisible();
});

test('the reason for a new date shows while the order is waiting to be paid', async ({
  apiUser,
  signedIn,
}) => {
  const [her, operator] = [await apiUser('customer'), await apiUser('operator')];
  const { items } = await her.call('listBookings', { query: { status: 'confirmed' } });
  const { id, startDate } = items.find(({ nextStep }) => nextStep === 'pay')!;
  await operator.call('actOnBooking', {
    params: { id },
    body: { action: 'reschedule', startDate: addDays(startDate, 30), reason: 'Heavy rain' },
  });
  const { page } = await signedIn(her, { path: `orders/${id}` });
  await expect(page.getByTestId('next-step')).toContainText('Heavy rain');
});
