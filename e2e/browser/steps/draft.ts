import type { Page, Route } from '@playwright/test';

import { limits } from '#contract';

import type { ApiUser } from '../../support/apiUser';
import type { Device } from '../support/device';
import { expect, test as base } from '../support/test';
import { button, describeJob, reviewWithCement, saveAddress } from './customer';

/** A customer with an address, on Book Job with 2 masons for 3 days from tomorrow. */
export const test = base.extend<{ customer: Device & ApiUser }>({
  async customer({ apiUser, signedIn }, use) {
    const person = await apiUser('newCustomer');
    await saveAddress(person);
    const customer = await signedIn(person);
    await describeJob(customer.page);
    await use(customer);
  },
});

export async function review(page: Page): Promise<void> {
  await reviewWithCement(page);
  await expect(button(page, 'Submit order')).toBeEnabled();
}

export async function changeCement(
  operator: ApiUser,
  body: { priceIdr: number } | { active: boolean },
) {
  const { items } = await operator.call('listMaterials', { query: { q: 'Semen 40 kg' } });
  await operator.call('updateMaterial', { params: { id: items[0]!.id }, body });
}

export async function ordersOf({ call }: ApiUser) {
  return (await call('listBookings', { query: { limit: limits.pageSize } })).items;
}

async function onNextSubmit(page: Page, handle: (route: Route) => Promise<void>): Promise<void> {
  let isHandled = false;
  await page.route('**/bookings/*', (route) => {
    if (isHandled || route.request().method() !== 'PATCH') return route.fallback();
    isHandled = true;
    return handle(route);
  });
}

/** Makes a change while her next submit is on its way, too late for the screen to hear of it. */
export function beforeSubmitArrives(page: Page, change: () => Promise<unknown>): Promise<void> {
  return onNextSubmit(page, (route) => change().then(() => route.fallback()));
}

/** Submits an order that arrives, as the connection drops and takes the reply with it. */
export async function submitUnheard(customer: Device & ApiUser): Promise<void> {
  const { page } = customer;
  const before = await ordersOf(customer);
  await onNextSubmit(page, async (route) => {
    await customer.loseServer();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Submit order').click();
  await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
  await expect.poll(() => ordersOf(customer)).toHaveLength(before.length + 1);
}

/** Changes what the app has saved of the draft, for its next start. */
export async function editStoredDraft(page: Page, saved: RegExp, instead: string): Promise<void> {
  await page.evaluate(
    ([pattern, replacement]) => {
      const key = Object.keys(localStorage).find((name) => name.endsWith('draft'))!;
      localStorage.setItem(key, localStorage.getItem(key)!.replace(pattern, replacement));
    },
    [saved, instead] as const,
  );
}
