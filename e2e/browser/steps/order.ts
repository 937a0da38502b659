/** What the customer does on Order Detail. */
import { expect, type Page } from '@playwright/test';

import { button, field, shown, uploadProof } from './customer';
import { addMaterial } from './materials';
import { dialog, dialogButton, pickDay, submitDialog } from './operator';

export async function acceptChange(page: Page): Promise<void> {
  await button(page, 'Accept').click();
  await submitDialog(page, 'Yes, accept');
  await expect(shown(page, 'pending-change')).toBeHidden();
}

/** Picks how much more of a material she wants, and stops at the request's form. */
export async function pickMoreMaterials(page: Page, name: string, more: string): Promise<void> {
  await button(page, 'Ask for more materials').click();
  await dialog(page).getByRole('searchbox').fill(name);
  await addMaterial(page, name, more);
  await dialogButton(page, 'Done').click();
}

export async function sendRequest(page: Page, reason: string): Promise<void> {
  await field(page, 'Reason').fill(reason);
  await submitDialog(page, 'Send request');
  await expect(shown(page, 'pending-change')).toContainText(reason);
}

/** The request then waits for the operator. */
export async function addMaterials(page: Page, name: string, more: string): Promise<void> {
  await pickMoreMaterials(page, name, more);
  await sendRequest(page, 'It is running out');
}

export async function askForDate(page: Page, day: string): Promise<void> {
  await button(page, 'Ask for a new date').click();
  await pickDay(page, 'Start date', day);
  await sendRequest(page, 'We are away that week');
}

/** Checks the amount that she is asked for, such as `Rp945,000`, and sends its proof. */
export async function payWhatIsDue(page: Page, amount: string): Promise<void> {
  await expect(shown(page, 'payment-instructions')).toContainText(amount);
  await uploadProof(page);
}

export async function completeOrder(page: Page): Promise<void> {
  await button(page, 'Mark job complete').click();
  await submitDialog(page, 'Yes, complete');
  await expect(shown(page, 'next-step')).toContainText('Completed');
}
