import { expect, type Page } from '@playwright/test';

import type { ServerProcess } from '../../support/serverProcess';

export async function askForCode(page: Page, phone: string): Promise<void> {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
}

export async function printedCode(server: ServerProcess, fromLine = 0): Promise<string> {
  const code = () => /\b\d{6}\b/.exec(server.output.slice(fromLine).join('\n'))?.[0];
  await expect.poll(code).toBeDefined();
  return code()!;
}

/** Signs in through the screens. The demo fills the code in; `serve` prints it, and typed it goes in at once. */
export async function signIn(
  page: Page,
  { phone, name, codeFrom }: { phone: string; name?: string; codeFrom?: ServerProcess },
): Promise<void> {
  const linesBefore = codeFrom?.output.length;
  await askForCode(page, phone);
  if (codeFrom) {
    await page.getByLabel('Code', { exact: true }).fill(await printedCode(codeFrom, linesBefore));
  } else {
    await page.getByRole('button', { name: 'Sign in' }).click();
  }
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
