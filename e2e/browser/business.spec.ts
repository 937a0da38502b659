import { readFile } from 'node:fs/promises';

import readWorkbook from 'read-excel-file/node';

import { button, saveAddress, submittedOrder } from './steps/customer';
import { dialog, dialogButton, entry, fillDialog, submitDialog } from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

for (const { language, separator, open, save } of [
  { language: 'en', separator: ',', open: /^Export for bookkeeping/, save: 'Save file' },
  { language: 'id', separator: ';', open: /^Ekspor untuk pembukuan/, save: 'Simpan berkas' },
] as const) {
  test(`the export in ${language} starts with a BOM and splits on "${separator}"`, async ({
    apiUser,
    signedIn,
  }) => {
    const customer = await apiUser('newCustomer');
    const { code } = await submittedOrder(customer, (await saveAddress(customer)).id);
    const operator = await apiUser('operator');
    const user = await operator.call('updateMe', { body: { language } });
    const { page } = await signedIn({ ...operator, user }, { path: 'business', locale: language });

    await button(page, open).click();
    await dialog(page).getByRole('radio', { name: 'CSV' }).click();
    const download = page.waitForEvent('download');
    await submitDialog(page, save);
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/^\uFEFF[^\uFEFF]+$/);
    expect(csv).toContain(`${code}${separator}`);
  });
}

test('the export is a workbook unless CSV is chosen', async ({ apiUser, signedIn }) => {
  const customer = await apiUser('newCustomer');
  const { code } = await submittedOrder(customer, (await saveAddress(customer)).id);
  const { page } = await signedIn('operator', { path: 'business?edit=export' });
  const download = page.waitForEvent('download');
  await submitDialog(page, 'Save file');
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/\.xlsx$/);
  const sheets = await readWorkbook(await readFile(await file.path()));
  expect(sheets.flatMap(({ data }) => data.flat())).toContain(code);
});

test('the deposit is changed, checked and turned off', async ({ apiUser, signedIn }) => {
  const { page, call } = await signedIn('operator', { path: 'business' });
  await button(page, /^Deposit/).click();
  await fillDialog(page, { 'Share of the total': '100', 'On orders from': '900.000' });
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('Enter at most 99')).toBeVisible();
  await expectAccessible(page);
  await fillDialog(page, { 'Share of the total': '30' });
  await submitDialog(page, 'Save');
  await expect(button(page, /^Deposit/)).toContainText('30% on orders from Rp900,000');
  const customer = await apiUser('newCustomer');
  const order = await submittedOrder(customer, (await saveAddress(customer)).id);
  expect(order.deposit).toEqual({ percent: 30 });

  await button(page, /^Deposit/).click();
  await fillDialog(page, { 'Share of the total': '' });
  await dialog(page).getByRole('switch', { name: 'Take a deposit' }).click();
  await submitDialog(page, 'Save');
  await expect(button(page, /^Deposit/)).toContainText('Off');
  expect((await call('getSettings', {})).deposit).toBeNull();
});

test('a colleague’s deposit that arrives first is shown before it can be replaced', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('operator', { path: 'business?edit=deposit' });
  const theirs = { percent: 40, fromIdr: 2_000_000 };
  await fillDialog(page, { 'Share of the total': '30' });
  await page.route(
    '**/settings',
    async (route) => {
      await call('updateSettings', { body: { deposit: theirs } });
      await route.fallback();
    },
    { times: 1 },
  );
  await dialogButton(page, 'Save').click();
  await expect(dialog(page)).toContainText('40% on orders from Rp2,000,000');
  await dialogButton(page, 'Review and continue').click();
  expect((await call('getSettings', {})).deposit).toEqual(theirs);
  await submitDialog(page, 'Save');
  expect((await call('getSettings', {})).deposit).toEqual({ ...theirs, percent: 30 });
});

test('a city that is not suggested is placed on the map, with its time zone', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('operator', { path: 'business/cities' });
  await button(page, 'Add city').click();
  await fillDialog(page, { Name: 'Ambon' });
  await dialog(page).getByRole('radio', { name: 'WIT', exact: true }).click();
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('This is required.')).toHaveCount(2);

  await fillDialog(page, { Latitude: '-3,69', Longitude: '128,18' });
  await dialog(page).locator('.leaflet-container').press('ArrowRight');
  await expect(dialog(page).getByLabel('Longitude')).toHaveValue(/^128\.\d{5}$/);
  await expectAccessible(page);
  await submitDialog(page, 'Save');

  const [ambon] = (await call('listCities', { query: { q: 'Ambon' } })).items;
  expect(ambon).toMatchObject({ timeZone: 'Asia/Jayapura', lat: expect.closeTo(-3.69) });
  expect(ambon!.lng).toBeGreaterThan(128.18);
});

test('a consultant is deactivated and reactivated, and the last operator stays', async ({
  signedIn,
}) => {
  const consultant = await signedIn('consultant');
  await expect(consultant.page.getByRole('tab', { name: 'Queue' })).toBeVisible();
  const { page, user } = await signedIn('operator', { path: 'business' });
  await expect(button(page, /^Staff/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Staff/).click();
  async function toggle(name: string) {
    await entry(page, name).click();
    await dialog(page).getByRole('switch', { name: 'Active' }).click();
    await dialogButton(page, 'Save').click();
  }

  await toggle(consultant.user.name!);
  await expect(entry(page, consultant.user.name!)).toContainText('Inactive');
  await expect(consultant.page.getByLabel('Phone number')).toBeVisible();
  await toggle(consultant.user.name!);
  await expect(entry(page, consultant.user.name!)).not.toContainText('Inactive');

  await toggle(user.name!);
  await expect(dialog(page).getByRole('alert')).toContainText(
    'The last operator cannot be removed',
  );
});
