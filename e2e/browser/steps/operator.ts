import { expect, type Locator, type Page } from '@playwright/test';

import type { TypedChange } from '../../support/severalJobs';

export const admin = (page: Page): Locator =>
  page.getByTestId('booking-admin').filter({ visible: true });

export const boardRow = (page: Page, text: string): Locator =>
  page.getByTestId('board-row').filter({ hasText: text });

export const dialog = (page: Page): Locator => page.getByRole('dialog').last();

export const dialogButton = (page: Page, name: string): Locator =>
  dialog(page).getByRole('button', { name, exact: true });

export const boardSearch = (page: Page): Locator => page.getByLabel('Code, name, phone or amount');

/** Finds a booking on the board and opens it, on a phone or at a desk. */
export async function openBooking(page: Page, code: string): Promise<void> {
  await page.goto('/app/');
  await boardSearch(page).fill(code);
  await expect(page.getByTestId('board-row')).toHaveCount(1);
  await boardRow(page, code).click();
  await expect(admin(page).getByRole('heading', { name: code })).toBeVisible();
}

/** Opens the dialog of an action on the booking that is on screen. */
export async function openAction(page: Page, name: string): Promise<void> {
  await admin(page).getByRole('button', { name, exact: true }).click();
}

export async function submitDialog(page: Page, name: string): Promise<void> {
  await dialogButton(page, name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Confirms with exactly this many of the free workers. Gives their names. */
export async function assignAndConfirm(page: Page, crewSize = 1): Promise<string[]> {
  await openAction(page, 'Assign and confirm');
  const workers = dialog(page).getByRole('checkbox', { disabled: false });
  await workers
    .and(page.getByRole('checkbox', { checked: true }))
    .first()
    .waitFor();
  const names: string[] = [];
  for (const [index, worker] of (await workers.all()).entries()) {
    await worker.setChecked(index < crewSize);
    if (index < crewSize) names.push((await worker.innerText()).split('\n')[0]!);
  }
  await submitDialog(page, 'Confirm booking');
  return names;
}

/** Left out, the amount is the one that was due. */
export async function verifyPayment(page: Page, amount?: string): Promise<void> {
  await openAction(page, 'Verify payment');
  if (amount) await fillDialog(page, { 'Amount received': amount });
  await submitDialog(page, 'Verify payment');
}

export async function rejectProof(page: Page, note: string): Promise<void> {
  await openAction(page, 'Reject proof');
  await dialog(page).getByLabel('Note').fill(note);
  await submitDialog(page, 'Reject proof');
}

/** Moves a job that starts tomorrow or later to today, so that it can be started. */
export async function rescheduleToToday(page: Page): Promise<void> {
  await openAction(page, 'Reschedule');
  await pickDay(
    page,
    'New start date',
    new Date(Date.now() + 7 * 3_600_000).toISOString().slice(0, 10),
  );
  await submitDialog(page, 'Reschedule');
}

export async function pickDay(page: Page, label: string, day: string): Promise<void> {
  await dialog(page).getByRole('button', { name: label }).click();
  await pickShownDay(page, day);
}

/** In a calendar that is open. */
export async function pickShownDay(page: Page, day: string): Promise<void> {
  const days = page.getByTestId(/^day-/);
  const shown = async () => (await days.nth(15).getAttribute('data-testid'))!.slice(4, 11);
  for (let month = await shown(); month !== day.slice(0, 7); month = await shown()) {
    await page.getByRole('button', { name: month < day ? 'Next month' : 'Previous month' }).click();
  }
  await page.getByTestId(`day-${day}`).click();
}

/** Where an order has several jobs, `job` names one: "2. Painter". */
const on = (action: string, job?: string): string => (job ? `${action} · ${job}` : action);

async function takeStep(page: Page, action: string, job?: string): Promise<void> {
  await openAction(page, on(action, job));
  await submitDialog(page, action);
}

export const startJob = (page: Page, job?: string) => takeStep(page, 'Start job', job);
export const finishJob = (page: Page, job?: string) => takeStep(page, 'Finish job', job);
export const completeOrder = (page: Page) => takeStep(page, 'Complete job');
export const acceptChange = (page: Page) => takeStep(page, 'Accept change');
export const declineChange = (page: Page) => takeStep(page, 'Decline change');
export const withdrawChange = (page: Page) => takeStep(page, 'Withdraw change');

export async function confirmWithSuggestedCrews(page: Page): Promise<void> {
  await openAction(page, 'Assign and confirm');
  await submitDialog(page, 'Confirm booking');
}

export async function fillCrews(page: Page): Promise<void> {
  await openAction(page, 'Suggest crews');
  await submitDialog(page, 'Save');
}

export async function extendJob(page: Page, days: number, job?: string): Promise<void> {
  await openAction(page, on('Add days', job));
  await fillDialog(page, { 'Extra days': `${days}` });
  await submitDialog(page, 'Add days');
}

/** In the open "Propose a change" form. */
export async function fillChange(page: Page, change: TypedChange): Promise<void> {
  const { reason, addJob, quantities = {}, customLine } = change;
  if (addJob) {
    await dialogButton(page, 'Add a job').click();
    await choose(page, 'Trade', addJob.trade);
    const added = page.getByTestId('changed-job').filter({ hasText: addJob.trade }).last();
    await added.getByRole('textbox', { name: 'Workers' }).fill(`${addJob.workers ?? 1}`);
    await added.getByRole('textbox', { name: 'Days', exact: true }).fill(`${addJob.days ?? 1}`);
    for (let moves = 0; moves < (addJob.movesUp ?? 0); moves++) {
      await added.getByRole('button', { name: 'Move up' }).click();
    }
  }
  for (const [name, quantity] of Object.entries(quantities)) {
    await fillDialog(page, { [name]: `${quantity}` });
  }
  if (customLine) {
    const { name, unit, priceIdr } = customLine;
    await dialogButton(page, 'Add a line of your own').click();
    await fillDialog(page, { Name: name, Unit: unit, 'Price per unit': `${priceIdr}` });
    await dialogButton(page, 'Add').click();
  }
  await fillDialog(page, { Reason: reason });
}

export async function proposeChange(page: Page, change: TypedChange): Promise<void> {
  await openAction(page, 'Propose a change');
  await fillChange(page, change);
  await submitDialog(page, 'Send proposal');
}

export const entry = (page: Page, text: string): Locator =>
  page.getByTestId('entry').filter({ hasText: text, visible: true });

export async function fillDialog(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await dialog(page).getByRole('textbox', { name }).first().fill(value);
  }
}

export async function choose(page: Page, select: string, option: string): Promise<void> {
  await page.getByRole('button', { name: select }).click();
  await dialog(page).getByRole('radio', { name: option }).first().click();
}

export async function choosePriceList(
  page: Page,
  name: string,
  content: string | Buffer,
  pick = page.getByRole('button', { name: 'Choose file' }),
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pick.click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function applyPriceList(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Apply prices' }).click();
  await submitDialog(page, 'Apply prices');
}

export async function recordPayment(
  page: Page,
  method: 'Cash' | 'Transfer',
  amount?: string,
): Promise<void> {
  // The main action repeats the row of the same name while a balance is due.
  await admin(page).getByRole('button', { name: 'Record payment', exact: true }).last().click();
  await dialog(page).getByRole('radio', { name: method }).click();
  if (amount) await fillDialog(page, { 'Amount received': amount });
  await submitDialog(page, 'Record payment');
}

export async function recordRefund(page: Page, reference: string, amount?: string): Promise<void> {
  await openAction(page, 'Record refund');
  await fillDialog(page, { 'Bank reference': reference, ...(amount && { 'Amount sent': amount }) });
  await submitDialog(page, 'Record refund');
}

export async function enterRefundAccount(page: Page, number: string): Promise<void> {
  await openAction(page, 'Enter refund account');
  await fillDialog(page, { Bank: 'BRI', 'Account holder': 'Sari', 'Account number': number });
  await submitDialog(page, 'Save');
}
