import { addDays } from '#contract';

import { at, newOrder, read, sample } from './steps/bookings';
import {
  admin,
  assignAndConfirm,
  boardRow,
  boardSearch,
  dialog,
  dialogButton,
  fillDialog,
  openAction,
  pickDay,
  submitDialog,
} from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

test('the crew list says why a worker is not free, and a reschedule swaps them', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const [first, second] = [await newOrder(customer), await newOrder(customer)];
  const { page } = await signedIn(operator, at(first));
  const [name] = await assignAndConfirm(page);

  await page.goto(`/app/${at(second).path}`);
  await openAction(page, 'Reschedule');
  const worker = dialog(page).getByRole('checkbox', { name });
  await expect(worker).toContainText(`Busy with ${first.code}`);
  await expect(worker).toBeDisabled();
  await expect(dialog(page).getByText('based in another city: Depok')).toBeVisible();
  await expectAccessible(page);
  await pickDay(page, 'New start date', addDays(first.endDate, 1));
  await worker.check();
  await submitDialog(page, 'Reschedule');

  await openAction(page, 'Reschedule');
  await pickDay(page, 'New start date', first.endDate);
  await expect(dialog(page).getByText('Someone in the crew is busy')).toBeVisible();
  await expect(dialogButton(page, 'Reschedule')).toBeDisabled();
  await worker.uncheck();
  await dialog(page).getByRole('checkbox', { disabled: false }).first().check();
  await submitDialog(page, 'Reschedule');

  const moved = await read(operator, second);
  expect(moved.startDate).toBe(first.endDate);
  expect(moved.workers).toHaveLength(1);
  expect(moved.workers[0]!.name).not.toBe(name);
});

test('the job sheet has what the crew needs in Indonesian, and no prices', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const { items } = await operator.call('listBookings', { query: { view: 'active' } });
  const booking = await read(
    operator,
    items.find(({ materialsIdr }) => materialsIdr > 0)!,
  );
  const { page } = await signedIn(operator, at(booking));
  await openAction(page, 'Share job sheet');
  await expect(page.getByText('Job sheet copied')).toBeVisible();

  const sheet = await page.evaluate(() => navigator.clipboard.readText());
  const { code, address, description, materials, startDate } = booking;
  for (const part of [
    code,
    startDate.slice(0, 4),
    address!.line,
    `query=${address!.pinPlaced ? address!.lat.toFixed(6) : encodeURIComponent(address!.line)}`,
    description,
    `Material\n- ${materials[0]!.name}`,
    `${booking.days} hari`,
  ]) {
    expect(sheet).toContain(part);
  }
  expect(sheet).not.toContain('Rp');
});

test('search finds a booking by code, name, phone or amount, whatever the filter', async ({
  apiUser,
  signedIn,
}) => {
  const customer = await apiUser('newCustomer');
  await customer.call('updateMe', { body: { name: 'Zulaikha Wardani' } });
  const order = await newOrder(customer);
  const { page } = await signedIn('operator', { path: '?filter=completed' });

  const localPhone = customer.user.phone.replace(/^\+62(\d{3})/, '0$1-');
  for (const typed of [order.code.toLowerCase(), 'wardani', localPhone, 'Rp945.000']) {
    await boardSearch(page).fill('nobody at all');
    await expect(page.getByText('No booking matches')).toBeVisible();
    await boardSearch(page).fill(typed);
    await expect(boardRow(page, order.code)).toBeVisible();
  }
});

test('the board follows new bookings live, and pages to the last of them', async ({
  apiUser,
  signedIn,
}) => {
  const { page, call } = await signedIn('operator', { path: '?filter=toConfirm' });
  const waiting = (await call('countBookings', {})).tasks.toConfirm;
  await expect(page.getByRole('radio', { name: `To confirm ${waiting}` })).toBeChecked();

  let last = '';
  for (let customers = 0; customers < 5; customers++) {
    const customer = await apiUser('newCustomer');
    for (let orders = 0; orders < 5; orders++) last = (await newOrder(customer)).code;
  }
  await expect(page.getByRole('radio', { name: `To confirm ${waiting + 25}` })).toBeVisible();
  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(boardRow(page, last)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('at a desk', () => {
  test('the filter and the open booking survive a reload, and Back steps through them', async ({
    signedIn,
  }) => {
    const { page, call } = await signedIn('operator', { viewport: deskSize });
    const { items } = await call('listBookings', { query: { task: 'toConfirm' } });
    const [first, second] = items.map(({ code }) =>
      admin(page).getByRole('heading', { name: code }),
    );
    await expect(admin(page)).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('radio', { name: /^To confirm/ }).click();
    await expect(first!).toBeVisible();
    await boardRow(page, items[1]!.code).click();
    await expect(page).toHaveURL(new RegExp(`filter=toConfirm&order=${items[1]!.id}`));
    await page.goBack();
    await expect(first!).toBeVisible();
    await page.goForward();
    await expect(second!).toBeVisible();

    await page.reload();
    await expect(second!).toBeVisible();
    await expect(page.getByRole('radio', { name: /^To confirm/ })).toBeChecked();
    await page.getByRole('tab', { name: 'Catalogue' }).click();
    await expect(page).toHaveURL(/catalogue/);
    await page.goBack();
    await expect(second!).toBeVisible();
    await page.goBack();
    await expect(first!).toBeVisible();
  });

  test('confirming takes two clicks a booking, and opens the next', async ({ signedIn }) => {
    const { page, call } = await signedIn('operator', {
      viewport: deskSize,
      path: '?filter=toConfirm',
    });
    const { items } = await call('listBookings', { query: { task: 'toConfirm' } });
    expect(items.length).toBeGreaterThan(1);
    for (const { code } of items) {
      await expect(admin(page).getByRole('heading', { name: code })).toBeVisible();
      await openAction(page, 'Assign and confirm');
      await submitDialog(page, 'Confirm booking');
    }
    await expect(page.getByText('All caught up')).toBeVisible();
  });

  test('Enter verifies a proof, and a short amount is pointed out first', async ({ signedIn }) => {
    const operator = await signedIn('operator', {
      viewport: deskSize,
      path: '?filter=proofToCheck',
    });
    const booking = await sample(operator, { task: 'proofToCheck' });
    const { page } = operator;
    await openAction(page, 'Verify payment');
    await expect(dialog(page).getByLabel('Amount received')).toBeFocused();
    await fillDialog(page, { 'Amount received': `${booking.money.dueNowIdr - 2_500}` });
    await expect(dialog(page).getByText('Rp2,500 stays due.')).toBeVisible();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await read(operator, booking)).toMatchObject({
      status: 'confirmed',
      money: { dueNowIdr: 2_500 },
    });
  });

  test('a late start is explained, and an overdue job is completed', async ({
    apiUser,
    signedIn,
  }) => {
    const operator = await apiUser('operator');
    const late = await sample(operator, { task: 'startPassed', status: 'paid' });
    const overdue = await sample(operator, { task: 'canComplete' });
    const { page } = await signedIn(operator, { viewport: deskSize, ...at(late) });
    await openAction(page, 'Start job');
    await expect(dialog(page).getByText('This is a late start')).toBeVisible();
    await submitDialog(page, 'Start job');
    const started = await read(operator, late);
    expect(started.status).toBe('in_progress');
    expect(started.startDate > late.startDate).toBe(true);

    await boardRow(page, overdue.code).click();
    await expect(admin(page).getByRole('heading', { name: overdue.code })).toBeVisible();
    await openAction(page, 'Complete job');
    await submitDialog(page, 'Complete job');
    expect((await read(operator, overdue)).status).toBe('completed');
  });
});
