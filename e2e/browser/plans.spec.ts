import type { Page } from '@playwright/test';

import {
  addWorkItems,
  button,
  claimedChat,
  figure,
  inDetails,
  measurement,
  measureWall,
  planCards,
  plaster,
  sendSamplePlan,
  wall,
} from './steps/consult';
import { expectAccessible } from './support/accessibility';
import { deskSize } from './support/device';
import { loseReply } from './support/loseReply';
import { expect, test as base } from './support/test';

const sendButton = (page: Page) => page.getByRole('button', { name: 'Send plan' });

/** A consultant at a desk, in a chat with a new customer. */
const test = base.extend<{ desk: Page }>({
  async desk({ apiUser, signedIn }, use) {
    const him = await apiUser('consultant');
    const id = await claimedChat(await apiUser('newCustomer'), him);
    await use((await signedIn(him, { viewport: deskSize, path: `chats/${id}` })).page);
  },
});

test('20 m² of wall with 40 m² of plaster becomes a priced plan, which outlives a reload', async ({
  desk: page,
}) => {
  await addWorkItems(page, [wall, plaster]);
  await expect(sendButton(page)).toBeDisabled();
  await page
    .getByRole('group', { name: wall })
    .getByRole('button', { name: 'Length × height' })
    .click();
  await measurement(page, wall, 'Length').fill('9');
  await measurement(page, wall, 'Height or width').fill('2,5');
  await measurement(page, wall, 'Minus openings').fill('30');
  await expect(page.getByText('The openings must leave some area')).toBeVisible();
  await measurement(page, wall, 'Minus openings').fill('2.5');
  await measurement(page, plaster).fill('40');
  await page.reload();

  await expect(figure(page, 'Red brick')).toHaveValue('1,439');
  await expect(figure(page, 'Cement, 40 kg')).toHaveValue('12');
  await expect(figure(page, 'Masonry sand')).toHaveValue('2');
  await expect(figure(page, 'Days')).toHaveValue('10');
  await expect(page.getByTestId('working')).toContainText('18.8 person-days');
  await expect(page.getByTestId('working')).toContainText('20 m² × 71.91 = 1,438.2');
  await expect(page.getByText(/AHSP Cipta Karya/)).toBeVisible();
  await page.getByRole('button', { name: 'Increase Workers' }).click();
  await expect(figure(page, 'Days')).toHaveValue('7');
  await expect(page.getByTestId('running-total')).toHaveText('Rp5,860,200');
  await expectAccessible(page);

  await sendButton(page).click();
  await expect(page.getByTestId('plan-total')).toContainText('Rp5,860,200');
  await expect(page.getByTestId('running-total')).toHaveText('Rp0');
});

