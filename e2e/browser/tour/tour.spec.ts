import type { Page } from '@playwright/test';

import type { Language } from '#contract';

import { expectAccessible } from '../support/accessibility';
import { expect } from '../support/test';
import { schemes, showIn } from './appearance';
import { layoutFaults } from './layoutFaults';
import { take } from './walk';
import { walks } from './walks';
import { messagesIn, rawMessage } from './words';

function layoutCheckIn(language: Language): (page: Page) => Promise<void> {
  const ownTexts = [...messagesIn(language).values()];
  return (page) =>
    expect.soft.poll(() => page.evaluate(layoutFaults, ownTexts), { timeout: 5_000 }).toEqual([]);
}

function checkIn(language: Language): (page: Page) => Promise<void> {
  const checkLayout = layoutCheckIn(language);
  return async (page) => {
    for (const scheme of schemes) {
      await showIn(page, scheme);
      // Only the colours differ in the dark.
      await expectAccessible(page, scheme === 'dark' ? 'color-contrast' : undefined);
    }
    await showIn(page, 'light');
    await checkLayout(page);
    expect.soft(await page.locator('body').ariaSnapshot()).not.toMatch(rawMessage);
  };
}

const checkIndonesianLayout = layoutCheckIn('id');

async function checkLargeText(page: Page): Promise<void> {
  const heading = page.getByRole('heading').first();
  const size = await heading.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  expect(size).toBeGreaterThanOrEqual(32);
  await checkIndonesianLayout(page);
}

// Indonesian has the longer sentences, so it gets the large text.
for (const walk of walks) {
  take(walk, { language: 'id', isDesk: false }, checkIn('id'));
  take(walk, { language: 'id', isDesk: false, hasLargeText: true }, checkLargeText);
  take(walk, { language: 'en', isDesk: false }, layoutCheckIn('en'));
  if (walk.hasDeskLayout) take(walk, { language: 'en', isDesk: true }, checkIn('en'));
}
