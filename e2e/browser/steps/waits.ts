/** Journeys that give their number of waits on the network. The benchmark takes them too. */
import type { Locator, Page } from '@playwright/test';

import type { CountWaits } from '../support/waits';
import { button, firstOpenDay, shown } from './customer';

const enabled = (control: Locator): Locator =>
  control.and(control.page().locator(':not([aria-disabled="true"], [aria-busy="true"])'));

/** From the code's last digit to a Home with her active orders, the common jobs and the trades. */
export function waitsToHome(
  page: Page,
  count: CountWaits,
  signIn: () => Promise<unknown>,
  commonJob: RegExp,
): Promise<number> {
  const home = page
    .locator('body')
    .filter({ has: page.getByRole('heading', { name: 'Active orders' }) })
    .filter({ has: button(page, commonJob) })
    .filter({ has: button(page, /^Mason, /) });
  return count(signIn, home);
}

/** From Home, for a customer with a saved address. */
export async function waitsByTrade(page: Page, count: CountWaits): Promise<number> {
  const addMaterial = shown(page, 'material-row').getByRole('button', { name: /^Add / });
  const toBookJob = await waitsToBookJob(page, count, /^Mason, /, 'Continue');
  const toMaterials = await count(() => button(page, 'Continue').click(), addMaterial);
  await addMaterial.first().click();
  return toBookJob + toMaterials + (await waitsToSubmitted(page, count));
}

export async function waitsByCommonJob(
  page: Page,
  count: CountWaits,
  commonJob: RegExp,
): Promise<number> {
  const toBookJob = await waitsToBookJob(page, count, commonJob, 'Review order');
  return toBookJob + (await waitsToSubmitted(page, count));
}

async function waitsToBookJob(
  page: Page,
  count: CountWaits,
  pick: RegExp,
  goOn: string,
): Promise<number> {
  const waits = await count(() => button(page, pick).first().click(), enabled(button(page, goOn)));
  await firstOpenDay(page).click();
  return waits;
}

async function waitsToSubmitted(page: Page, count: CountWaits): Promise<number> {
  const submit = button(page, 'Submit order');
  const toPriced = await count(() => button(page, 'Review order').click(), enabled(submit));
  const status = page.getByText('Submitted', { exact: true }).filter({ visible: true });
  return toPriced + (await count(() => submit.click(), status));
}
