import { expect, type Locator, type Page } from '@playwright/test';

export const admin = (page: Page): Locator => page.getByTestId('booking-admin');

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
  await workers.first().waitFor();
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
  const days = page.getByTestId(/^day-/);
  const shown = async () => (await days.nth(15).getAttribute('data-testid'))!.slice(4, 11);
  for (let month = await shown(); month !== day.slice(0, 7); month = await shown()) {
    await page.getByRole('button', { name: month < day ? 'Next month' : 'Previous month' }).click();
  }
  await page.getByTestId(`day-${day}`).click();
}

export async function startJob(page: Page): Promise<void> {
  await openAction(page, 'Start job');
  await submitDialog(page, 'Start job');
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
