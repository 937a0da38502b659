import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { formatNearDate, type BookingDetail, type CalendarDate } from '#contract';

import type { ApiUser } from '../../support/apiUser';
import { daysFromNow } from '../../support/orders';
import { act, confirmedOrder, receiveCash } from './bookings';
import { submitDialog } from './operator';

export const daysWorkedPath = (from: CalendarDate, to: CalendarDate): string =>
  `days-worked?from=${from}&to=${to}`;

/** A worker's card on Days worked. */
export const daysOfWorker = (page: Page, name: string): Locator =>
  page.getByTestId('worker-days').filter({ has: page.getByText(name, { exact: true }) });

export const dayButton = (within: Locator, day: CalendarDate, isStruck = false): Locator =>
  within.getByRole('button', {
    name: formatNearDate(day, 'en') + (isStruck ? ', struck out' : ''),
    exact: true,
  });

/** `within` is a worker's card, or his page. */
export async function strikeOut(within: Locator, day: CalendarDate): Promise<void> {
  await dayButton(within, day).click();
  await submitDialog(within.page(), 'Strike out');
  await expect(dayButton(within, day, true)).toBeVisible();
}

export async function putBack(within: Locator, day: CalendarDate): Promise<void> {
  await dayButton(within, day, true).click();
  await submitDialog(within.page(), 'Put back');
  await expect(dayButton(within, day)).toBeVisible();
}

/** Saves the period that is on screen as CSV, and gives its lines by their English headers. */
export async function exportDaysWorked(page: Page): Promise<Record<string, string>[]> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'CSV', exact: true }).click();
  const csv = await readFile(await (await download).path());
  return parse<Record<string, string>>(csv, { bom: true, columns: true });
}

/** On a server that is a day behind: a new worker starts three days' work, with no rest day among them. */
export async function startedYesterday(
  operator: ApiUser,
  customer: ApiUser,
  name: string,
): Promise<BookingDetail> {
  await operator.call('updateSettings', { body: { restDays: [] } });
  const order = await confirmedOrder(operator, customer);
  const { id } = await operator.call('createWorker', {
    body: { name, tradeId: order.tradeId, phone: '+6285511122233', city: order.city ?? '' },
  });
  await act(operator, order, { action: 'reschedule', startDate: daysFromNow(-1), workerIds: [id] });
  await receiveCash(operator, order, order.totalIdr);
  return act(operator, order, { action: 'start' });
}
