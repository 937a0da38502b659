import { addDays } from '#contract';

import { button, saveAddress, submittedOrder } from './steps/customer';
import { admin, dialog, dialogButton, fillDialog, pickDay, submitDialog } from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('closing dates lists the orders that it hits, moves none, and keeps a colleague’s range', async ({
  signedIn,
  apiUser,
}) => {
  const customer = await apiUser('newCustomer');
  const order = await submittedOrder(customer, (await saveAddress(customer)).id);
  const { page, call } = await signedIn('operator', { path: 'business' });
  const closedNames = async () =>
    (await call('getSettings', {})).closedDates.map(({ name }) => name);
  await button(page, /^Closed dates/).click();
  await dialogButton(page, 'Close dates').click();
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('This is required.')).toHaveCount(2);
  await fillDialog(page, { 'Holiday or reason': 'Staff outing' });
  await pickDay(page, 'First day', order.startDate);
  await pickDay(page, 'Last day', addDays(order.startDate, 1));
  const hit = dialog(page).getByRole('button', { name: order.code });
  await expect(hit).toBeVisible();
  await expectAccessible(page);

  const day = addDays(order.startDate, 9);
  await call('updateSettings', {
    body: { closedDates: [{ from: day, to: day, name: 'Stocktaking' }] },
  });
  await expect(dialog(page).getByText(/none → Stocktaking/)).toBeVisible();
  await dialogButton(page, 'Review and continue').click();
  await dialogButton(page, 'Save').click();
  await expect.poll(closedNames).toEqual(['Staff outing', 'Stocktaking']);

  await expect(dialogButton(page, 'Open again: Staff outing')).toBeVisible();
  await expect(hit).toBeVisible();
  await dialogButton(page, 'Open again: Stocktaking').click();
  await dialogButton(page, 'Open again').click();
  await expect.poll(closedNames).toEqual(['Staff outing']);

  await hit.click();
  await expect(admin(page).getByRole('heading', { name: order.code })).toBeVisible();
  expect((await call('getBooking', { params: { id: order.id } })).jobs).toMatchObject([
    { workDays: order.jobs[0]!.workDays },
  ]);
});

test('the work week is changed, but not to one with no work in it', async ({ signedIn }) => {
  const { page, call } = await signedIn('operator', { path: 'business?edit=week' });
  const toggle = (name: string) => dialog(page).getByRole('switch', { name }).click();
  async function endAt(name: string) {
    await dialog(page).getByRole('button', { name: 'Work ends at' }).click();
    await dialog(page).getByRole('radio', { name }).click();
  }
  const days = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Saturday'];
  for (const name of [...days, 'Friday']) await toggle(name);
  await endAt('07:00');
  await dialogButton(page, 'Save').click();
  await expect(page.getByText('Keep at least one work day.')).toBeVisible();
  await expect(page.getByText('Choose a time after the start.')).toBeVisible();

  for (const name of days) await toggle(name);
  await endAt('17:30');
  await submitDialog(page, 'Save');
  await expect(button(page, /^Work days/)).toContainText('08:00–17:30 · Off on Friday, Sunday');
  expect(await call('getSettings', {})).toMatchObject({
    restDays: [5, 7],
    workingHours: { from: '08:00', to: '17:30' },
  });
});
