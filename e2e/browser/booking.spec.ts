import type { Locator, Page } from '@playwright/test';

import {
  button,
  cement,
  choosePhoto,
  countTaps,
  describeJob,
  enterAddress,
  field,
  firstOpenDay,
  reviewWithCement,
  saveAddress,
  shown,
  submitOrder,
  submittedOrder,
} from './steps/customer';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('a new customer is invited to book her first job', async ({ signedIn }) => {
  const { page } = await signedIn('newCustomer');
  await expect(button(page, /^Mason/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('heading', { name: 'Book your first job' })).toBeVisible();
  await button(page, 'Book a job').click();

  await button(page, 'Continue').click();
  await expect(page.getByText('Choose a trade to continue.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose a trade to continue.')).toBeVisible();
  await expect(page).toHaveURL(/\/book$/);
});

test('Continue brings a missing field into view', async ({ signedIn, apiUser }) => {
  const customer = await apiUser('newCustomer');
  await saveAddress(customer);
  const { page } = await signedIn(customer, { viewport: { width: 320, height: 568 } });
  await button(page, /^Mason/).click();
  await expect(button(page, /^Address: Home/)).toBeAttached();
  await expect(button(page, /^Start date:/)).not.toBeInViewport();
  await button(page, 'Continue').click();
  await expect(button(page, /^Start date:/)).toBeInViewport({ ratio: 1 });
});

test('labour, materials and the fee add up, and the order keeps what she entered', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('newCustomer');
  await describeJob(page);
  await expect(shown(page, 'labour')).toContainText('Rp900,000');
  await enterAddress(page);
  await field(page, 'Job description').fill('The wall <b>leaks</b>');
  await button(page, /Add photo/).click();
  await choosePhoto(page);
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 600);
  await expect(page.getByLabel('Uploading photo 1')).toBeHidden();
  await expectAccessible(page);

  await reviewWithCement(page);
  await expect(shown(page, 'price-labour')).toContainText('Rp900,000');
  await expect(shown(page, 'price-materials')).toContainText('Rp650,000');
  await expect(shown(page, 'price-fee')).toContainText('Rp78,000');
  await expect(shown(page, 'price-total')).toContainText('Rp1,628,000');
  await expect(
    page.getByText(/pay nothing until we confirm.*Delivery of the materials is included/),
  ).toBeVisible();
  await expectAccessible(page);

  const id = await submitOrder(page);
  await expect(shown(page, 'next-step')).toContainText('Submitted');
  await expect(shown(page, 'job-summary')).toContainText('The wall <b>leaks</b>');
  expect(await call('getBooking', { params: { id } })).toMatchObject({
    status: 'submitted',
    totalIdr: 1_628_000,
    photoUrls: [expect.any(String)],
  });

  await button(page, 'Back').click();
  await expect(shown(page, 'order-card')).toHaveCount(1);
});

test('materials are found by category, and a quantity is read as people type it', async ({
  signedIn,
  apiUser,
}) => {
  const customer = await apiUser('newCustomer');
  await saveAddress(customer);
  const { page } = await signedIn(customer);
  await describeJob(page);
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Cement & sand', exact: true }).click();
  await expect(button(page, 'Add Concrete block')).toBeHidden();

  await button(page, `Add ${cement}`).click();
  await field(page, cement).fill('0,125');
  await expect(page.getByRole('alert')).toContainText(/decimal/);
  await expect(button(page, 'Review order')).toBeDisabled();
  await field(page, cement).fill('2,5');
  await expect(shown(page, 'running-total')).toHaveText('Rp1,062,500');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Chosen 1' }).click();
  await expect(shown(page, 'material-row')).toHaveCount(1);
  await expect(field(page, cement)).toHaveValue('2.5');
  await button(page, 'Review order').click();
  await expect(shown(page, 'price-material')).toContainText('2.5 bags × Rp65,000');
});

test('a package chosen from Home starts an order, and can be removed again', async ({
  signedIn,
  apiUser,
}) => {
  const customer = await apiUser('newCustomer');
  await saveAddress(customer);
  const { page } = await signedIn(customer);
  await button(page, /Premium services/).click();
  await page.getByRole('radio', { name: /90-day warranty/ }).click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await button(page, /^Trade:/).click();
  await page.getByRole('radio', { name: /Mason/ }).click();
  await firstOpenDay(page).click();
  await button(page, 'Continue').click();
  await button(page, 'Skip materials').click();
  await expect(shown(page, 'price-total')).toContainText('Rp508,000');

  await button(page, 'Remove the premium service').click();
  await expect(shown(page, 'price-total')).toContainText('Rp158,000');
  const id = await submitOrder(page);
  expect(await customer.call('getBooking', { params: { id } })).toMatchObject({
    premiumPackageId: null,
    totalIdr: 158_000,
  });
});

