import type { Page } from '@playwright/test';

import { button, field, saveAddress, shown, submittedOrder } from './steps/customer';
import { choose, dialog, dialogButton, entry, fillDialog, submitDialog } from './steps/operator';
import { expect, test } from './support/test';

const search = (page: Page) => page.getByLabel('What needs fixing?');

test('Home finds a job from her sentence, also offline, and hands the rest to a consultant', async ({
  signedIn,
}) => {
  const { page, loseServer, regainServer } = await signedIn('newCustomer');
  const tap = button(page, 'Leaking tap, Rp233,400');
  await expect(tap).toBeVisible();
  await expect(page.getByText(/^Bandung, Bekasi/)).toBeVisible();
  await expect(button(page, /^Paint one room/)).toHaveCount(0);
  await button(page, 'All 12').click();
  await expect(button(page, /^Paint one room/)).toBeVisible();

  const saved = () => page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(saved).toContain('listCommonJobs');
  await loseServer();
  await page.reload();
  await search(page).fill('kran dapur saya bocor');
  await expect(page.getByRole('button', { name: /Rp\d/ })).toHaveText([
    /Leaking tap.*Rp233,400/,
    /Plumber.*Rp175,000/,
  ]);
  regainServer();

  await tap.click();
  await button(page, 'Back').click();
  await expect(search(page)).toHaveValue('kran dapur saya bocor');

  await search(page).fill('bikin kolam renang');
  await expect(page.getByText(/no ready price for “bikin kolam renang”/)).toBeVisible();
  await button(page, 'Ask a consultant').click();
  await expect(field(page, 'Topic')).toHaveValue('bikin kolam renang');
});

test('an operator’s common job reaches an open Home, and leaves it with a withdrawn material', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('operator', { path: 'catalogue?kind=commonJobs' });
  const { page: home } = await signedIn('newCustomer');
  await search(home).fill('tandon');
  const stored = async () =>
    (await call('listCommonJobs', { query: { q: 'toren', includeInactive: true } })).items[0]!;

  await button(page, 'Add common job').click();
  await fillDialog(page, { Name: 'Pasang toren', 'Other words for it': 'tandon' });
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByRole('alert')).toHaveCount(1);
  await choose(page, 'Trade:', 'Plumber');
  await dialog(page).getByRole('radio', { name: 'Water tank' }).click();
  await dialogButton(page, 'Add materials').click();
  await dialog(page).getByLabel('Search materials').fill('toren');
  await dialog(page)
    .getByRole('button', { name: /^Add.*Water tank/ })
    .click();
  await dialogButton(page, 'Done').click();
  // A count that the stepper refuses is not saved as the one before it.
  await fillDialog(page, { Workers: '99' });
  await dialogButton(page, 'Save').click();
  await fillDialog(page, { Workers: '2' });
  await expect(page.getByTestId('whole-price')).toContainText('Rp1,890,000');
  await submitDialog(page, 'Save');
  await expect(button(home, 'Pasang toren, Rp1,890,000')).toBeVisible();

  const { id, materials, picture } = await stored();
  expect(picture).toBe('waterTank');
  const params = { id: materials[0]!.materialId };
  await call('updateMaterial', { params, body: { active: false } });
  await expect(button(home, /^Pasang toren/)).toHaveCount(0);
  await page.getByLabel('Search common jobs').fill('toren');
  await expect(entry(page, 'Pasang toren')).toContainText('No longer offered: Water tank');

  // She takes the tank out while a colleague changes the crew, and both changes stand.
  await entry(page, 'Pasang toren').click();
  await fillDialog(page, { 'Water tank': '0' });
  const jobs = [{ tradeId: (await stored()).jobs[0]!.tradeId, workerCount: 1, days: 1 }];
  await call('updateCommonJob', { params: { id }, body: { jobs } });
  await expect(dialog(page).getByRole('alert')).toContainText(/2 workers.*1 worker/);
  await dialogButton(page, 'Review and continue').click();
  await submitDialog(page, 'Save');
  await expect(button(home, 'Pasang toren, Rp184,000')).toBeVisible();
});

test('a firm with no common jobs leads with the free plan, and its search finds trades', async ({
  apiUser,
  signedIn,
}) => {
  const { call } = await apiUser('operator');
  for (const { id } of (await call('listCommonJobs', { query: {} })).items) {
    await call('updateCommonJob', { params: { id }, body: { active: false } });
  }
  const customer = await signedIn('newCustomer');
  const { page } = customer;
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Free renovation plan',
    'Who do you need?',
    'Our promises',
  ]);
  await search(page).fill('keran bocor');
  await expect(page.getByRole('button', { name: /Rp\d/ })).toHaveText([/Plumber/]);
  await button(page, /^Plumber/).click();
  await expect(button(page, /^Trade.*Plumber/)).toBeVisible();

  // Once she has ordered, the search no longer stands in front of her order.
  await button(page, 'Back').click();
  await submittedOrder(customer, (await saveAddress(customer)).id);
  await expect(page.getByRole('heading', { name: 'Active orders' })).toBeVisible();
  await expect(search(page)).toHaveValue('');
});

test('a picked job names its materials, and packages go from the cheapest up', async ({
  signedIn,
}) => {
  const { page } = await signedIn('newCustomer');
  await button(page, /^Leaking tap/).click();
  await expect(shown(page, 'ready-materials')).toContainText(/Water tap\s*1\spc/);
  await page.goto('/app/book/premium');
  await expect(page.getByRole('radio')).toHaveText([
    /Rp250,000/,
    /Rp350,000/,
    /Rp750,000/,
    /No premium/,
  ]);
});
