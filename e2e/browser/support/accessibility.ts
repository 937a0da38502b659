import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical axe violation in what is on screen. */
export async function expectAccessible(page: Page): Promise<void> {
  // Colours are half-blended while a dialog fades in.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect(grave).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