test('an unserved city says so at once, blocks Submit and offers the free consultation', async ({
  signedIn,
}) => {
  const { page } = await signedIn('newCustomer');
  const notServed = page.getByText('Not yet served in this city').filter({ visible: true });
  await describeJob(page);
  await button(page, /^Address:/).click();
  await button(page, /^City:/).click();
  await page.getByRole('searchbox').fill('Cikarang');
  await page.getByRole('radio', { name: 'Another city' }).click();
  await field(page, 'City or regency').fill('kota  BEKASI');
  await expect(notServed).toBeHidden();
  await field(page, 'City or regency').fill('Kabupaten Bekasi');
  await expect(notServed).toBeVisible();
  await field(page, 'Street and number').fill('Jl. Kenanga 3');
  await button(page, 'Use this address').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Continue').click();
  await expect(page.getByText('Choose an address in a city that we serve.')).toBeVisible();
  await page.goto('/app/book/review');
  await expect(button(page, 'Submit order')).toBeDisabled();
  await expect(notServed).toBeVisible();
  await button(page, 'Start a free consultation').click();
  await expect(page).toHaveURL(/consult\/new/);
});

test('a phone in Los Angeles books by the calendar of the job’s city', async ({
  signedIn,
  apiUser,
}) => {
  const customer = await apiUser('newCustomer');
  const operator = await apiUser('operator');
  await operator.call('createCity', {
    body: { name: 'Manado', lat: 1.48, lng: 124.84, timeZone: 'Asia/Makassar' },
  });
  await saveAddress(customer, 'Manado');
  await saveAddress(customer);
  const { page } = await signedIn(customer, { timezoneId: 'America/Los_Angeles' });
  // 23:30 on the 6th in Jakarta, and already the 7th in Manado.
  await page.clock.setFixedTime('2027-04-06T16:30:00Z');
  await describeJob(page);
  await expect(button(page, /^Start date:/)).toContainText('Wed, 7 Apr 2027');
  await button(page, 'Continue').click();
  await button(page, 'Skip materials').click();
  await expect(shown(page, 'job-summary')).toContainText('7–9 Apr 2027');

  await button(page, 'Edit the job').click();
  await button(page, /^Address:/).click();
  await page.getByRole('radio', { name: /Manado/ }).click();
  await expect(page.getByRole('alert')).toContainText('The start date is too early');
  await firstOpenDay(page).click();
  await expect(button(page, /^Start date:/)).toContainText('Thu, 8 Apr 2027');
});

test('a repeat customer orders from Home in 6 taps, at her last address', async ({
  signedIn,
  apiUser,
}) => {
  const customer = await apiUser('newCustomer');
  const usual = await saveAddress(customer);
  await saveAddress(customer, 'Bekasi');
  await submittedOrder(customer, usual.id);
  const { page } = await signedIn(customer);
  const taps = await countTaps(page);

  await button(page, /^Painter/).click();
  await firstOpenDay(page).click();
  await field(page, 'Job description').click();
  await page.keyboard.type('Repaint the fence');
  await button(page, 'Continue').click();
  await button(page, 'Skip materials').click();
  const id = await submitOrder(page);

  expect(await taps()).toBe(6);
  expect(await customer.call('getBooking', { params: { id } })).toMatchObject({
    addressId: usual.id,
  });
});

test('on a slow network, Continue waits for her usual address', async ({ signedIn, apiUser }) => {
  const customer = await apiUser('newCustomer');
  await saveAddress(customer);
  const { page } = await signedIn(customer);
  let answer = (): void => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(
    ({ pathname }) => pathname.endsWith('/addresses'),
    (route) => answered.then(() => route.fallback()),
  );
  await page.goto('/app/');
  await describeJob(page);
  await expect(button(page, 'Continue')).toBeDisabled();
  answer();
  await button(page, 'Continue').click();
  await expect(button(page, 'Skip materials')).toBeVisible();
});

async function tabTo(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeEnabled();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('a first order can be placed by keyboard alone', async ({ signedIn }) => {
  const { page, call } = await signedIn('newCustomer');
  async function press(target: Locator, key = 'Enter') {
    await tabTo(page, target);
    await page.keyboard.press(key);
  }
  async function type(target: Locator, text: string) {
    await press(target, 'ControlOrMeta+a');
    await page.keyboard.type(text);
  }

  await press(button(page, /^Mason/));
  await type(field(page, 'Workers'), '2');
  await type(field(page, 'Days'), '3');
  await press(button(page, /^Address:/));
  await press(button(page, /^City:/));
  await press(page.getByRole('radio', { name: 'Bekasi' }));
  await type(field(page, 'Street and number'), 'Jl. Melati 12');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page.getByRole('radio', { name: 'Tomorrow' }), 'Space');
  await press(button(page, 'Continue'));
  await type(page.getByLabel('Search materials'), 'semen 40');
  await expect(button(page, 'Add Concrete block')).toBeHidden();
  await press(button(page, `Add ${cement}`));
  await type(field(page, cement), '10');
  await press(button(page, 'Review order'));
  await press(button(page, 'Submit order'));

  await expect(shown(page, 'next-step')).toContainText('Submitted');
  expect((await call('listBookings', { query: {} })).items).toMatchObject([
    { totalIdr: 1_628_000, city: 'Bekasi' },
  ]);
});
