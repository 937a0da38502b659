import { expect, type Page } from '@playwright/test';

import type { ServerProcess } from '../../support/serverProcess';

export async function askForCode(page: Page, phone: string): Promise<void> {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
}

/** Signs in through the screens. The demo fills the code in; `serve` prints it on its console. */
export async function signIn(
  page: Page,
  { phone, name, codeFrom }: { phone: string; name?: string; codeFrom?: ServerProcess },
): Promise<void> {
  const linesBefore = codeFrom?.output.length;
  await askForCode(page, phone);
  if (codeFrom) {
    const printedCode = () => /\b\d{6}\b/.exec(codeFrom.output.slice(linesBefore).join('\n'))?.[0];
    await expect.poll(printedCode).toBeDefined();
    await page.getByLabel('Code', { exact: true }).fill(printedCode()!);
  }
  await page.getByRole('button', { name: 'Sign in' }).click();
  if (name) {
    await page.getByLabel('Your name').fill(name);
    await page.getByRole('button', { name: 'Continue' }).click();
  }
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
}
