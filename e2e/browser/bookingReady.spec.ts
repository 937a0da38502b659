import { finishedOrder } from '../support/finishedOrder';
import { setCementPrice } from '../support/renovations';
import { at, read } from './steps/bookings';
import {
  button,
  cement,
  countTaps,
  describeJob,
  field,
  firstOpenDay,
  saveAddress,
  shown,
  submitOrder,
} from './steps/customer';
import { changeCement, ordersOf } from './steps/draft';
import { expect, test } from './support/test';

// Every touch of the screen counts, the date's too, from Home as it opens.
test('a returning customer submits a leaking tap in 4 taps, at the price that Home showed', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her);
  const { page } = await signedIn(her, { locale: 'id-ID' });
  const tap = button(page, /^Keran bocor/);
  const offered = (await tap.getAttribute('aria-label'))!.replace(/\D/g, '');
  const taps = await countTaps(page);
  await tap.click();
  await page.getByRole('radio', { name: 'Besok' }).click();
  await button(page, 'Periksa pesanan').click();
  const id = await submitOrder(page, 'Ajukan pesanan');
  expect(await taps()).toBe(4);
  const order = await read(her, { id });
  expect(order).toMatchObject({ title: 'Keran bocor', totalIdr: Number(offered) });
  expect(order.materials).toHaveLength(2);

  // The browser's Back leaves the finished form behind.
  await page.goBack();
  await expect(tap).toBeVisible();
});

test('a common job replaces one that she only looked at, and asks about one that she changed', async ({
  signedIn,
}) => {
  const { page } = await signedIn('newCustomer');
  await button(page, /^Leaking tap/).click();
  await button(page, 'Back').click();
  await button(page, /^Blocked toilet/).click();
  await button(page, 'Change the details').click();
  await field(page, 'Job description').fill('Upstairs');
  await button(page, 'Back').click();
  await button(page, /^Leaking tap/).click();
  await button(page, 'Keep my order').click();
  await expect(shown(page, 'draft-card')).toContainText('Blocked toilet');
  await button(page, /^Leaking tap/).click();
  await button(page, 'Use this job').click();
  await button(page, 'Change the details').click();
  await expect(field(page, 'Order name')).toHaveValue('Leaking tap');
  await expect(field(page, 'Job description')).toHaveValue('');
});

test('she repeats an order from Home in 4 taps at today’s prices, and from the order with the same workers', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, person] = [await apiUser('operator'), await apiUser('newCustomer')];
  const her = { ...person, addressId: (await saveAddress(person)).id };
  await saveAddress(her, 'Bekasi');
  const earlier = await finishedOrder(operator, her);
  await setCementPrice(operator, 75_000);

  const { page } = await signedIn(her);
  const again = button(page, /^Order again/);
  await expect(again).toContainText('Dinding dapur');
  const taps = await countTaps(page);
  await again.click();
  await expect(shown(page, 'running-total')).toHaveText('Rp1,733,000');
  await firstOpenDay(page).click();
  await button(page, 'Review order').click();
  const id = await submitOrder(page);
  expect(await taps()).toBe(4);
  expect(await read(her, { id })).toMatchObject({
    title: 'Dinding dapur',
    addressId: her.addressId,
    totalIdr: 1_733_000,
    requestedWorkerIds: [],
  });
  await expect(shown(page, 'order-again')).toHaveCount(0);

  await changeCement(operator, { active: false });
  await page.goto(`/app/${at(earlier).path}`);
  await again.click();
  await expect(shown(page, 'left-out')).toContainText(`No longer offered:${cement}`);
  await page.getByRole('switch', { name: earlier.workers[0]!.name }).click();
  await firstOpenDay(page).click();
  await button(page, 'Review order').click();
  await expect(shown(page, 'left-out')).toBeVisible();
  await submitOrder(page);
  expect(await read(her, (await ordersOf(her))[0]!)).toMatchObject({
    materials: [],
    requestedWorkerIds: [earlier.workers[0]!.id],
  });

  await her.call('deleteAddress', { params: { id: her.addressId } });
  await operator.call('updateWorker', {
    params: { id: earlier.workers[0]!.id },
    body: { active: false },
  });
  await page.goto(`/app/${at(earlier).path}`);
  await again.click();
  await expect(shown(page, 'left-out')).toContainText('Jl. Melati 12');
  await expect(button(page, /^Address:.*Bekasi/)).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('Book Job and Add Materials open on what was fetched ahead', async ({ apiUser, signedIn }) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her);
  const { page } = await signedIn(her);
  const holdBack = async (path: string): Promise<void> => {
    const fetched = (wanted: string) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(wanted));
    await page.waitForFunction(fetched, path);
    await page.route(`**${path}*`, () => undefined);
  };
  await holdBack('/addresses');
  await describeJob(page);
  await expect(button(page, /^Address: Home/)).toBeVisible();
  await holdBack('/catalogue/materials');
  await button(page, 'Continue').click();
  await expect(shown(page, 'material-row').first()).toBeVisible();
});

test('every premium package is held against the standard warranty', async ({
  apiUser,
  signedIn,
}) => {
  await (await apiUser('operator')).call('updateSettings', { body: { warrantyDays: 100 } });
  const { page } = await signedIn('newCustomer', { path: 'book/premium' });
  const says = (name: RegExp, facts: string) =>
    expect(page.getByRole('radio', { name })).toContainText(
      new RegExp(facts.replaceAll(' ', '\\W*')),
    );
  await says(/^Supervised/, 'Warranty 180 days 80 days more Daily photo reports Included');
  await says(/^90-day/, 'Warranty 100 days As standard Daily photo reports None');
  await says(/^No premium/, 'Warranty 100 days As standard Daily photo reports None');
});
