import type { Page } from '@playwright/test';

import type { Language } from '#contract';

import { expectAccessible } from '../support/accessibility';
import { expect } from '../support/test';
import { schemes, showIn } from './appearance';
import { layoutFaults } from './layoutFaults';
import { take } from './walk';
import { walks } from './walks';
import { messagesIn, rawMessage } from './words';

function checkIn(language: Language): (page: Page) => Promise<void> {
  const ownTexts = [...messagesIn(language).values()];
  return async (page) => {
    for (const scheme of schemes) {
      await showIn(page, scheme);
      // Only the colours differ in the dark.
      await expectAccessible(page, scheme === 'dark' ? 'color-contrast' : undefined);
    }
    await showIn(page, 'light');
    await expect.soft
      .poll(() => page.evaluate(layoutFaults, ownTexts), { timeout: 5_000 })
      .toEqual([]);
    expect.soft(await page.locator('body').ariaSnapshot()).not.toMatch(rawMessage);
  };
}

// Indonesian has the longer words, so it gets the narrow screen.
for (const walk of walks) {
  take(walk, { language: 'id', isDesk: false }, checkIn('id'));
  if (walk.hasDeskLayout) take(walk, { language: 'en', isDesk: true }, checkIn('en'));
}
