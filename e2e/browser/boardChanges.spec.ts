import { addDays } from '#contract';

import { daysFromNow } from '../support/orders';
import { orderBathroom } from '../support/severalJobs';
import { act, at, read, sample } from './steps/bookings';
import { saveAddress } from './steps/customer';
import {
  acceptChange,
  admin,
  confirmWithSuggestedCrews,
  dialog,
  dialogButton,
  fillChange,
  fillDialog,
  openAction,
  pickDay,
  proposeChange,
  submitDialog,
  withdrawChange,
} from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { deskSize } from './support/device';
import { loseReply } from './support/loseReply';
import { expect, test } from './support/test';

const cement = 'Cement, 40 kg';

test('an order is corrected before it is confirmed, at the total that was shown', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await orderBathroom(customer, (await saveAddress(customer)).id, daysFromNow(120));
  const { page } = await signedIn(operator, at(order));

  await proposeChange(page, { reason: 'Too much cement', quantities: { [cement]: 0 } });
  await expect(page.getByTestId('pending-change')).toContainText('10 → 0');
  await expect(admin(page).getByRole('button', { name: 'Assign and confirm' })).toBeHidden();
  await withdrawChange(page);

  await openAction(page, 'Propose a change');
  await expect(dialogButton(page, 'Send proposal')).toBeDisabled();
  await pickDay(page, 'Start date', addDays(order.startDate, 7));
  await dialogButton(page, 'Drop 2. Painter').click();
  await fillChange(page, {
    reason: 'The pipe is rotten',
    addJob: { trade: 'Plumber', days: 2, movesUp: 2 },
    quantities: { [cement]: 13 },
    customLine: { name: 'Stop kran', unit: 'buah', priceIdr: 85_000 },
  });
  // Labour 1,250,000 and materials 930,000, plus 5%.
  const total = dialog(page).getByTestId('change-total');
  await expect(total).toContainText('Rp2,289,000');
  await expectAccessible(page);

  const params = { id: order.materials[0]!.materialId };
  await operator.call('updateMaterial', { params, body: { priceIdr: 70_000 } });
  await expect(total).toContainText('Rp2,305,000');
  await loseReply(page, 'PATCH', /^\/bookings\//, () =>
    dialogButton(page, 'Send proposal').click(),
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const { pendingChange } = await read(customer, order);
  const changed = await act(customer, order, {
    action: 'acceptChange',
    changeId: pendingChange!.id,
  });
  expect(changed).toMatchObject({
    totalIdr: 2_305_000,
    startDate: addDays(order.startDate, 7),
    jobs: [{ trade: { nameEn: 'Plumber' }, days: 2 }, { id: order.jobs[0]!.id }],
  });
  await confirmWithSuggestedCrews(page);
  expect((await read(operator, order)).money.chargedIdr).toBe(2_305_000);
});

test('her request is answered, and a form that it got ahead of keeps its text', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await orderBathroom(customer, (await saveAddress(customer)).id, daysFromNow(120));
  const { materialId } = order.materials[0]!;
  async function sheAsksFor(quantity: number) {
    const change = {
      id: crypto.randomUUID(),
      reason: 'More',
      materials: [{ materialId, quantity }],
    };
    await act(customer, order, { action: 'proposeChange', ...change });
    return change.id;
  }
  const { page } = await signedIn(operator, { viewport: deskSize, ...at(order) });
  const alert = dialog(page).getByRole('alert');

  await openAction(page, 'Propose a change');
  await fillChange(page, { reason: 'A rotten pipe', addJob: { trade: 'Plumber' } });
  const changeId = await sheAsksFor(13);
  await expect(alert).toContainText('Another change is still waiting');
  await act(operator, order, { action: 'acceptChange', changeId });
  await expect(alert).toContainText('Rp1,964,000 → Rp2,168,000');
  await dialogButton(page, 'Review and continue').click();
  await submitDialog(page, 'Send proposal');
  expect((await read(operator, order)).pendingChange).toMatchObject({
    reason: 'A rotten pipe',
    materials: [],
  });
  await withdrawChange(page);

  const withdrawn = await sheAsksFor(14);
  await openAction(page, 'Accept change');
  await act(customer, order, { action: 'withdrawChange', changeId: withdrawn });
  await sheAsksFor(99);
  await expect(alert).toContainText('no longer applies');
  await dialogButton(page, 'Cancel').click();

  await expect(page.getByTestId('pending-change')).toContainText('13 → 99');
  await openAction(page, 'Decline change');
  await fillDialog(page, { Reason: 'Out of stock' });
  await submitDialog(page, 'Decline change');
  await sheAsksFor(15);
  await page.goto(`/app/${at(order).path}`);
  await expect(page.getByTestId('pending-change')).toContainText('13 → 15');
  await acceptChange(page);
  expect((await read(operator, order)).materialsIdr).toBe(15 * 65_000);
});

test('a change that cannot be made says what to do instead', async ({ apiUser, signedIn }) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const worked = await sample(operator, { task: 'canComplete' });
  const { page } = await signedIn(operator, at(worked));
  await openAction(page, 'Propose a change');
  await fillDialog(page, { Days: '1', Workers: '1' });
  await expect(dialog(page).getByRole('alert')).toContainText('give a credit');
  await expect(dialogButton(page, 'Send proposal')).toBeDisabled();

  const order = await orderBathroom(customer, (await saveAddress(customer)).id, daysFromNow(120));
  const startDate = daysFromNow(130);
  const change = { id: crypto.randomUUID(), reason: 'Away', startDate };
  await act(customer, order, { action: 'proposeChange', ...change });
  const closedDates = [{ from: startDate, to: addDays(startDate, 2), name: 'Cuti bersama' }];
  await operator.call('updateSettings', { body: { closedDates } });
  await page.goto(`/app/${at(order).path}`);
  await openAction(page, 'Accept change');
  await dialogButton(page, 'Accept change').click();
  await expect(dialog(page).getByRole('alert')).toContainText('Decline it');
  await dialogButton(page, 'Decline change').click();
  await submitDialog(page, 'Decline change');
  expect((await read(operator, order)).pendingChange).toBeNull();
});
