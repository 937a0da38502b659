/** The operator's Schedule tab. Each step works at a desk and on a phone. */
import type { Locator, Page } from '@playwright/test';

import { expect } from '../support/test';
import { dialog, pickDay, pickShownDay, submitDialog } from './operator';

export const shortJob = (page: Page, customerName: string): Locator =>
  page.getByTestId('short-job').filter({ hasText: customerName });

/** Goes by the tab, and then to the week (on a phone, the day) of `day`. */
export async function openSchedule(page: Page, day?: string): Promise<void> {
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByTestId('schedule-grid')).toBeVisible();
  if (!day) return;
  await page.getByRole('button', { name: /^Go to a date/ }).click();
  await pickShownDay(page, day);
  await expect(page.getByTestId('schedule').locator('[aria-busy=true]')).toHaveCount(0);
}

export async function filterSchedule(
  page: Page,
  by: 'All trades' | 'All cities',
  choice: string,
): Promise<void> {
  await page.getByRole('button', { name: by }).click();
  await dialog(page).getByRole('radio', { name: choice, exact: true }).click();
}

/** Only rows near the window exist, so this scrolls from the top until his does. */
export async function workerRow(page: Page, name: string): Promise<Locator> {
  const row = page.getByTestId('worker-row').filter({ hasText: name });
  const grid = page.getByTestId('schedule-grid');
  await expect(async () => {
    if ((await row.count()) === 0) {
      await grid.evaluate((list) => {
        const scroller = [list, ...list.querySelectorAll('*')].find(
          (one) => getComputedStyle(one).overflowY === 'auto',
        )!;
        const { scrollTop, clientHeight, scrollHeight } = scroller;
        scroller.scrollTop =
          scrollTop + clientHeight >= scrollHeight - 1 ? 0 : scrollTop + clientHeight;
      });
    }
    await row.scrollIntoViewIfNeeded({ timeout: 150 });
    await expect(row).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  return row;
}

interface TimeOff {
  from: string;
  to: string;
  /** For the one job that he holds then: a name, or "Nobody for now". Left out, whoever is offered. */
  standIn?: string;
}

export async function markTimeOff(
  page: Page,
  name: string,
  { from, to, standIn }: TimeOff,
): Promise<void> {
  await (await workerRow(page, name)).getByRole('button', { name: `Time off for ${name}` }).click();
  await pickDay(page, 'First day off', from);
  await pickDay(page, 'Last day off', to);
  if (standIn) await chooseStandIn(page, standIn);
  await submitDialog(page, 'Save');
}

export async function chooseStandIn(page: Page, name: string): Promise<void> {
  await dialog(page)
    .getByRole('button', { name: /^Stand-in for/ })
    .click();
  await dialog(page).getByRole('radio', { name }).click();
}
