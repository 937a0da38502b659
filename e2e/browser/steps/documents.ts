import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { DocumentKind } from '#contract';

import { readPdf } from '../../../server/testing/pdf';

/** Saves the PDF of the order or plan that is on screen, and reads it. */
export async function saveDocument(
  page: Page,
  kind: DocumentKind,
): Promise<{ name: string; text: string }> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: `Save ${kind} (PDF)` }).click();
  const file = await download;
  return { name: file.suggestedFilename(), text: await readPdf(await readFile(await file.path())) };
}
