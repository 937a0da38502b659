import { sample } from './steps/bookings';
import { button } from './steps/customer';
import { dialog, dialogButton, entry } from './steps/operator';
import { deskSize } from './support/device';
import { loseReply } from './support/loseReply';
import { expect, test } from './support/test';

test('at a desk, several rows are switched in one request, and a refused one says why', async ({
  signedIn,
}) => {
  const operator = await signedIn('operator', {
    path: 'catalogue?kind=materials',
    viewport: deskSize,
  });
  const { page, call } = operator;
  const tick = (name: string) => page.getByRole('checkbox', { name: `Select ${name}` }).click();
  const writes: string[] = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));

  // The first row is ticked and then hidden by the search, so it must stay on.
  const rows = page.getByTestId('entry');
  await rows.first().getByRole('checkbox').click();
  const { items: cements } = await call('listMaterials', { query: { q: 'semen' } });
  await page.getByLabel('Search materials').fill('semen');
  await expect(rows).toHaveCount(cements.length);
  expect((await rows.first().boundingBox())!.width).toBeGreaterThan(1_000);
  await tick('all rows');
  await button(page, 'Switch off').click();
  await expect(entry(page, 'Inactive')).toHaveCount(cements.length);
  await expect(page.getByTestId('selection')).toHaveCount(0);
  expect(writes).toHaveLength(1);
  const { items } = await call('listMaterials', { query: { includeInactive: true, limit: 200 } });
  expect(
    items
      .filter(({ active }) => !active)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(cements.map(({ id }) => id).sort());

  const busy = (await sample(operator, { status: 'paid' })).workers[0]!;
  const body = { name: 'Aan Baru', phone: '+628125550100', tradeId: busy.tradeId, city: 'Depok' };
  await call('createWorker', { body });
  await call('updateWorker', { params: { id: busy.id }, body: { name: 'Aan Sibuk' } });
  await page.getByRole('radio', { name: 'Workers' }).click();
  await tick('Aan Baru');
  await tick('Aan Sibuk');
  await button(page, 'Switch off').click();
  await expect(page.getByRole('alert')).toContainText('Aan Sibuk: This worker is still assigned');
  await expect(entry(page, 'Aan Baru')).toContainText('Inactive');
  await expect(page.getByTestId('selection')).toContainText('1 selected');

  await entry(page, 'Aan Sibuk').click();
  await expect(dialog(page).getByLabel('Name')).toHaveValue('Aan Sibuk');
  await dialogButton(page, 'Close').click();
  await button(page, 'Profile of Aan Sibuk').click();
  await expect(page.getByRole('heading', { name: 'Aan Sibuk' })).toBeVisible();
});

test('a switch whose answer is lost says that it was saved', async ({ signedIn }) => {
  const { page } = await signedIn('operator', {
    path: 'catalogue?kind=materials',
    viewport: deskSize,
  });
  await page.getByTestId('entry').first().getByRole('checkbox').click();
  await loseReply(page, 'PATCH', /^\/catalogue$/, () => button(page, 'Switch off').click());
  await expect(page.getByTestId('selection')).toContainText('but this was saved');
  await expect(page.getByText('No connection')).toBeHidden();
  await expect(page.getByTestId('entry').first()).toContainText('Inactive');
});

test('a switch that never arrived is not called saved, whatever is ticked next', async ({
  signedIn,
}) => {
  const { page } = await signedIn('operator', {
    path: 'catalogue?kind=materials',
    viewport: deskSize,
  });
  const tick = (row: number) => page.getByTestId('entry').nth(row).getByRole('checkbox').click();
  await tick(0);
  await button(page, 'Switch off').click();
  await expect(page.getByTestId('selection')).toHaveCount(0);

  await tick(1);
  await page.route(
    (url) => url.pathname === '/catalogue',
    (route) => route.abort(),
  );
  await button(page, 'Switch off').click();
  await tick(0);
  await tick(1);
  await expect(page.getByTestId('selection')).toContainText('1 selected');
  await expect(page.getByTestId('selection')).toContainText('No connection');
});
