import { expect, type Page } from '@playwright/test';

import { button, choosePhoto, shown } from './customer';
import { choose, fillDialog, pickDay, submitDialog } from './operator';

export const problemSaying = (page: Page, text: string) =>
  shown(page, 'problem').filter({ hasText: text });

/** Fills the open dialog's words, and adds a photo. */
export async function writeNote(page: Page, label: string, text: string): Promise<void> {
  await fillDialog(page, { [label]: text });
  await button(page, 'Add photo').click();
  await choosePhoto(page);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
}

/** Without `job`, on the one that is under way. */
export async function postReport(page: Page, text: string, job?: string): Promise<void> {
  await button(page, 'Post a report').click();
  if (job) await choose(page, 'Job:', job);
  await writeNote(page, 'What was done', text);
  await submitDialog(page, 'Send');
  await expect(shown(page, 'report').first()).toContainText(text);
}

export async function reportProblem(page: Page, text: string): Promise<void> {
  await button(page, 'Report a problem').click();
  await writeNote(page, 'What went wrong?', text);
  await submitDialog(page, 'Send');
  await expect(problemSaying(page, text)).toContainText('Awaiting an answer');
}

/** It ends on the revisit, which is still to be confirmed. */
export async function resolveWithRevisit(
  page: Page,
  { reply, day, job }: { reply: string; day: string; job?: string },
): Promise<void> {
  await button(page, 'Answer and resolve').click();
  await page.getByRole('radio', { name: 'Revisit' }).click();
  await fillDialog(page, { 'Reply to the customer': reply });
  if (job) await choose(page, 'Job:', job);
  await pickDay(page, 'Revisit date', day);
  await submitDialog(page, 'Resolve');
  await expect(button(page, /^Open order /)).toBeVisible();
}