test('a revision starts from the measurements, keeps figures set by hand, and replaces the old card', async ({
  desk: page,
}) => {
  await measureWall(page);
  await figure(page, 'Days').fill('12');
  await figure(page, 'Masonry sand').fill('0');
  await figure(page, 'Notes for the customer').fill('Bricks from the yard');
  await page.getByRole('button', { name: 'Add materials' }).click();
  await page.getByLabel('Search materials').fill('pasir urug');
  await page.getByRole('button', { name: 'Add Fill sand' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await sendButton(page).click();

  await page.getByRole('button', { name: 'Revise' }).click();
  await measurement(page, wall).fill('30');
  await expect(figure(page, 'Days')).toHaveValue('12');
  await page.getByRole('button', { name: 'Use estimate: Days' }).click();
  await page.getByRole('button', { name: 'Send revision' }).click();

  const revised = page.getByTestId('plan-card').filter({ hasText: 'Revised plan' });
  await expect(revised).toContainText('2 workers · 11 work days');
  await inDetails(revised, async (details) => {
    await expect(details.getByTestId('price-material')).toContainText([
      '2,158 pcs',
      'Cement',
      'Fill sand',
    ]);
    await expect(details).not.toContainText('Masonry sand');
    await expect(details).toContainText(`${wall}: 30 m²`);
    await expect(details).toContainText('Bricks from the yard');
    await expect(details).not.toContainText('20 m²');
  });
  await expect(page.getByText('Replaced by a newer plan')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Revise' })).toHaveCount(1);
});

test('a plan edited after a lost reply goes out as the revision of the one that had arrived', async ({
  desk: page,
}) => {
  await measureWall(page);
  await loseReply(page, 'POST', /^\/plans$/, () => sendButton(page).click());
  await expect(page.getByText('The customer has this plan')).toBeVisible();
  await expect(page.getByText('No connection')).toBeHidden();
  await figure(page, 'Days').fill('12');
  await page.reload();
  await sendButton(page).click();

  await expect(page.getByText('Your earlier version had arrived')).toBeVisible();
  const revised = page.getByTestId('plan-card').filter({ hasText: 'Revised plan' });
  await expect(revised).toContainText('2 workers · 12 work days');
  await expect(page.getByText('Replaced by a newer plan')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Revise' })).toHaveCount(1);
  await expect(page.getByTestId('running-total')).toHaveText('Rp0');
});

test('an unsent plan of 0.1.0 opens whole, and leaves the device when its chat is released', async ({
  apiUser,
  signedIn,
}) => {
  const him = await apiUser('consultant');
  const id = await claimedChat(await apiUser('newCustomer'), him);
  const trades = await him.call('listTrades', { query: { q: 'Tukang Bangunan' } });
  const sides = { bySides: true, amount: '', length: '8', height: '2,5', openings: '' };
  const draft = {
    key: 'draft',
    planId: '0b9c1f0e-6a51-4d53-9c55-0d6f4a3e7b21',
    replacesId: null,
    tradeId: trades.items[0]!.id,
    jobs: [{ key: 'wall', normId: 'brickWallHalf', ...sides }],
    workerCount: 3,
    days: 6,
    materials: [],
    notes: 'Behind Bu Sari’s kitchen',
  };
  const state = { unsent: { [id]: { drafts: [draft], shownKey: 'draft' } }, sent: [] };
  const { page } = await signedIn(him, { viewport: deskSize, path: 'profile' });
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    `user:${him.user.id}:plans`,
    JSON.stringify({ state, version: 1 }),
  ] as const);
  await page.goto(`/app/chats/${id}`);

  await expect(measurement(page, wall, 'Height or width')).toHaveValue('2,5');
  await expect(figure(page, 'Red brick')).toHaveValue('1,439');
  await expect(figure(page, 'Workers')).toHaveValue('3');
  await expect(figure(page, 'Days')).toHaveValue('6');
  await expect(figure(page, 'Notes for the customer')).toHaveValue(draft.notes);

  await him.call('actOnConsultation', { params: { id }, body: { action: 'release' } });
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain('Bu Sari’s');
});

test('the working adds up, and a result past the limits is explained, not clipped', async ({
  desk: page,
}) => {
  await addWorkItems(page, [wall]);
  await measurement(page, wall).fill('51.2');
  await expect(
    page.getByText(/^16\.0\d person-days ÷ 2 workers, rounded up to 9 days/),
  ).toBeVisible();
  await measurement(page, wall).fill('1000');

  await expect(
    page.getByText('This takes 157 days, and a job can last at most 90 days.'),
  ).toBeVisible();
  await expect(page.getByText(/71,910 pcs is more than the 10,000/)).toBeVisible();
  await expect(figure(page, 'Red brick')).toHaveValue('71,910');
  await page.getByRole('button', { name: 'Use 4 workers' }).click();
  await expect(figure(page, 'Days')).toHaveValue('79');
  await expect(sendButton(page)).toBeDisabled();
});

test('work across two trades gives one plan of two jobs, and names a material that the catalogue lacks', async ({
  apiUser,
  desk: page,
}) => {
  const operator = await apiUser('operator');
  const linked = await operator.call('listMaterials', { query: { linked: true, limit: 200 } });
  const primer = linked.items.find(({ normLink }) => normLink?.normMaterial === 'primer')!;
  await operator.call('updateMaterial', { params: { id: primer.id }, body: { active: false } });
  await page.reload();

  await addWorkItems(page, [wall, 'Paint new interior wall']);
  await measurement(page, wall).fill('20');
  await measurement(page, 'Paint new interior wall').fill('40');
  await expect(page.getByText(/Wall primer: 4 kg\s+These are not in the total/)).toBeVisible();
  await button(page, 'Move up: 2. Painter').click();
  await page.getByRole('radio', { name: 'After a wait' }).click();
  await button(page, 'Add a line of your own').click();
  await figure(page, 'Name').fill('Scaffold hire');
  await figure(page, 'Unit').fill('set');
  await figure(page, 'Quantity').fill('2');
  await button(page, 'Add').click();
  await expect(page.getByRole('dialog')).toContainText('This is required.');
  await figure(page, 'Price per unit').fill('75.000');
  await button(page, 'Add').click();
  await figure(page, 'Title').fill('Back wall');
  const total = await page.getByTestId('running-total').innerText();
  await sendButton(page).dblclick();

  await expect(planCards(page)).toHaveCount(1);
  for (const words of [
    'Back wall',
    total,
    '2 jobs',
    '1 day of waiting',
    'Not included: Wall primer',
  ])
    await expect(planCards(page)).toContainText(words);
  await inDetails(planCards(page), async (details) => {
    await expect(details.getByTestId('job')).toContainText(['Painter', 'Mason']);
    await expect(details).toContainText(/Scaffold hire\s*2 sets × Rp75,000/);
  });
});

test('the customer gets the total that the editor showed, or nothing', async ({
  apiUser,
  desk: page,
}) => {
  const operator = await apiUser('operator');
  const [sand] = (await operator.call('listMaterials', { query: { q: 'Pasir urug' } })).items;
  await measureWall(page);
  await button(page, 'Add materials').click();
  await page.getByLabel('Search materials').fill('pasir urug');
  await button(page, 'Add Fill sand').click();
  await button(page, 'Done').click();
  const was = await page.getByTestId('running-total').innerText();

  // The price moves while the plan is on its way.
  await page.route(
    '**/plans',
    async (route) => {
      const body = { priceIdr: sand!.priceIdr + 20_000 };
      await operator.call('updateMaterial', { params: { id: sand!.id }, body });
      await route.fallback();
    },
    { times: 1 },
  );
  await sendButton(page).click();
  const now = `Rp${(Number(was.replace(/\D/g, '')) + 21_000).toLocaleString('en')}`;
  await expect(page.getByText(`the plan came to ${was} and now comes to ${now}`)).toBeVisible();
  await expect(page.getByTestId('running-total')).toHaveText(now);
  await expect(planCards(page)).toHaveCount(0);

  await sendButton(page).click();
  await expect(page.getByTestId('plan-total')).toHaveText(now);
});

test('a plan is shared as readable text', async ({ apiUser, signedIn }) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const id = await claimedChat(her, him);
  await sendSamplePlan(him, id);
  const { page } = await signedIn(her, { path: `chats/${id}` });

  await page.getByRole('button', { name: 'Share plan' }).click();
  await expect(page.getByText('Plan copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(
    [
      'Renovasi plan: Mason',
      '2 workers · 3 work days',
      '',
      'Mason: 2 workers × 3 days × Rp150,000 = Rp900,000',
      'Materials: Rp650,000',
      '- Cement, 40 kg: 10 bags × Rp65,000 = Rp650,000',
      'Service fee: Rp78,000',
      'Estimated total: Rp1,628,000',
    ].join('\n'),
  );
});
