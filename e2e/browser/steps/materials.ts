import type { Page } from '@playwright/test';

/** Presses "Add" on a material that has no quantity yet, and types one. */
export async function addMaterial(page: Page, name: string, quantity: string): Promise<void> {
  await page.getByRole('button', { name: `Add ${name}`, exact: true }).click();
  await page.getByRole('textbox', { name, exact: true }).fill(quantity);
}
