import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical axe violation in what is on screen. */
export async function expectAccessible(page: Page, onlyRule?: string): Promise<void> {
  // Colours are half-blended while a dialog fades in.
  await expect(async () => {
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    // A dialog under another one is out of reach, and react-native-web takes its role away.
    axe.exclude('[aria-modal=true]:not([role])');
    const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe).analyze();
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect(grave).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
