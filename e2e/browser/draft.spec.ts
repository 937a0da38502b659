import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/apiUser';
import {
  button,
  cement,
  choosePhoto,
  describeJob,
  enterAddress,
  field,
  reviewWithCement,
  saveAddress,
  shown,
  submitOrder,
} from './steps/customer';
import type { Device } from './support/device';
import { expect, test as base } from './support/test';

/** A customer with an address, on Book Job with 2 masons for 3 days from tomorrow. */
const test = base.extend<{ customer: Device & ApiUser }>({
  async customer({ apiUser, signedIn }, use) {
    const person = await apiUser('newCustomer');
    await saveAddress(person);
    const customer = await signedIn(person);
    await describeJob(customer.page);
    await use(customer);
  },
});

async function review(page: Page): Promise<void> {
  await reviewWithCement(page);
  await expect(button(page, 'Submit order')).toBeEnabled();
}

async function changeCement(operator: ApiUser, body: { priceIdr: number } | { active: boolean }) {
  const { items } = await operator.call('listMaterials', { query: { q: 'Semen 40 kg' } });
  await operator.call('updateMaterial', { params: { id: items[0]!.id }, body });
}

async function ordersOf({ call }: ApiUser) {
  return (await call('listBookings', { query: {} })).items;
}

test('the draft survives a restart and going back, until she discards it', async ({
  customer: { page },
}) => {
  await field(page, 'Job description').fill('Cracked wall');
  await review(page);
  await page.reload();
  await expect(shown(page, 'price-total')).toContainText('Rp1,628,000');

  await page.goto('/app/');
  await expect(shown(page, 'draft-card')).toContainText('2 workers · 3 days · 1 material');
  await button(page, 'Continue order').click();
  await button(page, 'Continue').click();
  await expect(field(page, cement)).toHaveValue('10');
  await button(page, 'Back').click();
  await expect(field(page, 'Job description')).toHaveValue('Cracked wall');
  await button(page, 'Back').click();

  await button(page, /^Painter/).click();
  await button(page, /Change it to Painter/).click();
  await expect(field(page, 'Job description')).toHaveValue('Cracked wall');
  await button(page, 'Back').click();

  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await page.reload();
  await expect(button(page, /^Mason/)).toBeVisible();
  await expect(shown(page, 'draft-card')).toBeHidden();
});

for (const path of ['book/review', '']) {
  test(`a submit whose reply is lost makes one order, after a restart at /${path}`, async ({
    customer,
  }) => {
    const { page } = customer;
    await review(page);
    await page.route('**/bookings/*', async (route) => {
      if (route.request().method() !== 'PATCH') return route.fallback();
      await customer.loseServer();
      await route.fetch();
      await route.abort();
    });
    await button(page, 'Submit order').click();
    await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
    await expect.poll(() => ordersOf(customer)).toHaveLength(1);

    await page.goto(`/app/${path}`);
    customer.regainServer();
    await expect(
      page.getByText(/We are finding your workers/).filter({ visible: true }),
    ).toBeVisible();
    await expect(page.getByTestId('draft-card')).toHaveCount(0);
    expect(await ordersOf(customer)).toHaveLength(1);
  });
}

test('a submit that never arrived does not fire by itself when the server is back', async ({
  customer,
}) => {
  const { page } = customer;
  await review(page);
  await page.route('**/bookings/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Submit order').click();
  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await customer.loseServer();
  await expect(button(page, 'Submit order')).toBeDisabled();

  customer.regainServer();
  await expect(button(page, 'Submit order')).toBeEnabled();
  expect(await ordersOf(customer)).toEqual([]);
  await submitOrder(page);
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a price that changed is shown, and she is asked again', async ({ customer, apiUser }) => {
  const { page } = customer;
  await review(page);
  await changeCement(await apiUser('operator'), { priceIdr: 70_000 });
  await button(page, /Add a premium service/).scrollIntoViewIfNeeded();
  await button(page, 'Submit order').click();

  await expect(shown(page, 'price-changes')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'price-changes')).toContainText(
    'Cement, 40 kgWas Rp65,000, now Rp70,000',
  );
  await expect(shown(page, 'running-total')).toHaveText('Rp1,680,000');
  expect(await ordersOf(customer)).toEqual([]);
  await submitOrder(page, 'Accept, submit');
  expect(await ordersOf(customer)).toMatchObject([{ totalIdr: 1_680_000 }]);
});

