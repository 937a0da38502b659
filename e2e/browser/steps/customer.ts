import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

import { addDays, dateIn, type Address, type BookingDetail } from '#contract';

import type { ApiUser } from '../../support/apiUser';
import { addMaterial } from './materials';

export const cement = 'Cement, 40 kg';

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('textbox', { name, exact: true });

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true });

/** The first of the suggested start dates: tomorrow, unless the firm is closed then. */
export const firstOpenDay = (page: Page): Locator =>
  page.getByRole('radiogroup', { name: 'The next few days' }).getByRole('radio').first();

/** Gives the function that says how often the page has been tapped since. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  const taps = await page.evaluateHandle(() => {
    const counted = { count: 0 };
    addEventListener('pointerdown', () => counted.count++, true);
    return counted;
  });
  return () => taps.evaluate(({ count }) => count);
}

export function saveAddress(customer: ApiUser, city = 'Jakarta Selatan'): Promise<Address> {
  return customer.call('createAddress', {
    body: { label: 'Home', line: 'Jl. Melati 12', city, lat: -6.27, lng: 106.81 },
  });
}

/** 2 masons for 3 days some weeks ahead, submitted through the API. */
export async function submittedOrder(
  customer: ApiUser,
  addressId: string,
  daysAhead = 40,
): Promise<BookingDetail> {
  const trades = await customer.call('listTrades', { query: { q: 'Tukang Bangunan' } });
  const startDate = addDays(dateIn('Asia/Jakarta', Date.now()), daysAhead);
  const { id, totalIdr } = await customer.call('createBooking', {
    body: {
      tradeId: trades.items[0]!.id,
      workerCount: 2,
      days: 3,
      startDate,
      description: '',
      addressId,
    },
  });
  return customer.call('actOnBooking', {
    params: { id },
    body: { action: 'submit', expectedTotalIdr: totalIdr },
  });
}

/** From Home: 2 masons for 3 days from tomorrow. It stays on Book Job. */
export async function describeJob(page: Page): Promise<void> {
  await button(page, /^Mason/).click();
  await field(page, 'Workers').fill('2');
  await field(page, 'Days').fill('3');
  await firstOpenDay(page).click();
}

/** On Book Job, for a customer with no saved address. */
export async function enterAddress(page: Page, city = 'Jakarta Selatan'): Promise<void> {
  await button(page, /^Address:/).click();
  await button(page, /^City:/).click();
  await page.getByRole('radio', { name: city }).click();
  await field(page, 'Street and number').fill('Jl. Melati 12');
  await button(page, 'Use this address').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** From Book Job, through Add Materials, to Review. */
export async function reviewWithCement(page: Page, quantity = '10'): Promise<void> {
  await button(page, 'Continue').click();
  await page.getByLabel('Search materials').fill('semen 40');
  await addMaterial(page, cement, quantity);
  await button(page, 'Review order').click();
}

/** From Review. Returns the id of the order. */
export async function submitOrder(page: Page, label = 'Submit order'): Promise<string> {
  await button(page, label).click();
  await page.waitForURL(/\/orders\/[\w-]{36}$/);
  return page.url().slice(-36);
}

/** From a chat with one plan to book, for a customer with a saved address. It stays on Review. */
export async function reviewPlan(page: Page): Promise<void> {
  await button(page, 'Book this plan').click();
  await firstOpenDay(page).click();
  await button(page, 'Review order').click();
}

/** From the plan's card to a submitted order, which must take 4 taps. Returns the id of the order. */
export async function bookPlan(page: Page): Promise<string> {
  const taps = await countTaps(page);
  await reviewPlan(page);
  const id = await submitOrder(page);
  expect(await taps()).toBe(4);
  return id;
}

export async function choosePhoto(
  page: Page,
  library = button(page, 'Choose from library'),
): Promise<void> {
  const buffer = await sharp({
    create: { width: 600, height: 900, channels: 3, background: '#2f6fb0' },
  })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await library.click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function uploadProof(page: Page): Promise<void> {
  await button(page, /^Upload (proof of payment|a new proof)$/).click();
  await choosePhoto(page);
  await button(page, 'Send proof').click();
  await expect(shown(page, 'next-step')).toContainText('We are checking your proof');
}
