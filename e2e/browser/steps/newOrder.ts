/** An operator takes an order over the phone, on a phone or at a desk. */
import { expect, type Page } from '@playwright/test';

import { button, enterAddress, field, firstOpenDay, reviewWithCement } from './customer';
import { admin } from './operator';

export interface Caller {
  phone: string;
  name: string;
}

export const phoneField = 'Customer’s phone number';
export const nameField = 'Customer’s name';

/** From the board, for a number that is not on file. It stays on New order. */
export async function takeDownCaller(page: Page, { phone, name }: Caller): Promise<void> {
  await button(page, 'New order').click();
  await field(page, phoneField).fill(phone);
  await field(page, nameField).fill(name);
}

/** From New order to Review, from the first open day. */
export async function reviewCommonJob(page: Page, job = /^Leaking tap/): Promise<void> {
  await button(page, job).click();
  await enterAddress(page);
  await firstOpenDay(page).click();
  await button(page, 'Review order').click();
}

/** From New order to Review: masons from the first open day, and 10 sacks of cement. */
export async function reviewMasons(page: Page, { workers = 2, days = 3 } = {}): Promise<void> {
  await button(page, 'Continue').click();
  await button(page, /^Trade:/).click();
  await page.getByRole('radio', { name: /^Mason/ }).click();
  await field(page, 'Workers').fill(String(workers));
  await field(page, 'Days').fill(String(days));
  await enterAddress(page);
  await firstOpenDay(page).click();
  await reviewWithCement(page);
}

/** The id of the order whose admin screen opens. */
export async function openedOrderId(page: Page): Promise<string> {
  const inUrl = /(?<=\/orders\/|[?&]order=)[\w-]{36}/;
  await expect(admin(page)).toBeVisible();
  await expect(page).toHaveURL(inUrl);
  return inUrl.exec(page.url())![0];
}

/** From the board to the order's admin screen. By default it is Rp1,628,000. Returns its id. */
export async function takePhoneOrder(
  page: Page,
  caller: Caller,
  crew?: { workers?: number; days?: number },
): Promise<string> {
  await takeDownCaller(page, caller);
  await reviewMasons(page, crew);
  await button(page, 'Submit order').click();
  return openedOrderId(page);
}