test('a withdrawn material is named, and the order goes on without it', async ({
  customer,
  apiUser,
}) => {
  const { page } = customer;
  await review(page);
  await changeCement(await apiUser('operator'), { active: false });
  await button(page, 'Submit order').click();

  await expect(page.getByText('No longer offered').locator('..')).toContainText(cement);
  await button(page, 'Remove from my order').click();
  await submitOrder(page);
  expect(await ordersOf(customer)).toMatchObject([{ totalIdr: 945_000 }]);
});

test('an address removed on another phone is asked for again on Review', async ({ customer }) => {
  const { page, call } = customer;
  await review(page);
  const { items } = await call('listAddresses', { query: {} });
  await call('deleteAddress', { params: { id: items[0]!.id } });
  await button(page, 'Submit order').click();

  await expect(page.getByText('That address was removed')).toBeVisible();
  await expect(button(page, 'Address: Choose an address')).toBeVisible();
  await enterAddress(page, 'Bekasi');
  await submitOrder(page);
  expect(await ordersOf(customer)).toMatchObject([{ city: 'Bekasi' }]);
});

/** Leaves the app, changes what it saved of the draft, and opens Review. */
async function reopenWith(page: Page, saved: RegExp, instead: string): Promise<void> {
  await page.evaluate(
    ([pattern, replacement]) => {
      const key = Object.keys(localStorage).find((name) => name.endsWith('draft'))!;
      localStorage.setItem(key, localStorage.getItem(key)!.replace(pattern, replacement));
    },
    [saved, instead] as const,
  );
  await page.goto('/app/book/review');
}

test('an old draft asks for a new start date', async ({ customer }) => {
  const { page } = customer;
  await review(page);
  await reopenWith(page, /"startDate":"[\d-]+"/, '"startDate":"2024-01-01"');

  await expect(page.getByRole('alert')).toContainText('The start date is too early');
  await expect(button(page, 'Submit order')).toBeDisabled();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await submitOrder(page);
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('an old draft asks again for a photo that the server no longer has', async ({ customer }) => {
  const { page } = customer;
  await button(page, /Add photo/).click();
  await choosePhoto(page);
  await expect(button(page, 'Photo 1').locator('img')).toHaveAttribute('src', /size=thumb/);
  await reopenWith(page, /photos\/[\w-]+/, 'photos/00000000-0000-4000-8000-000000000000');

  await button(page, 'Add 1 photo again').click();
  await expect(field(page, 'Workers')).toHaveValue('2');
  await expect(button(page, 'Photo 1')).toBeHidden();
  await review(page);
});

test('a photo that failed to upload holds the form until it is sent again', async ({
  customer: { page },
}) => {
  await page.route('**/uploads', (route) => route.abort(), { times: 1 });
  await button(page, /Add photo/).click();
  await choosePhoto(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('Retry or remove the photo that failed.')).toBeVisible();
  // Each press leads back to the photo, and none to the next step.
  await field(page, 'Workers').scrollIntoViewIfNeeded();
  await button(page, 'Continue').click();
  await expect(button(page, 'Upload photo 1 again')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Book a job' })).toBeVisible();

  await button(page, 'Upload photo 1 again').click();
  await expect(page.getByText(/Retry or remove|Wait for the photos/)).toBeHidden();
  await review(page);
  await expect(shown(page, 'job-summary').getByRole('button', { name: 'Photo 1' })).toBeVisible();
});

test('a photo that could not be shown appears once the server is back', async ({ customer }) => {
  const { page } = customer;
  await button(page, /Add photo/).click();
  await choosePhoto(page);
  const thumbnail = button(page, 'Photo 1').locator('img');
  await expect(thumbnail).toHaveAttribute('src', /size=thumb/);

  await customer.loseServer();
  await page.reload();
  await expect(shown(page, 'offline-banner')).toBeVisible();
  await expect(thumbnail).toHaveCount(0);
  customer.regainServer();
  await expect(thumbnail).toHaveAttribute('src', /size=thumb/);
});
