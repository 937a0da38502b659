/** Each step works on a phone and at a desk. */
import { expect, type Locator, type Page } from '@playwright/test';

import { button, shown } from './customer';
import { pickDay, submitDialog } from './operator';

type Span = 'Today' | 'Tomorrow' | '7 days';

export async function openDeliveries(page: Page, span: Span = 'Today'): Promise<void> {
  await page.goto('/app/schedule/deliveries');
  await page.getByRole('radio', { name: span }).click();
}

/** A desk shows both lists. */
export async function showList(page: Page, list: 'To deliver' | 'To buy'): Promise<void> {
  if (page.viewportSize()!.width < 900) await page.getByRole('radio', { name: list }).click();
}

/** On the Deliveries screen, or on the operator's screen for the order. */
export const tickOf = (page: Page, code: string, what = 'Materials'): Locator =>
  page.getByRole('checkbox', { name: `Delivered: ${what}, ${code}` }).filter({ visible: true });

export async function setDelivered(
  page: Page,
  code: string,
  isDelivered = true,
  what?: string,
): Promise<void> {
  const tick = tickOf(page, code, what);
  await expect(tick).toBeChecked({ checked: !isDelivered });
  await tick.click();
  const delivery = shown(page, 'delivery').filter({ has: tick });
  await expect(delivery.getByText(/^Delivered \w/)).toHaveCount(isDelivered ? 1 : 0);
}

export async function setDeliveryDate(
  page: Page,
  code: string,
  day: string,
  what = 'Materials',
): Promise<void> {
  await button(page, `Change date: ${what}, ${code}`).click();
  await pickDay(page, 'Deliver on', day);
  await submitDialog(page, 'Save');
}

/** Gives the text, which a browser without a share sheet copies. */
export async function shareList(page: Page, list: 'To deliver' | 'To buy'): Promise<string> {
  await showList(page, list);
  await button(
    page,
    list === 'To buy' ? 'Share the list to buy' : 'Share the list for the driver',
  ).click();
  await expect(page.getByText('List copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}
